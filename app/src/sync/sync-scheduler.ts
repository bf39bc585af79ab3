import { SYNC_CHANNEL } from '@bunkbell/core/sync/events';
import type { FactSet } from '@bunkbell/core/sync/facts';
import { throttle } from 'es-toolkit/function';
import { attemptAsync } from 'es-toolkit/util';
import { AppState } from 'react-native';
import { addServerEventListener, subscribeToChannel } from '../api/socket';
import { queryClient } from '../services/query-client';
import { useCampStore } from '../store/camp-store';
import { useConnectionStore } from '../store/connection-store';
import { coalesceCalls } from './coalesce-calls';
import type { SyncEngine } from './sync-engine';

const LIVE_INTERVAL_MS = 30_000;
const POLLING_INTERVAL_MS = 5000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 8000;
const CHANGE_THROTTLE_MS = 1000;
// On arrival day every check-in changes the roster, and every phone downloads all of it.
const LARGE_ROSTER_THROTTLE_MS = 8000;
const LARGE_ROSTER_CHILD_COUNT = 250;

function hasLargeRoster(): boolean {
  return useCampStore.getState().rosters.some(({ children }) => children.length > LARGE_ROSTER_CHILD_COUNT);
}

function getNextSyncDelay(failureCount: number): number {
  if (failureCount > 0) return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return useConnectionStore.getState().isSocketLive ? LIVE_INTERVAL_MS : POLLING_INTERVAL_MS;
}

/** Runs the catch-up at start, on reconnect, on return to the foreground, on a change event and on a timer. */
export function startSyncScheduler(engine: SyncEngine, signal: AbortSignal) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasMissedEvents = false;

  const syncNow = coalesceCalls(async () => {
    if (signal.aborted) return false;
    clearTimeout(timer);
    hasMissedEvents = false;
    const [error] = await attemptAsync<void, Error>(engine.catchUp);
    if (signal.aborted) return false;
    failureCount = error ? failureCount + 1 : 0;
    // After missed events another run is already queued, and it reports in place of this one.
    if (!hasMissedEvents) useCampStore.setState({ error, isCaughtUp: !error });
    timer = setTimeout(() => void syncNow(), getNextSyncDelay(failureCount));
    return !error;
  });
  const syncThrottled = throttle(() => void syncNow(), CHANGE_THROTTLE_MS);
  const syncLargeRoster = throttle(() => void syncNow(), LARGE_ROSTER_THROTTLE_MS);

  function recoverMissedEvents(): void {
    hasMissedEvents = true;
    useCampStore.setState({ isCaughtUp: false });
    void syncNow();
  }

  function receiveFacts(factSet: Partial<FactSet>): void {
    engine.receiveFacts(factSet).catch(recoverMissedEvents);
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') recoverMissedEvents();
  });
  const stopFunctions = [
    () => clearTimeout(timer),
    () => appStateSubscription.remove(),
    subscribeToChannel(SYNC_CHANNEL),
    useConnectionStore.subscribe((connection, previousConnection) => {
      if (connection.isSocketLive && !previousConnection.isSocketLive) recoverMissedEvents();
    }),
    // The user's own online write, such as a check-in, must not wait behind the throttle of a large roster.
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') syncThrottled();
    }),
    addServerEventListener('subscribed', recoverMissedEvents),
    addServerEventListener('facts.stored', receiveFacts),
    addServerEventListener('mark.safe', ({ marks }) => receiveFacts({ rollMarks: marks })),
    addServerEventListener('sync.changed', syncThrottled),
    addServerEventListener('data.changed', () => (hasLargeRoster() ? syncLargeRoster() : syncThrottled())),
  ];
  signal.addEventListener('abort', () => stopFunctions.forEach((stop) => stop()));

  void syncNow();
  return { syncNow };
}
