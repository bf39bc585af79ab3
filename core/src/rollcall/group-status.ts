import { groupBy, sortBy } from 'es-toolkit/array';
import type { RollCallSlot, Roster, RosterGroup } from '../sync/roster';
import { getRosterIndex } from '../sync/roster-index';
import { coversSlot, getCurrentSlots, isWithinLifetime } from './schedule';
import { tallyRollCall, type MarkedRollCall, type RollCallTally } from './tally';

/** Where one group stands with its roll calls at this moment. */
export interface GroupStatus {
  /** Null for the checked-in children who have no group. */
  group: RosterGroup | null;
  childCount: number;
  /** The group's latest roll call, unless a scheduled one has opened since. */
  tally?: RollCallTally;
  /** The scheduled roll call that is open and not started. */
  dueSlot?: RollCallSlot;
  /** The scheduled time since which the group has completed no roll call. */
  overdueSlot?: RollCallSlot;
}

/** Every group that has a child checked in, those that `userId` leads first. `rollCalls` are sorted by start. */
export function listGroupStatuses(
  roster: Roster,
  rollCalls: readonly MarkedRollCall[],
  now: string,
  userId: string,
): GroupStatus[] {
  const { openSlot, lateSlot } = getCurrentSlots(roster.rollCallSlots, now);
  const currentRollCalls = rollCalls.filter(({ startedAt, dueAt }) => isWithinLifetime(dueAt ?? startedAt, now));
  const rollCallsByGroup = groupBy(currentRollCalls, ({ groupId }) => String(groupId));
  const coveringRollCalls = lateSlot ? rollCalls.filter((rollCall) => coversSlot(rollCall, lateSlot)) : [];
  const countedGroupIds = new Set(
    coveringRollCalls
      .filter((rollCall) => tallyRollCall(roster, rollCall, false).completedAt)
      .map(({ groupId }) => groupId),
  );

  function getGroupStatus(group: RosterGroup | null): GroupStatus {
    const groupId = group?.id ?? null;
    const members = getRosterIndex(roster).childrenByGroupId.get(groupId) ?? [];
    const children = members.filter(({ status }) => status === 'checkedIn');
    const hadArrived = ({ dueAt }: RollCallSlot) => children.some(({ checkedInAt }) => (checkedInAt ?? '') <= dueAt);
    const groupRollCalls = rollCallsByGroup[String(groupId)] ?? [];
    const latestRollCall = groupRollCalls.at(-1);
    const isDue =
      openSlot && hadArrived(openSlot) && !groupRollCalls.some((rollCall) => coversSlot(rollCall, openSlot));
    const isOverdue = lateSlot && hadArrived(lateSlot) && !countedGroupIds.has(groupId);
    return {
      group,
      childCount: children.length,
      tally: latestRollCall && !isDue ? tallyRollCall(roster, latestRollCall, true) : undefined,
      dueSlot: isDue ? openSlot : undefined,
      overdueSlot: isOverdue ? lateSlot : undefined,
    };
  }

  const statuses = [...roster.groups, null].map(getGroupStatus).filter(({ childCount }) => childCount > 0);
  return sortBy(statuses, [({ group }) => (group?.leaderId === userId ? 0 : 1)]);
}
