/** A stopwatch reading: `03:12`, or `1:03:12` from an hour on. */
export function formatElapsedTime(startAt: string, endAt: string): string {
  const totalSeconds = Math.max(0, Math.floor((Date.parse(endAt) - Date.parse(startAt)) / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
