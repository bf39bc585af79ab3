import { create } from 'zustand';

interface ConnectionState {
  /** Whether the most recent attempt to reach the server succeeded. */
  isServerReachable: boolean;
  /** Whether the socket is authenticated and answering its heartbeat. */
  isSocketLive: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({ isServerReachable: true, isSocketLive: false }));

export function setServerReachable(isServerReachable: boolean): void {
  if (useConnectionStore.getState().isServerReachable === isServerReachable) return;
  useConnectionStore.setState({ isServerReachable, ...(!isServerReachable && { isSocketLive: false }) });
}

export function setSocketLive(isSocketLive: boolean): void {
  if (useConnectionStore.getState().isSocketLive !== isSocketLive) useConnectionStore.setState({ isSocketLive });
}
