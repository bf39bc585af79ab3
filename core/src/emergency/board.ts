import type { MarkWithdrawal } from './actions';
import type { Emergency } from './emergency';

export interface BoardMark {
  id: string;
  rollCallId: string;
  childId: string;
  state: string;
  at: string;
  byUserId: string;
}

export interface Board {
  /** The children whom the counts cover. An expected child can have safe marks without being one of them. */
  countedChildIds: Set<string>;
  /** The safe marks that stand, earliest first. A child without an entry is not safe. */
  safeMarksByChildId: Map<string, BoardMark[]>;
  counts: { safe: number; unaccounted: number; total: number };
}

export interface BoardFacts {
  emergencies: readonly Pick<Emergency, 'id' | 'joinedToId'>[];
  marks: Iterable<BoardMark>;
  withdrawals: readonly Pick<MarkWithdrawal, 'markIds'>[];
  /** Counted in addition to the children whom the server has given an `unaccounted` mark. */
  checkedInChildIds: readonly string[];
}

/** The emergency's own roll call, and those that have joined it. */
export function listRollCallIds(emergencyId: string, emergencies: BoardFacts['emergencies']): string[] {
  return [emergencyId, ...emergencies.filter(({ joinedToId }) => joinedToId === emergencyId).map(({ id }) => id)];
}

/** The one derivation of who is safe, for phone and server. The order in which facts arrived makes no difference. */
export function deriveBoard(emergencyId: string, facts: BoardFacts): Board {
  const rollCallIds = new Set(listRollCallIds(emergencyId, facts.emergencies));
  const withdrawnMarkIds = new Set(facts.withdrawals.flatMap(({ markIds }) => markIds));
  const countedChildIds = new Set(facts.checkedInChildIds);
  const safeMarksByChildId = new Map<string, BoardMark[]>();

  for (const mark of facts.marks) {
    if (!rollCallIds.has(mark.rollCallId)) continue;
    if (mark.state === 'unaccounted') countedChildIds.add(mark.childId);
    if (mark.state !== 'safe' || withdrawnMarkIds.has(mark.id)) continue;
    const safeMarks = [...(safeMarksByChildId.get(mark.childId) ?? []), mark];
    safeMarks.sort((first, second) => (first.at + first.id < second.at + second.id ? -1 : 1));
    safeMarksByChildId.set(mark.childId, safeMarks);
  }

  const total = countedChildIds.size;
  const safe = [...safeMarksByChildId.keys()].filter((childId) => countedChildIds.has(childId)).length;
  return { countedChildIds, safeMarksByChildId, counts: { safe, unaccounted: total - safe, total } };
}

/** When the last counted child was first marked safe, or null while anyone is unaccounted. */
export function findAllSafeTime({ countedChildIds, safeMarksByChildId, counts }: Board): string | null {
  if (counts.unaccounted > 0) return null;
  const safeTimes = [...countedChildIds].flatMap((childId) => safeMarksByChildId.get(childId)?.[0]?.at ?? []);
  return safeTimes.sort().at(-1) ?? null;
}
