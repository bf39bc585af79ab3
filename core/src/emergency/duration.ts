function splitDuration(startAt: string, endAt: string) {
  const totalSeconds = Math.max(0, Math.floor((Date.parse(endAt) - Date.parse(startAt)) / 1000));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** A stopwatch reading: `03:12`, or `1:03:12` from an hour on. */
export function formatElapsedTime(startAt: string, endAt: string): string {
  const { hours, minutes, seconds } = splitDuration(startAt, endAt);
  const minutesAndSeconds = [minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** `3m 12s`, for reports, where a stopwatch reading would look like a time of day. */
export function formatDuration(startAt: string, endAt: string): string {
  const { hours, minutes, seconds } = splitDuration(startAt, endAt);
  if (hours > 0) return `${hours}h ${minutes}m`;
  return minutes > 0 ? `${minutes}m ${seconds}s` : `${seconds}s`;
}
