import { getZonedDate } from '../common/dates';
import type { Period } from '../schedule/clashes';

const DAY_MS = 24 * 60 * 60_000;

export function isUnderWay({ startAt, endAt }: Period, now: string): boolean {
  return startAt <= now && now < endAt;
}

/** Whether any instant from `firstMs` to `lastMs` falls on `date` in `timeZone`. */
function touchesDate(firstMs: number, lastMs: number, date: string, timeZone: string): boolean {
  // No zone is a whole day from UTC, so distant instants skip the costly conversion.
  const utcMidnightMs = Date.parse(date);
  if (lastMs < utcMidnightMs - DAY_MS || firstMs > utcMidnightMs + 2 * DAY_MS) return false;
  return getZonedDate(new Date(firstMs), timeZone) <= date && date <= getZonedDate(new Date(lastMs), timeZone);
}

export function isOnDate(instant: string, date: string, timeZone: string): boolean {
  return touchesDate(Date.parse(instant), Date.parse(instant), date, timeZone);
}

/** A night shift is on both of its dates. One that ends at midnight is not on the second. */
export function listPeriodsOnDate<Item extends Period>(periods: Item[], date: string, timeZone: string): Item[] {
  return periods.filter(({ startAt, endAt }) =>
    touchesDate(Date.parse(startAt), Date.parse(endAt) - 1, date, timeZone),
  );
}
