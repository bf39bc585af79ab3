import type { Clash, Outing, RosterShift } from './schemas';

export interface Period {
  startAt: string;
  endAt: string;
}

/** A saved entry, or one that is being planned and has no id yet. */
type Candidate = Period & { id?: string };

function listOverlapping<Entry extends Candidate>(candidate: Candidate, entries: readonly Entry[]): Entry[] {
  return entries.filter(
    (entry) => entry.id !== candidate.id && entry.startAt < candidate.endAt && candidate.startAt < entry.endAt,
  );
}

function toClash({ id, startAt, endAt }: Period & { id: string }, title: string, subjectName: string): Clash {
  return { id, startAt, endAt, title, subjectName };
}

/** A leader may take several groups to one place at once, so only a different place is a clash for them. */
export function findOutingClashes(
  candidate: Candidate & Partial<Pick<Outing, 'groupId' | 'leaderId' | 'place'>>,
  outings: readonly (Outing & { groupName: string; leaderName: string | null })[],
): Clash[] {
  return listOverlapping(candidate, outings).flatMap((outing) => {
    if (outing.groupId === candidate.groupId) return toClash(outing, outing.title, outing.groupName);
    const isSamePlace = outing.place.toLowerCase() === candidate.place?.toLowerCase();
    if (outing.leaderName === null || outing.leaderId !== candidate.leaderId || isSamePlace) return [];
    return toClash(outing, outing.title, outing.leaderName);
  });
}

/** Outings are led during shifts, so a shift clashes only with the same person's other shifts. */
export function findShiftClashes(
  candidate: Candidate & { userId?: string },
  shifts: readonly (RosterShift & { userName: string })[],
): Clash[] {
  const ownShifts = shifts.filter((shift) => shift.userId === candidate.userId);
  return listOverlapping(candidate, ownShifts).map((shift) => toClash(shift, shift.role, shift.userName));
}
