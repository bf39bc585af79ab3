export function addNetworkListener(_serverUrl: string, listener: (isConnected: boolean) => void): () => void {
  const abortController = new AbortController();
  for (const eventType of ['online', 'offline']) {
    window.addEventListener(eventType, () => listener(navigator.onLine), { signal: abortController.signal });
  }
  listener(navigator.onLine);
  return () => abortController.abort();
}
