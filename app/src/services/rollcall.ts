import { getLatestMarks, isSighting } from '@bunkbell/core/rollcall/last-seen';
import { getWinningMarks, type RoutineState } from '@bunkbell/core/rollcall/marks';
import { rollCallSchema, type RollCall, type RollMark } from '@bunkbell/core/rollcall/schemas';
import type { MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import { sortBy } from 'es-toolkit/array';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useCampStore } from '../store/camp-store';
import type { CampState } from '../sync/camp-state';
import { createFactFields, recordFacts } from './sync';

const markedRollCallCache = new WeakMap<RollCall, { marks: unknown; markedRollCall: MarkedRollCall }>();

/** The result keeps its identity until the roll call or its marks change. */
function attachMarks(camp: CampState, rollCall: RollCall): MarkedRollCall {
  const marks = camp.marksByRollCallId.get(rollCall.id);
  const cached = markedRollCallCache.get(rollCall);
  if (cached && cached.marks === marks) return cached.markedRollCall;
  const markedRollCall = { ...rollCall, marksByChildId: getWinningMarks(marks ?? []) };
  markedRollCallCache.set(rollCall, { marks, markedRollCall });
  return markedRollCall;
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** A session's routine roll calls, oldest first. A screen that is out of view does not follow each new mark. */
export function useRollCalls(sessionId: string): readonly MarkedRollCall[] {
  const selectRollCalls = useShallow((camp: CampState) =>
    camp.facts.rollCalls
      .filter((rollCall) => rollCall.sessionId === sessionId && rollCall.kind === 'routine')
      .map((rollCall) => attachMarks(camp, rollCall)),
  );
  const subscribe = useIsScreenFocused() ? useCampStore.subscribe : skipSubscription;
  const rollCalls = useSyncExternalStore(subscribe, () => selectRollCalls(useCampStore.getState()));
  return useMemo(() => sortBy(rollCalls, ['startedAt', 'id']), [rollCalls]);
}

function findRollCall(camp: CampState, rollCallId: string): MarkedRollCall | undefined {
  const rollCall = camp.facts.rollCalls.find(({ id, kind }) => id === rollCallId && kind === 'routine');
  return rollCall && attachMarks(camp, rollCall);
}

export function useRollCall(rollCallId: string): MarkedRollCall | undefined {
  return useCampStore((camp) => findRollCall(camp, rollCallId));
}

/** Each child's latest routine mark that `matches`, by child id. Emergency marks do not recompute it. */
export function useLatestMarks(
  sessionId: string,
  matches?: (mark: RollMark) => boolean,
): ReadonlyMap<string, RollMark> {
  const rollCalls = useRollCalls(sessionId);
  return useMemo(
    () =>
      getLatestMarks(
        rollCalls.map(({ marksByChildId }) => marksByChildId),
        matches,
      ),
    [rollCalls, matches],
  );
}

export function useLastSeen(sessionId: string): ReadonlyMap<string, RollMark> {
  return useLatestMarks(sessionId, isSighting);
}

/** A roll call that starts now. It is not saved yet. */
export function buildRollCall(
  fields: Pick<RollCall, 'sessionId' | 'groupId'> & Partial<Pick<RollCall, 'id' | 'dueAt'>>,
): RollCall {
  const { id, at, byUserId } = createFactFields();
  return {
    id: fields.id ?? id,
    sessionId: fields.sessionId,
    groupId: fields.groupId,
    kind: 'routine',
    emergencyId: null,
    dueAt: fields.dueAt ?? null,
    startedAt: at,
    startedBy: byUserId,
    closedAt: null,
    closedBy: null,
    unmarkedChildIds: null,
    revision: 0,
  };
}

/** A scheduled roll call is saved with its first mark, so that only looking at it does not start it. */
export function markChild(
  rollCall: Pick<RollCall, 'id' | 'sessionId' | 'groupId' | 'dueAt'>,
  childId: string,
  state: RoutineState,
): Promise<void> {
  const savedRollCall = findRollCall(useCampStore.getState(), rollCall.id);
  const rollCalls = savedRollCall ? [] : [buildRollCall(rollCall)];
  const fields = createFactFields(savedRollCall?.marksByChildId.get(childId)?.at);
  return recordFacts({
    rollCalls,
    rollMarks: [{ ...fields, sessionId: rollCall.sessionId, rollCallId: rollCall.id, childId, state }],
  });
}

export function finishRollCall(rollCall: RollCall, unmarkedChildIds: string[]): Promise<void> {
  const { at, byUserId } = createFactFields(rollCall.startedAt);
  // Parsing drops the fields that exist only on this device.
  return recordFacts({
    rollCalls: [rollCallSchema.parse({ ...rollCall, closedAt: at, closedBy: byUserId, unmarkedChildIds })],
  });
}
