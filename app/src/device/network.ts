import { addEventListener, configure } from '@react-native-community/netinfo';

/** Reports whether the device has a network, until the returned function is called. */
export function addNetworkListener(serverUrl: string, listener: (isConnected: boolean) => void): () => void {
  // By default NetInfo probes a third-party host.
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  return addEventListener((state) => listener(state.isConnected !== false));
}
