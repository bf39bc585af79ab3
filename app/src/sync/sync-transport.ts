import type { Route, RouteInput } from '@bunkbell/core/common/route';
import { syncRoutes } from '@bunkbell/core/sync/routes';
import { isCancel } from 'axios';
import { ApiError } from '../api/api-error';
import { callApi } from '../api/client';
import { setServerReachable } from '../store/connection-store';

const FIRST_DOWNLOAD_TIMEOUT_MS = 120_000;

/** The engine's calls, bound to `token` so that no record is ever sent under another user's sign-in. */
export function createSyncTransport(token: string) {
  let abortController = new AbortController();

  async function callSyncApi<R extends Route>(route: R, input: RouteInput<R>) {
    const isFirstDownload = route.path === syncRoutes.getChanges.path && !input.cursor;
    const limits = isFirstDownload ? { timeoutMs: FIRST_DOWNLOAD_TIMEOUT_MS } : { signal: abortController.signal };
    // The scheduler retries, because each attempt needs a new `sentAt`.
    const response = await callApi(route, input, { token, retryCount: 0, ...limits }).catch((error: unknown) => {
      throw isCancel(error) ? new ApiError(undefined) : error;
    });
    if (typeof response === 'object') return response;
    // A captive portal answered with its own page.
    setServerReachable(false);
    throw new ApiError(undefined);
  }

  /** Fails the requests in flight, which would otherwise hang on a lost network until their timeout. */
  function abortRequests(): void {
    abortController.abort();
    abortController = new AbortController();
  }

  return { callSyncApi, abortRequests };
}
