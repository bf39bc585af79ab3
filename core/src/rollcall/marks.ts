import type { RollMark } from './schemas';

export const ROUTINE_STATES = ['present', 'absent', 'excused'] as const;
export const EMERGENCY_STATES = ['safe', 'unaccounted'] as const;
export type RoutineState = (typeof ROUTINE_STATES)[number];

type ComparableMark = Pick<RollMark, 'id' | 'childId' | 'state' | 'at'>;

function isPreferredMark(mark: ComparableMark, otherMark: ComparableMark): boolean {
  if ((mark.state === 'safe') !== (otherMark.state === 'safe')) return mark.state === 'safe';
  return mark.at === otherMark.at ? mark.id > otherMark.id : mark.at > otherMark.at;
}

/**
 * Each child's current mark, by child id, among the marks of one roll call or one emergency. `safe` beats
 * `unaccounted`; otherwise the latest `at` wins, then the greatest id. The order of `marks` does not matter.
 */
export function getWinningMarks<Mark extends ComparableMark>(
  marks: Iterable<Mark>,
  withdrawnMarkIds?: ReadonlySet<string>,
): Map<string, Mark> {
  const winnersByChildId = new Map<string, Mark>();
  for (const mark of marks) {
    if (withdrawnMarkIds?.has(mark.id)) continue;
    const winner = winnersByChildId.get(mark.childId);
    if (!winner || isPreferredMark(mark, winner)) winnersByChildId.set(mark.childId, mark);
  }
  return winnersByChildId;
}
