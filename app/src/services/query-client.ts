import { MutationCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** The first element of the key of every query that reads the API. */
export const API_QUERY_KEY = 'api';

/** The first element of the key of every query that loads a chunk of the app's own code. */
export const CODE_QUERY_KEY = 'code';

/** Drops everything cached for the signed-in user. */
export function clearUserQueries(): void {
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== CODE_QUERY_KEY });
  queryClient.getMutationCache().clear();
}

/** Marks all server data stale, and refetches what the focused screen shows. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [API_QUERY_KEY] });
}

export const queryClient = new QueryClient({
  // The HTTP client retries, and reports being offline as an error that screens can show.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', staleTime: STALE_TIME_MS },
    mutations: { networkMode: 'always' },
  },
  // A refusal refreshes too, because it usually means that the screen was out of date.
  mutationCache: new MutationCache({ onSettled: () => void refreshQueries() }),
});
