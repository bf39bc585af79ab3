import { listGroupStatuses } from '@bunkbell/core/rollcall/group-status';
import type { Roster } from '@bunkbell/core/sync/roster';
import { Button } from '../../../components/common';
import { startNextRollCall } from '../../../components/rollcall/open-roll-call';
import { useProfile } from '../../../hooks/useProfile';
import { useStrings } from '../../../i18n/useStrings';
import { replaceScreen } from '../../../navigation/navigate';
import { useRollCalls } from '../../../services/rollcall';
import { getCorrectedNow } from '../../../services/sync';
import { UserFacingError } from '../../../api/api-error';
import type { RollCall } from '@bunkbell/core/rollcall/schemas';

export function NewRollCallButton({ roster, rollCall }: { roster: Roster; rollCall: RollCall }) {
  const t = useStrings('rollcall');
  const { user } = useProfile();
  const rollCalls = useRollCalls(roster.session.id);

  async function openNewRollCall(): Promise<void> {
    const statuses = listGroupStatuses(roster, rollCalls, getCorrectedNow(), user.id);
    const status = statuses.find(({ group }) => (group?.id ?? null) === rollCall.groupId);
    if (!status) throw new UserFacingError(t('emptyGroup.text'));
    const { tally } = status;
    // A colleague may have just started one.
    const isNewerUnderWay = tally && !tally.completedAt && tally.rollCall.id !== rollCall.id;
    replaceScreen(
      'RollCall',
      isNewerUnderWay ? { rollCallId: tally.rollCall.id } : await startNextRollCall(roster.session.id, status),
    );
  }

  return (
    <Button
      grow
      variant={rollCall.closedAt ? 'primary' : 'secondary'}
      icon="add"
      label={t('newRollCall')}
      onPress={openNewRollCall}
    />
  );
}
