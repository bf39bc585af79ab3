import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from './device-database';

const LOCK_NAME = 'bunkbell.database';
const NEVER_SETTLED = new Promise<never>(() => undefined);
// In a browser the cost of file access is per call, not per byte. The log is kept short, because each start reads it.
const BROWSER_PRAGMAS = `
  pragma locking_mode = exclusive; -- A write-ahead log otherwise needs shared memory.
  pragma page_size = 65536;
  pragma cache_size = 512;
  pragma temp_store = memory;
  pragma wal_autocheckpoint = 32;`;

let hasAttemptedOpen = false;

/** Resolves to whether the lock was granted. A granted lock is held until the page unloads. */
function acquireTabLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && NEVER_SETTLED;
      })
      .catch(reject);
  });
}

/**
 * Opens the database, which only one tab can use. While another tab has it, this waits and calls `onBlocked` with a
 * function that asks the other tabs to give it up.
 */
export async function openSqlite(onBlocked: (takeOver: () => void) => void): Promise<SqlDriver> {
  // expo-sqlite's worker keeps its files, or its failure to open them, until the page unloads.
  if (hasAttemptedOpen) {
    location.reload();
    return NEVER_SETTLED;
  }
  hasAttemptedOpen = true;
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.addEventListener('message', () => location.reload());

  if (!(await acquireTabLock({ ifAvailable: true }))) {
    onBlocked(() => channel.postMessage('release'));
    await acquireTabLock({});
  }
  // Not awaited, because some browsers ask the user.
  void navigator.storage.persist();
  const database = await openDatabaseAsync('bunkbell.db');
  await database.execAsync(BROWSER_PRAGMAS);
  return database;
}
