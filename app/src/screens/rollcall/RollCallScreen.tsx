import { getScheduledRollCallId } from '@bunkbell/core/rollcall/schedule';
import type { MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import type { Roster } from '@bunkbell/core/sync/roster';
import { EmptyState, PendingScreen, Screen } from '../../components/common';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { buildRollCall, useRollCall } from '../../services/rollcall';
import { useRosters } from '../../services/sync';
import { RollCallList } from './roll-call/RollCallList';

/** The scheduled roll call that `id` names, for as long as nobody has started it. */
function findUnstartedRollCall(rosters: readonly Roster[], id: string, dueAt?: string): MarkedRollCall | undefined {
  for (const { session, groups, rollCallSlots } of rosters) {
    const slot = rollCallSlots.find((candidate) => candidate.dueAt === dueAt);
    const groupIds = [...groups.map((group) => group.id), null];
    const groupId = slot && groupIds.find((candidate) => getScheduledRollCallId(session.id, candidate, slot) === id);
    if (groupId !== undefined)
      return { ...buildRollCall({ id, sessionId: session.id, groupId, dueAt }), marksByChildId: new Map() };
  }
  return undefined;
}

export default function RollCallScreen() {
  const t = useStrings('rollcall');
  const { rollCallId, dueAt } = useScreenParams<'RollCall'>();
  const rosters = useRosters();
  const savedRollCall = useRollCall(rollCallId);
  if (!rosters.data) return <PendingScreen title={t('rollCall')} query={rosters} />;

  const rollCall = savedRollCall ?? findUnstartedRollCall(rosters.data, rollCallId, dueAt);
  const roster = rosters.data.find(({ session }) => session.id === rollCall?.sessionId);
  if (rollCall && roster)
    return (
      <RollCallList key={rollCallId} roster={roster} rollCall={rollCall} isStarted={savedRollCall !== undefined} />
    );
  return (
    <Screen title={t('rollCall')} banner={<SyncBanner />}>
      <EmptyState
        icon="help-circle"
        title={t('missing.title')}
        text={t('missing.text')}
        action={{ label: t('missing.action'), variant: 'secondary', onPress: () => openScreen('Today') }}
      />
    </Screen>
  );
}
