import { throttle } from 'es-toolkit/function';
import { AppState } from 'react-native';
import { ApiError } from '../api/api-error';
import { setServerUrl } from '../api/client';
import { addServerEventListener, openSocket, reconnectSocket } from '../api/socket';
import { addNetworkListener } from '../device/network';
import { showErrorToast } from '../components/common/toast';
import { setServerReachable } from '../store/connection-store';
import { useSignInStore } from '../store/sign-in-store';
import { refreshQueries } from './query-client';
import { clearUserData, refreshProfile, restoreSignIn } from './sign-in';

const REFRESH_THROTTLE_MS = 1000;

// An API failure in the background already shows as the offline state or as Sign in.
function reportBackgroundError(error: unknown): void {
  if (!(error instanceof ApiError)) showErrorToast(error);
}

/** Keeps a socket open while signed in, and clears the device after a sign-out or a 401. */
function observeSignIn(): () => void {
  let closeSocket: (() => void) | undefined;
  const unsubscribe = useSignInStore.subscribe(({ signIn }, { signIn: previousSignIn }) => {
    if (closeSocket && signIn?.token === previousSignIn?.token) return;
    closeSocket?.();
    closeSocket = signIn ? openSocket(signIn.token) : undefined;
    if (previousSignIn && !signIn) clearUserData(previousSignIn.profile).catch(reportBackgroundError);
  });
  return () => {
    unsubscribe();
    closeSocket?.();
  };
}

/** Connects the app to `serverUrl` until the returned function is called. */
export function startApp(serverUrl: string): () => void {
  setServerUrl(serverUrl);
  const refreshThrottled = throttle(() => void refreshQueries(), REFRESH_THROTTLE_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    reconnectSocket();
    refreshThrottled();
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    observeSignIn(),
    addNetworkListener(serverUrl, (isConnected) => (isConnected ? reconnectSocket() : setServerReachable(false))),
    addServerEventListener('data.changed', refreshThrottled),
    addServerEventListener('authenticated', () => {
      refreshThrottled();
      refreshProfile().catch(reportBackgroundError);
    }),
  ];
  restoreSignIn().catch(reportBackgroundError);
  return () => stopFunctions.forEach((stop) => stop());
}
