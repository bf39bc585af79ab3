const listeners = new Set<() => void>();

/** Returns a function that removes the listener. */
export function addSystemSheetListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Call this before a system sheet opens from one of the app's sheets, which on iOS must close to uncover it. */
export function announceSystemSheet(): void {
  for (const listener of [...listeners]) listener();
}
