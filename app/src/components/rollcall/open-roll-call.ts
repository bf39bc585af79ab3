import type { GroupStatus } from '@bunkbell/core/rollcall/group-status';
import { getScheduledRollCallId } from '@bunkbell/core/rollcall/schedule';
import type { ScreenParamList } from '../../navigation/areas';
import { openScreen } from '../../navigation/navigate';
import { buildRollCall } from '../../services/rollcall';
import { recordFacts } from '../../services/sync';

/** Starts the group's next roll call: the scheduled one if it is due, and otherwise one on the spot. */
export async function startNextRollCall(
  sessionId: string,
  { group, dueSlot }: GroupStatus,
): Promise<ScreenParamList['RollCall']> {
  const groupId = group?.id ?? null;
  if (dueSlot) return { rollCallId: getScheduledRollCallId(sessionId, groupId, dueSlot), dueAt: dueSlot.dueAt };
  const rollCall = buildRollCall({ sessionId, groupId });
  await recordFacts({ rollCalls: [rollCall] });
  return { rollCallId: rollCall.id };
}

export async function openGroupRollCall(sessionId: string, status: GroupStatus): Promise<void> {
  const { tally } = status;
  openScreen('RollCall', tally ? { rollCallId: tally.rollCall.id } : await startNextRollCall(sessionId, status));
}
