import { union } from 'es-toolkit/array';
import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { usePressGuard } from '../../../components/emergency/usePressGuard';

const IDLE_DURATION_MS = 3000;
const IDLE_CHECK_INTERVAL_MS = 250;

/**
 * Follows `currentIds` without moving a row while the list is in use: an id that leaves keeps its position, and a new
 * one is appended, until the list has been idle. A new `viewKey` starts afresh. Spread `touchHandlers` around the list.
 */
export function useStableRows(currentIds: string[], viewKey: string) {
  const [shown, setShown] = useState({ viewKey, ids: currentIds });
  const { guardStyle, startGuard } = usePressGuard();
  const activityRef = useRef({ isTouching: false, lastAtMs: 0 });

  const rowIds = shown.viewKey === viewKey ? union(shown.ids, currentIds) : currentIds;
  if (shown.viewKey !== viewKey || rowIds.length !== shown.ids.length) setShown({ viewKey, ids: rowIds });
  const isOutdated = rowIds.some((id, index) => id !== currentIds[index]);

  useEffect(() => {
    if (!isOutdated) return;
    activityRef.current.lastAtMs = performance.now();
    const timer = setInterval(() => {
      const { isTouching, lastAtMs } = activityRef.current;
      if (isTouching || performance.now() - lastAtMs < IDLE_DURATION_MS) return;
      activityRef.current.lastAtMs = performance.now();
      // The next render refills the list from `currentIds`.
      setShown((previous) => ({ ...previous, ids: [] }));
      startGuard();
    }, IDLE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOutdated, startGuard]);

  function recordActivity(isTouching = activityRef.current.isTouching): void {
    activityRef.current = { isTouching, lastAtMs: performance.now() };
  }
  const touchHandlers: ViewProps = {
    onTouchStart: () => recordActivity(true),
    onTouchEnd: () => recordActivity(false),
    onTouchCancel: () => recordActivity(false),
    onPointerDown: () => recordActivity(),
    onPointerMove: () => recordActivity(),
  };
  return { rowIds, touchHandlers, guardStyle, startGuard };
}
