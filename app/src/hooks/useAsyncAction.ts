import { useRef, useState } from 'react';
import { showErrorToast } from '../components/common/toast';

/** Wraps a press handler: it cannot run twice at once, and a rejection shows as a toast. */
export function useAsyncAction(action: () => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two presses in one frame through.
  const isRunningRef = useRef(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    result.catch(showErrorToast).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
