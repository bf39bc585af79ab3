const REPEAT_WINDOW_MS = 3000;

/**
 * A band that stays in range is reported again and again. The returned function records a reading of `key`, and tells
 * whether it is new: whether that key has gone unread for the length of the window.
 */
export function createRepeatFilter(): (key: string, nowMs: number) => boolean {
  const lastReadTimesMs = new Map<string, number>();
  return function recordReading(key, nowMs) {
    const lastReadTimeMs = lastReadTimesMs.get(key) ?? -Infinity;
    lastReadTimesMs.set(key, nowMs);
    return nowMs - lastReadTimeMs >= REPEAT_WINDOW_MS;
  };
}
