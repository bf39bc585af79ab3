import { getZonedTime } from '../common/dates';

const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

export function shiftInstant(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

export function countMinutesBetween(start: string, end: string): number {
  return (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
}

function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * The last instant up to `latest` at which the clock in `timeZone` showed `time`. Undefined for a time in the hour
 * after `latest`, which is a typing error far more often than it means the day before.
 */
export function findPastInstant(time: string, latest: string, timeZone: string): string | undefined {
  const clockMinutes = toMinuteOfDay(getZonedTime(latest, timeZone)) - toMinuteOfDay(time);
  const elapsedMinutes = (clockMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  // Hermes has no time zone arithmetic, so each possible clock change is tried by formatting.
  return [0, -60, 60, -30, 30]
    .map((clockChange) => elapsedMinutes + clockChange)
    .filter((minuteCount) => minuteCount >= 0 && minuteCount < MINUTES_PER_DAY - 60)
    .map((minuteCount) => shiftInstant(latest, -minuteCount))
    .find((instant) => getZonedTime(instant, timeZone) === time);
}

/** The `delayMinutes` that places an event recorded at `recordedAt` in the same minute as `occurredAt`. */
export function getDelayMinutes(occurredAt: string, recordedAt: string): number {
  return Math.floor(Date.parse(recordedAt) / MINUTE_MS) - Math.floor(Date.parse(occurredAt) / MINUTE_MS);
}
