import { getWinningMarks } from '@bunkbell/core/rollcall/marks';
import type { RollCall } from '@bunkbell/core/rollcall/schemas';
import type { MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import { sortBy } from 'es-toolkit/array';
import type { CampState } from '../sync/camp-state';

// Selectors run on every change to the store, and a large camp has thousands of roll calls. Results are therefore
// cached by the identity of their inputs, and keep their own identity until those change.
const markedRollCallCache = new WeakMap<RollCall, { marks: unknown; markedRollCall: MarkedRollCall }>();
const rollCallListCache = new WeakMap<
  CampState['facts']['rollCalls'],
  { sortedRollCalls: RollCall[]; marksByRollCallId: unknown; markedRollCalls: MarkedRollCall[] }
>();

function attachMarks(camp: CampState, rollCall: RollCall): MarkedRollCall {
  const marks = camp.marksByRollCallId.get(rollCall.id);
  const cached = markedRollCallCache.get(rollCall);
  if (cached && cached.marks === marks) return cached.markedRollCall;
  const markedRollCall = { ...rollCall, marksByChildId: getWinningMarks(marks ?? []) };
  markedRollCallCache.set(rollCall, { marks, markedRollCall });
  return markedRollCall;
}

function isRoutine({ kind }: RollCall): boolean {
  return kind === 'routine';
}

/** The routine roll calls of every session, oldest first. */
export function selectRollCalls(camp: CampState): readonly MarkedRollCall[] {
  const { facts, marksByRollCallId } = camp;
  const cached = rollCallListCache.get(facts.rollCalls);
  if (cached?.marksByRollCallId === marksByRollCallId) return cached.markedRollCalls;

  const sortedRollCalls = cached?.sortedRollCalls ?? sortBy(facts.rollCalls.filter(isRoutine), ['startedAt', 'id']);
  const newRollCalls = sortedRollCalls.map((rollCall) => attachMarks(camp, rollCall));
  const isUnchanged = cached && cached.markedRollCalls.every((rollCall, index) => rollCall === newRollCalls[index]);
  const markedRollCalls = isUnchanged ? cached.markedRollCalls : newRollCalls;
  rollCallListCache.set(facts.rollCalls, { sortedRollCalls, marksByRollCallId, markedRollCalls });
  return markedRollCalls;
}

export function selectRollCall(camp: CampState, rollCallId: string): MarkedRollCall | undefined {
  const rollCall = camp.facts.rollCalls.find(({ id }) => id === rollCallId);
  return rollCall && isRoutine(rollCall) ? attachMarks(camp, rollCall) : undefined;
}
