import { isOngoing } from '@bunkbell/core/emergency/emergency';
import { useEffect, useState } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { useCampStore } from '../../store/camp-store';
import { useConnectionStore } from '../../store/connection-store';
import { Notice } from '../common';

/** Asks the server for a newer service worker, and calls `onWaiting` once one has downloaded the whole release. */
async function checkForRelease(onWaiting: (worker: ServiceWorker | null) => void): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.active) return;
  await registration.update();
  onWaiting(registration.waiting);
  registration.installing?.addEventListener('statechange', () => onWaiting(registration.waiting));
}

function restartWithRelease(worker: ServiceWorker): void {
  // Another tab has already activated it.
  if (worker.state !== 'installed') return window.location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  worker.postMessage({ type: 'SKIP_WAITING' });
}

/** Offers a downloaded release. The app reloads only on the user's request, and never offers to during an emergency. */
export function ReleaseNotice() {
  const t = useStrings('operations');
  const [waitingWorker, setWaitingWorker] = useState<ServiceWorker | null>(null);
  const hasEmergency = useCampStore((camp) => camp.facts.emergencies.some(isOngoing));
  // A deployment restarts the server, so every reconnect is a moment to check.
  const isSocketLive = useConnectionStore((connection) => connection.isSocketLive);
  useEffect(() => {
    // A failed check is repeated at the next reconnect.
    if (isSocketLive) checkForRelease(setWaitingWorker).catch(() => undefined);
  }, [isSocketLive]);

  if (!waitingWorker || hasEmergency) return null;
  return <Notice banner icon="sparkles" text={t('updateReady')} onPress={() => restartWithRelease(waitingWorker)} />;
}
