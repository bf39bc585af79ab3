import { getFullName } from '@bunkbell/core/registration/child';
import type { RoutineState } from '@bunkbell/core/rollcall/marks';
import { getScheduledRollCallId } from '@bunkbell/core/rollcall/schedule';
import type { RollCallSlot, RosterChild } from '@bunkbell/core/sync/roster';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { addSeconds, subMinutes } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { DEMO_SESSION_IDS, type DemoCamp } from '../demo-camp';

const sessionId = DEMO_SESSION_IDS.running;
const SECONDS_PER_MARK = 7;
const SECONDS_BETWEEN_GROUPS = 70;
const MINUTES_PER_SLOT = 6;

function buildRollCall(
  groupId: string,
  slot: RollCallSlot,
  delaySeconds: number,
  states: [RosterChild, RoutineState][],
) {
  const id = getScheduledRollCallId(sessionId, groupId, slot);
  const getInstant = (markIndex: number) =>
    addSeconds(slot.dueAt, delaySeconds + markIndex * SECONDS_PER_MARK).toISOString();
  return {
    rollCall: {
      id,
      groupId,
      dueAt: slot.dueAt,
      startedAt: getInstant(0),
      closedAt: getInstant(states.length),
      unmarkedChildIds: [],
    },
    marks: states.map(([child, state], index) => ({
      id: randomUUID(),
      rollCallId: id,
      childId: child.id,
      state,
      at: getInstant(index),
    })),
  };
}

/** `slotsAgo` is 0 for the latest roll call. */
function chooseState(child: RosterChild, slotsAgo: number, absentChild: RosterChild | undefined): RoutineState {
  if (slotsAgo === 0 && child === absentChild) return 'absent';
  return slotsAgo % 4 === 1 && getFullName(child) === 'Elsa Lind' ? 'excused' : 'present';
}

export default async function seedRollCalls(camp: DemoCamp): Promise<void> {
  const coordinator = await camp.signInAs('coordinator');
  const { roster } = await coordinator.call(syncRoutes.getChanges, { sessionId });
  if (!roster) throw new Error('GET /sync/changes without a cursor returned no roster');
  const latestDueAt = subMinutes(new Date(), MINUTES_PER_SLOT).toISOString();
  const slots = roster.rollCallSlots.filter(({ dueAt }) => dueAt > camp.getInstant(-2, '12:00') && dueAt < latestDueAt);
  const children = roster.children.filter(({ status }) => status === 'checkedIn');
  const absentChild = children.findLast(({ groupId }) => groupId === roster.groups[1]?.id);

  for (const [groupIndex, group] of roster.groups.entries()) {
    const leader = await camp.signInUser(group.leaderId ?? coordinator.id);
    const members = children.filter(({ groupId }) => groupId === group.id);
    const history = slots.toReversed().map((slot, slotsAgo) => {
      const states = members.map((child): [RosterChild, RoutineState] => [
        child,
        chooseState(child, slotsAgo, absentChild),
      ]);
      return buildRollCall(group.id, slot, groupIndex * SECONDS_BETWEEN_GROUPS, states);
    });
    const { refused } = await leader.call(syncRoutes.uploadFacts, {
      rollCalls: history.map(({ rollCall }) => rollCall),
      rollMarks: history.flatMap(({ marks }) => marks),
    });
    if (refused.length > 0) throw new Error(`POST /sync/marks refused ${JSON.stringify(refused[0])}`);
  }
}
