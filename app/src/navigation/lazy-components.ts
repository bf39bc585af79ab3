import { queryOptions } from '@tanstack/react-query';
import { CODE_QUERY_KEY } from '../services/query-client';
import type { ComponentLoader } from './area';

/** Loads a component's chunk once. Unlike `React.lazy`, it can be prefetched, and retried after a network failure. */
export function createComponentQuery(name: string, load: ComponentLoader) {
  return queryOptions({
    queryKey: [CODE_QUERY_KEY, name],
    queryFn: load,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    retry: true,
  });
}
