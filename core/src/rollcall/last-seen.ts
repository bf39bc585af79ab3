import type { RollMark } from './schemas';

type WinningMarks = ReadonlyMap<string, RollMark>;

/** Each child's latest mark among the winning marks of several roll calls, by child id. */
export function getLatestMarks(
  marksOfEachRollCall: readonly WinningMarks[],
  matches: (mark: RollMark) => boolean = () => true,
): Map<string, RollMark> {
  const marksByChildId = new Map<string, RollMark>();
  for (const marks of marksOfEachRollCall) {
    for (const mark of marks.values()) {
      if (matches(mark) && mark.at > (marksByChildId.get(mark.childId)?.at ?? ''))
        marksByChildId.set(mark.childId, mark);
    }
  }
  return marksByChildId;
}

/** Whether the mark's author had the child in front of them. */
export function isSighting({ state }: RollMark): boolean {
  return state === 'present' || state === 'safe';
}
