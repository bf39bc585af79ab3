import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Cached, because constructing a formatter costs far more than formatting. */
export function getDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

/** The calendar date (`YYYY-MM-DD`) of `instant` in `timeZone`. */
export function getZonedDate(instant: string | Date, timeZone: string): string {
  const formatter = getDateFormatter('en-GB', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  return formatter.format(new Date(instant)).split('/').reverse().join('-');
}

/** The wall-clock time (`HH:mm`) of `instant` in `timeZone`. */
export function getZonedTime(instant: string | Date, timeZone: string): string {
  const formatter = getDateFormatter('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  return formatter.format(new Date(instant));
}

// Noon, because some time zones skip midnight at a clock change.
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function toCalendarDate(localDate: Date): string {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getAgeOnDate(dob: string, date: string): number {
  return differenceInYears(parseCalendarDate(date), parseCalendarDate(dob));
}
