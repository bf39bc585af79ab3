/** Runs `task` one call at a time. Calls made during a run share the next run, so each sees a run that began after it. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | undefined;
  return () => {
    queuedRun ??= lastRun.then(() => {
      queuedRun = undefined;
      return task();
    });
    lastRun = queuedRun.catch(() => undefined);
    return queuedRun;
  };
}
