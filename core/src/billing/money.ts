import { DOCUMENT_LOCALE } from '../common/date-format';

/** An integer count of the currency's minor unit, such as pence. */
export type AmountMinor = number;

const formatterCache = new Map<string, Intl.NumberFormat>();

function getCurrencyFormatter(currency: string, locale: string): Intl.NumberFormat {
  const cacheKey = `${locale}:${currency}`;
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function getCurrencyDecimals(currency: string): number {
  return getCurrencyFormatter(currency, DOCUMENT_LOCALE).resolvedOptions().maximumFractionDigits ?? 2;
}

/** Formats for display, with a typographic minus sign for credits. */
export function formatMoney(amountMinor: AmountMinor, currency: string, locale = DOCUMENT_LOCALE): string {
  const amountMajor = Math.abs(amountMinor) / 10 ** getCurrencyDecimals(currency);
  return (amountMinor < 0 ? '−' : '') + getCurrencyFormatter(currency, locale).format(amountMajor);
}
