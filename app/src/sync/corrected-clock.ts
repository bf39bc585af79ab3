const OFFSET_TOLERANCE_MS = 100;

/**
 * The server's time minus the device's, given one request. `offsetMs` is kept while the request is consistent with
 * it, so that a slow response does not spoil a good estimate. A new estimate errs towards the past.
 */
export function estimateClockOffset(
  offsetMs: number,
  request: { sentAtMs: number; receivedAtMs: number; serverTime: string },
): number {
  const serverTimeMs = Date.parse(request.serverTime);
  const minOffsetMs = serverTimeMs - request.receivedAtMs;
  const maxOffsetMs = serverTimeMs - request.sentAtMs;
  const isConsistent = offsetMs >= minOffsetMs - OFFSET_TOLERANCE_MS && offsetMs <= maxOffsetMs + OFFSET_TOLERANCE_MS;
  return isConsistent ? offsetMs : minOffsetMs;
}

/** The time for a new record. It follows `followsAt`, the time of the record it replaces, even on a slow clock. */
export function createTimestamp(correctedNowMs: number, followsAt?: string): string {
  return new Date(Math.max(correctedNowMs, followsAt ? Date.parse(followsAt) + 1 : -Infinity)).toISOString();
}
