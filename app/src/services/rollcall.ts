import { getLatestMarks, isSighting } from '@bunkbell/core/rollcall/last-seen';
import type { RoutineState } from '@bunkbell/core/rollcall/marks';
import { rollCallSchema, type RollCall, type RollMark } from '@bunkbell/core/rollcall/schemas';
import type { MarkedRollCall } from '@bunkbell/core/rollcall/tally';
import { useMemo, useSyncExternalStore } from 'react';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { useCampStore } from '../store/camp-store';
import { selectRollCall, selectRollCalls } from '../store/roll-call-selectors';
import { createFactFields, recordFacts } from './sync';

function skipSubscription(): () => void {
  return () => undefined;
}

/** A session's routine roll calls, oldest first. A screen that is out of view does not follow each new mark. */
export function useRollCalls(sessionId: string): readonly MarkedRollCall[] {
  const subscribe = useIsScreenFocused() ? useCampStore.subscribe : skipSubscription;
  const rollCalls = useSyncExternalStore(subscribe, () => selectRollCalls(useCampStore.getState()));
  return useMemo(() => rollCalls.filter((rollCall) => rollCall.sessionId === sessionId), [rollCalls, sessionId]);
}

export function useRollCall(rollCallId: string): MarkedRollCall | undefined {
  return useCampStore((camp) => selectRollCall(camp, rollCallId));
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
  const savedRollCall = selectRollCall(useCampStore.getState(), rollCall.id);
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
