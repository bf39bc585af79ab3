import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from './device-database';

const LOCK_NAME = 'bunkbell.database';
const NEVER_SETTLED = new Promise<never>(() => undefined);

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
  return openDatabaseAsync('bunkbell.db');
}
