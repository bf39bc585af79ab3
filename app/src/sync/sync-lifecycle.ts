import AsyncStorage from '@react-native-async-storage/async-storage';
import { delay } from 'es-toolkit/promise';
import { t } from 'i18next';
import { UserFacingError } from '../api/api-error';
import { resetCampStore, useCampStore, useTabLockStore } from '../store/camp-store';
import { useSignInStore, type SignIn } from '../store/sign-in-store';

/** Set while the database may hold downloads, so that a parent's device never has to open it to find out. */
const HAS_DOWNLOADS_KEY = 'bunkbell.hasDownloads';
const LOAD_TIMEOUT_MS = 5000;
const LOAD_POLL_INTERVAL_MS = 50;

let abortController: AbortController | undefined;
let pendingClear: Promise<unknown> = Promise.resolve();

export function stopSync(): void {
  abortController?.abort();
  resetCampStore();
}

async function loadAndStartSync(signIn: SignIn, signal: AbortSignal): Promise<void> {
  await pendingClear;
  await AsyncStorage.setItem(HAS_DOWNLOADS_KEY, 'true');
  const { startSync } = await import('./start-sync');
  await startSync(signIn, signal);
}

/** Starts syncing for the signed-in user, in place of any earlier run. */
export function restartSync(): void {
  stopSync();
  const { signIn } = useSignInStore.getState();
  if (!signIn) return;
  abortController = new AbortController();
  const { signal } = abortController;
  loadAndStartSync(signIn, signal).catch((error: unknown) => {
    if (signal.aborted) return;
    console.error(error);
    stopSync();
    useCampStore.setState({ status: 'failed', error: new UserFacingError(t('sync:storageFailed')) });
  });
}

/** Just after a cold start this waits for the outbox to be read, unless another tab has it. */
export async function countOutboxRecords(): Promise<number> {
  const isLoading = () => abortController?.signal.aborted === false && useCampStore.getState().status === 'loading';
  const deadlineMs = Date.now() + LOAD_TIMEOUT_MS;
  while (isLoading() && !useTabLockStore.getState().takeOver && Date.now() < deadlineMs)
    await delay(LOAD_POLL_INTERVAL_MS);
  return useCampStore.getState().outbox.length;
}

async function clearDownloadsIfPresent(): Promise<void> {
  if (!(await AsyncStorage.getItem(HAS_DOWNLOADS_KEY))) return;
  const { clearDownloads } = await import('./start-sync');
  await clearDownloads();
  await AsyncStorage.removeItem(HAS_DOWNLOADS_KEY);
}

/** Stops syncing and deletes all downloads. Unsent records stay under their author. */
export function clearCampData(): Promise<void> {
  stopSync();
  const clear = pendingClear.then(clearDownloadsIfPresent);
  pendingClear = clear.catch(() => undefined);
  return clear;
}
