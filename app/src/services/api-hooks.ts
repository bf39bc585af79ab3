import type { Page } from '@bunkbell/core/common/paging';
import type { Route, RouteInput, RouteOutput } from '@bunkbell/core/common/route';
import { keepPreviousData, skipToken, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callApi } from '../api/client';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { API_QUERY_KEY } from './query-client';

/** The part of a query's state that `Screen`, `ListScreen` and `QueryView` need. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Reads a route. A null `input` postpones the call. The data refreshes after every write and `data.changed` event. */
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R> | null,
  options: { refetchIntervalMs?: number | false; keepsPreviousData?: boolean } = {},
) {
  return useQuery<RouteOutput<R>>({
    queryKey: [API_QUERY_KEY, route.method, route.path, input],
    queryFn: input ? () => callApi(route, input) : skipToken,
    subscribed: useIsScreenFocused(),
    refetchInterval: options.refetchIntervalMs,
    ...(options.keepsPreviousData && { placeholderData: keepPreviousData }),
  });
}

type PageItem<R extends Route> = RouteOutput<R> extends Page<infer Item> ? Item : never;

/** Reads a paged route. `data` holds the items of every page loaded so far. */
export function useApiList<R extends Route>(route: R, input: RouteInput<R> | null) {
  const query = useInfiniteQuery({
    queryKey: [API_QUERY_KEY, 'list', route.path, input],
    queryFn: input
      ? ({ pageParam }) => callApi(route, { ...input, cursor: pageParam }) as Promise<Page<PageItem<R>>>
      : skipToken,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsScreenFocused(),
  });
  const data = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }
  return { data, error: query.error, refetch: query.refetch, hasMore: query.hasNextPage, loadMore };
}

/** Returns a function that calls a write route, then refreshes all queries. It rejects with `ApiError`. */
export function useApiMutation<R extends Route>(route: R): (input: RouteInput<R>) => Promise<RouteOutput<R>> {
  return useMutation({ mutationFn: (input: RouteInput<R>) => callApi(route, input) }).mutateAsync;
}
