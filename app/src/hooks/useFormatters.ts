import { formatMoney } from '@bunkbell/core/billing/money';
import { formatCalendarDate, formatDateRange, type DateStyle } from '@bunkbell/core/common/date-format';
import { addCalendarDays, getZonedDate, getZonedTime } from '@bunkbell/core/common/dates';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { useMemo } from 'react';
import { getCorrectedTimeMs } from '../store/camp-store';
import { useProfile } from './useProfile';

const READER_LOCALE = getLocales()[0].languageTag;

function createFormatters(currency: string, timezone: string) {
  const formatDate = (date: string, style?: DateStyle) => formatCalendarDate(date, style, READER_LOCALE);
  const formatTime = (instant: string) => getZonedTime(instant, timezone);
  const getToday = () => getZonedDate(new Date(getCorrectedTimeMs()), timezone);

  /** "18:40" today, "yesterday 18:40", "28 Jun, 18:40" this year, and with the year before that. */
  function formatInstant(instant: string): string {
    const date = getZonedDate(instant, timezone);
    const time = formatTime(instant);
    const today = getToday();
    if (date === today) return time;
    if (date === addCalendarDays(today, -1)) return t('yesterdayAt', { time });
    return `${formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium')}, ${time}`;
  }

  return {
    formatDate,
    formatTime,
    formatInstant,
    getToday,
    formatInstantDate: (instant: string, style?: DateStyle) => formatDate(getZonedDate(instant, timezone), style),
    formatDateRange: (startDate: string, endDate: string) => formatDateRange(startDate, endDate, READER_LOCALE),
    formatMoney: (amountMinor: number) => formatMoney(amountMinor, currency, READER_LOCALE),
  };
}

/** Formats in the reader's locale, and in the organisation's currency and time zone. */
export function useFormatters() {
  const { currency, timezone } = useProfile().organisation;
  return useMemo(() => createFormatters(currency, timezone), [currency, timezone]);
}
