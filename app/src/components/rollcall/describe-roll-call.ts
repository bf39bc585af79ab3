import { ROUTINE_STATES } from '@bunkbell/core/rollcall/marks';
import type { RollCallTally } from '@bunkbell/core/rollcall/tally';
import type { Roster, RosterChild } from '@bunkbell/core/sync/roster';
import { getRosterIndex } from '@bunkbell/core/sync/roster-index';
import { t } from 'i18next';
import { joinDetails } from '../common';

export function getGroupName(roster: Roster, groupId: string | null): string {
  return getRosterIndex(roster).groupsById.get(groupId)?.name ?? t('rollcall:noGroup');
}

export function getStaffName(roster: Roster, userId: string): string {
  return getRosterIndex(roster).staffById.get(userId)?.name ?? t('rollcall:formerStaff');
}

/** "Otters · Birch 2" */
export function describeAllocation(roster: Roster, child: RosterChild): string {
  return joinDetails(getGroupName(roster, child.groupId), getRosterIndex(roster).roomsById.get(child.roomId)?.name);
}

/** "5 present · 1 absent" */
export function describeCounts({ counts }: RollCallTally): string {
  return joinDetails(
    ...ROUTINE_STATES.map((state) => counts[state] > 0 && t(`rollcall:stateCount.${state}`, { count: counts[state] })),
  );
}
