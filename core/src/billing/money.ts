import { DOCUMENT_LOCALE } from '../common/date-format';

/** An integer count of the currency's minor unit, such as pence. */
export type AmountMinor = number;

const formatterCache = new Map<string, Intl.NumberFormat>();
const decimalsCache = new Map<string, number>();

function getCurrencyFormatter(currency: string, locale: string): Intl.NumberFormat {
  const cacheKey = `${locale}:${currency}`;
  const formatter = formatterCache.get(cacheKey) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function getCurrencyDecimals(currency: string): number {
  const decimals =
    decimalsCache.get(currency) ??
    getCurrencyFormatter(currency, DOCUMENT_LOCALE).resolvedOptions().maximumFractionDigits ??
    2;
  decimalsCache.set(currency, decimals);
  return decimals;
}

/** 100 for GBP, 1 for JPY and 1,000 for KWD. */
export function getMinorUnitsPerMajor(currency: string): AmountMinor {
  return 10 ** getCurrencyDecimals(currency);
}

/** Formats for display, with a typographic minus sign for credits. */
export function formatMoney(amountMinor: AmountMinor, currency: string, locale = DOCUMENT_LOCALE): string {
  const amountMajor = Math.abs(amountMinor) / getMinorUnitsPerMajor(currency);
  return (amountMinor < 0 ? '−' : '') + getCurrencyFormatter(currency, locale).format(amountMajor);
}

export function sumAmounts(lines: readonly { amountMinor: AmountMinor }[]): AmountMinor {
  return lines.reduce((sum, line) => sum + line.amountMinor, 0);
}
