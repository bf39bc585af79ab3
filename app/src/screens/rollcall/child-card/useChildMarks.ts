import { getWinningMarks } from '@bunkbell/core/rollcall/marks';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { orderBy } from 'es-toolkit/array';
import { useShallow } from 'zustand/react/shallow';
import { useCampStore } from '../../../store/camp-store';
import type { CampState } from '../../../sync/camp-state';

function listChildMarks(camp: CampState, sessionId: string, childId: string): RollMark[] {
  const withdrawnIds = new Set(camp.facts.markWithdrawals.flatMap(({ markIds }) => markIds));
  const winningMarks = [...camp.marksByRollCallId.values()].flatMap((marks) => {
    const childMarks = marks.filter((mark) => mark.childId === childId && mark.sessionId === sessionId);
    return getWinningMarks(childMarks, withdrawnIds).get(childId) ?? [];
  });
  // Nobody observed an unaccounted mark: an emergency gives one to every child.
  const observedMarks = winningMarks.filter(({ state }) => state !== 'unaccounted');
  return orderBy(observedMarks, ['at'], ['desc']);
}

/** The child's current mark in each roll call and emergency of a session, latest first. */
export function useChildMarks(sessionId: string, childId: string): RollMark[] {
  return useCampStore(useShallow((camp) => listChildMarks(camp, sessionId, childId)));
}
