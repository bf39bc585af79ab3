import { applyEmergencyFacts } from '@bunkbell/core/emergency/apply-facts';
import { deriveBoard, listRollCallIds, type Board, type BoardMark } from '@bunkbell/core/emergency/board';
import { isOngoing, type Emergency } from '@bunkbell/core/emergency/emergency';
import type { Roster } from '@bunkbell/core/sync/roster';
import { replaceEqualDeep } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { useProfile } from '../hooks/useProfile';
import { useCampStore } from '../store/camp-store';
import type { CampState, LocalFact } from '../sync/camp-state';

export type LocalEmergency = LocalFact<'emergencies'>;

let cache: { facts?: CampState['facts']; emergencies: LocalEmergency[] } = { emergencies: [] };

/** The server's emergencies with this phone's unsent records applied, oldest first within each session. */
export function selectEmergencies({ facts }: CampState): LocalEmergency[] {
  if (facts === cache.facts) return cache.emergencies;
  const unsentActions = facts.emergencyActions.filter(({ synced }) => !synced);
  const emergencies = Object.values(groupBy(facts.emergencies, ({ sessionId }) => sessionId)).flatMap(
    // The End sheet has already checked this phone's counts.
    (sessionEmergencies) => applyEmergencyFacts(sessionEmergencies, unsentActions, () => true).emergencies,
  );
  cache = { facts, emergencies: replaceEqualDeep(cache.emergencies, emergencies) };
  return cache.emergencies;
}

export function useEmergencies(): LocalEmergency[] {
  return useCampStore(selectEmergencies);
}

/** The active emergencies, then the user's own roll calls that still await a coordinator. */
export function useOngoingEmergencies(): LocalEmergency[] {
  const emergencies = useEmergencies();
  const userId = useProfile().user.id;
  return useMemo(
    () => [
      ...emergencies.filter(({ status }) => status === 'active'),
      ...emergencies.filter((item) => item.status === 'pending' && isOngoing(item) && item.startedBy === userId),
    ],
    [emergencies, userId],
  );
}

function selectRoster(camp: CampState, sessionId: string | undefined): Roster | undefined {
  return camp.rosters.find(({ session }) => session.id === sessionId);
}

export function useSessionRoster(sessionId: string | undefined): Roster | undefined {
  return useCampStore((camp) => selectRoster(camp, sessionId));
}

export function listCheckedInChildIds(roster: Roster): string[] {
  return roster.children.filter(({ status }) => status === 'checkedIn').map(({ id }) => id);
}

/** Every mark that counts for the emergency, one list per roll call. */
export function selectMarkLists(camp: CampState, emergencyId: string) {
  return listRollCallIds(emergencyId, selectEmergencies(camp))
    .map((rollCallId) => camp.marksByRollCallId.get(rollCallId))
    .filter((marks) => marks !== undefined);
}

const boardCache = new WeakMap<Emergency, { inputs: unknown[]; board: Board }>();

/** Derived once per change, however many rows and bars read it. */
function selectBoard(camp: CampState, emergency: Emergency): Board {
  const emergencies = selectEmergencies(camp);
  const roster = selectRoster(camp, emergency.sessionId);
  const withdrawals = camp.facts.markWithdrawals;
  const markLists = selectMarkLists(camp, emergency.id);
  const inputs = [emergencies, roster, withdrawals, ...markLists];
  const cached = boardCache.get(emergency);
  if (cached && shallow(cached.inputs, inputs)) return cached.board;

  const marks = markLists.flat();
  // The roster stands in for the server's `unaccounted` marks until they have been downloaded.
  const usesRoster = isOngoing(emergency) || !marks.some(({ state }) => state === 'unaccounted');
  const checkedInChildIds = roster && usesRoster ? listCheckedInChildIds(roster) : [];
  const board = deriveBoard(emergency.id, { emergencies, marks, withdrawals, checkedInChildIds });
  boardCache.set(emergency, { inputs, board });
  return board;
}

export function useBoard(emergency: Emergency): Board {
  return useCampStore((camp) => selectBoard(camp, emergency));
}

export function useBoardCounts(emergency: Emergency): Board['counts'] {
  return useCampStore(useShallow((camp) => selectBoard(camp, emergency).counts));
}

/** Undefined while the child is not safe. */
export function useSafeMarks(emergency: Emergency, childId: string): BoardMark[] | undefined {
  return useCampStore(useShallow((camp) => selectBoard(camp, emergency).safeMarksByChildId.get(childId)));
}
