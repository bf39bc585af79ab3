import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const GUARD_DURATION_MS = 400;

const styles = StyleSheet.create({ blocked: { pointerEvents: 'none' } });

/** After `startGuard`, `guardStyle` briefly blocks presses, which were aimed at what was on screen before. */
export function usePressGuard(guardsAtMount = false) {
  const [isGuarding, setIsGuarding] = useState(guardsAtMount);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  const startGuard = useCallback(() => setIsGuarding(true), []);
  return { guardStyle: isGuarding && styles.blocked, startGuard };
}
