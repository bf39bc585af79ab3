import { getLastSeenMarks } from '@bunkbell/core/rollcall/last-seen';
import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCampStore } from '../store/camp-store';

const NO_MARKS: readonly never[] = [];

/** Each child's latest present mark in a routine roll call, by child id. Emergency marks do not recompute it. */
export function useLastSeen(sessionId: string): ReadonlyMap<string, RollMark> {
  const markLists = useCampStore(
    useShallow(({ facts, marksByRollCallId }) =>
      facts.rollCalls
        .filter((rollCall) => rollCall.sessionId === sessionId && rollCall.kind === 'routine')
        .map(({ id }) => marksByRollCallId.get(id) ?? NO_MARKS),
    ),
  );
  return useMemo(() => getLastSeenMarks(markLists, new Set()), [markLists]);
}
