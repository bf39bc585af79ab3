import { getWinningMarks } from './marks';
import type { RollMark } from './schemas';

/** Each child's latest present or safe mark that still stands, by child id. */
export function getLastSeenMarks(
  marksOfEachRollCall: Iterable<readonly RollMark[]>,
  withdrawnMarkIds: ReadonlySet<string>,
): Map<string, RollMark> {
  const marksByChildId = new Map<string, RollMark>();
  for (const marks of marksOfEachRollCall) {
    for (const mark of getWinningMarks(marks, withdrawnMarkIds).values()) {
      const isSighting = mark.state === 'present' || mark.state === 'safe';
      if (isSighting && mark.at > (marksByChildId.get(mark.childId)?.at ?? '')) marksByChildId.set(mark.childId, mark);
    }
  }
  return marksByChildId;
}
