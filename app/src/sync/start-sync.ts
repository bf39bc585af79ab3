import { delay } from 'es-toolkit/promise';
import { randomUUID } from 'expo-crypto';
import { createDeviceDatabase, type DeviceDatabase } from '../storage/device-database';
import { deleteDownloads } from '../storage/download-tables';
import { openSqlite } from '../storage/open-sqlite';
import { useCampStore, useTabLockStore, type SyncActions } from '../store/camp-store';
import { useConnectionStore } from '../store/connection-store';
import type { SignIn } from '../store/sign-in-store';
import { startAbsenceToasts } from './absence-toasts';
import { startPhotoPrefetch } from './child-photos';
import { listFactEntries } from './fact-index';
import { LocalCamp } from './local-camp';
import { createSyncEngine } from './sync-engine';
import { startSyncScheduler } from './sync-scheduler';
import { createSyncTransport } from './sync-transport';

// One frame, so that a tap is drawn before its upload starts.
const UPLOAD_DELAY_MS = 20;
// Lets the first screen draw before the older marks are read.
const HISTORY_LOAD_DELAY_MS = 1000;

let databasePromise: Promise<DeviceDatabase> | undefined;

function openDeviceDatabase(): Promise<DeviceDatabase> {
  databasePromise ??= openSqlite((takeOver) => useTabLockStore.setState({ takeOver }))
    .then(createDeviceDatabase)
    .catch((error: unknown) => {
      databasePromise = undefined;
      throw error;
    })
    .finally(() => useTabLockStore.setState({ takeOver: null }));
  return databasePromise;
}

function connectCamp(camp: LocalCamp, token: string, signal: AbortSignal): SyncActions {
  const transport = createSyncTransport(token);
  const unsubscribe = useConnectionStore.subscribe((connection, previousConnection) => {
    if (connection.isSocketLive && !previousConnection.isSocketLive) transport.abortRequests();
  });
  signal.addEventListener('abort', unsubscribe);
  const engine = createSyncEngine(camp, { callApi: transport.callSyncApi, getDeviceTimeMs: () => Date.now() });
  const { syncNow } = startSyncScheduler(engine, signal);

  return {
    syncNow,
    async recordFacts(factSet) {
      const entries = listFactEntries(factSet);
      await camp.enqueueFacts(entries);
      // Other kinds can change the roster or further facts on the server, so they are followed by a pull.
      const hasOnlyMarks = entries.every(({ kind }) => kind === 'rollMarks');
      setTimeout(() => void (hasOnlyMarks ? engine.uploadOutbox().catch(syncNow) : syncNow()), UPLOAD_DELAY_MS);
    },
    async retryRecords(entries) {
      await camp.updateOutbox({ replaced: entries.map((entry) => ({ ...entry, refusal: null })) });
      return syncNow();
    },
    discardRecords: (entries) => camp.updateOutbox({ removed: entries }),
  };
}

/** Loads the device's copy into the camp store, and keeps it in sync until `signal` aborts. */
export async function startSync({ token, profile }: SignIn, signal: AbortSignal): Promise<void> {
  const database = await openDeviceDatabase();
  if (signal.aborted) return;
  const owner = { userId: profile.user.id, roles: profile.user.roles };
  const camp = new LocalCamp(database, owner, (state) => useCampStore.setState(state));
  signal.addEventListener('abort', () => camp.close());

  await camp.loadState(randomUUID);
  if (signal.aborted) return;
  useCampStore.setState({ status: 'ready', actions: connectCamp(camp, token, signal) });
  startPhotoPrefetch(signal);
  if (owner.roles.includes('coordinator')) startAbsenceToasts(owner.userId, signal);
  await delay(HISTORY_LOAD_DELAY_MS);
  await camp.loadOlderMarks();
  await database.truncateLog();
}

export async function clearDownloads(): Promise<void> {
  // Another tab that has the database would go on showing the downloads, so it is made to give it up.
  useTabLockStore.getState().takeOver?.();
  const unsubscribe = useTabLockStore.subscribe(({ takeOver }) => takeOver?.());
  const database = await openDeviceDatabase().finally(unsubscribe);
  await database.runInTransaction(deleteDownloads);
  await database.truncateLog();
}
