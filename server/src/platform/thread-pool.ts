import path from 'node:path';
import { Piscina } from 'piscina';

const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 10_000;
/** `.js` in the built server, and `.ts` when it runs from source. */
const MODULE_EXTENSION = path.extname(import.meta.url);

let threadPool: Piscina | undefined;

function createThreadPool(): Piscina {
  const pool = new Piscina({
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: MODULE_EXTENSION === '.ts' ? ['--import', new URL('register-typescript.js', import.meta.url).href] : [],
  });
  // A thread that fails outside a task would be an uncaught exception. Destroying the pool rejects its tasks.
  pool.on('error', (error: Error) => {
    process.emitWarning(error);
    if (threadPool === pool) threadPool = undefined;
    void pool.destroy();
  });
  return pool;
}

/**
 * Returns a function that runs the default export of `{workerName}.worker.ts` in a worker thread, where CPU-heavy work
 * cannot delay requests. `callerUrl` is the `import.meta.url` of a module in the worker's directory.
 * Input and output are structured-cloned: a Buffer arrives as a Uint8Array, and an error loses its class.
 */
export function createThreadTask<Input, Output>(callerUrl: string, workerName: string) {
  const filename = new URL(`${workerName}.worker${MODULE_EXTENSION}`, callerUrl).href;
  return function runThreadTask(input: Input): Promise<Output> {
    threadPool ??= createThreadPool();
    return threadPool.run(input, { filename }) as Promise<Output>;
  };
}
