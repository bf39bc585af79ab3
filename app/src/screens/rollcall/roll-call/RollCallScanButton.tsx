import type { MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import type { ScanFeedback } from '../../../components/bands/scan-feedback';
import { ScanButton } from '../../../components/bands/ScanButton';
import { getGroupName } from '../../../components/rollcall/describe-roll-call';
import { useStrings } from '../../../i18n/useStrings';
import { markChild } from '../../../services/rollcall';

export function RollCallScanButton({ roster, rollCall }: { roster: Roster; rollCall: MarkedRollCall }) {
  const t = useStrings('rollcall');

  async function markPresent(child: RosterChild): Promise<ScanFeedback> {
    await markChild(rollCall, child.id, 'present');
    return { tone: 'good', message: t('state.present') };
  }

  function requestConfirmation(child: RosterChild, message: string): ScanFeedback {
    return {
      tone: 'warning',
      message,
      confirmation: { label: t('scan.confirm'), onConfirm: () => markPresent(child) },
    };
  }

  async function handleScan(child: RosterChild): Promise<ScanFeedback> {
    if (rollCall.marksByChildId.get(child.id)?.state === 'present')
      return { tone: 'info', message: t('scan.alreadyPresent') };
    if (child.status !== 'checkedIn') return requestConfirmation(child, t('scan.notCheckedIn'));
    if (child.groupId === rollCall.groupId) return markPresent(child);
    return requestConfirmation(child, t('scan.otherGroup', { group: getGroupName(roster, child.groupId) }));
  }

  return <ScanButton isContinuous sessionId={roster.session.id} onScan={handleScan} />;
}
