import { getDateFormatter } from './dates';

/** The locale of mail and PDFs, whose reader's locale is unknown. */
export const DOCUMENT_LOCALE = 'en-GB';

const DATE_STYLES = {
  /** 12 July */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 12 Jul */
  short: { day: 'numeric', month: 'short' },
  /** 12 Jul 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 12 July 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 12 July */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Monday */
  weekday: { weekday: 'long' },
  /** Mon */
  shortWeekday: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function formatCalendarDate(date: string, style: DateStyle = 'long', locale = DOCUMENT_LOCALE): string {
  return getDateFormatter(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));
}

/** "19–25 July", or "29 Jul – 4 Aug" across months. Hermes has no `DateTimeFormat.formatRange`. */
export function formatDateRange(startDate: string, endDate: string, locale = DOCUMENT_LOCALE): string {
  if (startDate === endDate) return formatCalendarDate(startDate, 'dayMonth', locale);
  if (startDate.slice(0, 7) !== endDate.slice(0, 7)) {
    return `${formatCalendarDate(startDate, 'short', locale)} – ${formatCalendarDate(endDate, 'short', locale)}`;
  }
  const startDay = Number(startDate.slice(8));
  return formatCalendarDate(endDate, 'dayMonth', locale).replace(/\d+/, (endDay) => `${startDay}–${endDay}`);
}
