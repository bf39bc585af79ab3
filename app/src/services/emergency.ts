import { applyEmergencyFacts } from '@bunkbell/core/emergency/apply-facts';
import { deriveBoard, listRollCallIds, type Board } from '@bunkbell/core/emergency/board';
import { isOngoing, type Emergency } from '@bunkbell/core/emergency/emergency';
import type { Roster } from '@bunkbell/core/sync/roster';
import { replaceEqualDeep } from '@tanstack/react-query';
import { groupBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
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

export function useSessionRoster(sessionId: string | undefined): Roster | undefined {
  return useCampStore((camp) => camp.rosters.find(({ session }) => session.id === sessionId));
}

export function listCheckedInChildIds(roster: Roster): string[] {
  return roster.children.filter(({ status }) => status === 'checkedIn').map(({ id }) => id);
}

/** Every mark that counts for the emergency, one list per roll call. */
export function useMarkLists({ id }: Emergency) {
  return useCampStore(
    useShallow((camp) =>
      listRollCallIds(id, selectEmergencies(camp))
        .map((rollCallId) => camp.marksByRollCallId.get(rollCallId))
        .filter((marks) => marks !== undefined),
    ),
  );
}

export function useBoard(emergency: LocalEmergency): Board {
  const emergencies = useEmergencies();
  const roster = useSessionRoster(emergency.sessionId);
  const withdrawals = useCampStore((camp) => camp.facts.markWithdrawals);
  const markLists = useMarkLists(emergency);
  return useMemo(() => {
    const marks = markLists.flat();
    // The roster stands in for the server's `unaccounted` marks until they have been downloaded.
    const usesRoster = isOngoing(emergency) || !marks.some(({ state }) => state === 'unaccounted');
    const checkedInChildIds = roster && usesRoster ? listCheckedInChildIds(roster) : [];
    return deriveBoard(emergency.id, { emergencies, marks, withdrawals, checkedInChildIds });
  }, [emergency, emergencies, roster, withdrawals, markLists]);
}
