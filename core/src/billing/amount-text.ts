import { DOCUMENT_LOCALE } from '../common/date-format';
import { getCurrencyDecimals, type AmountMinor } from './money';

const CURRENCY_SYMBOL = /^[$£¥€₹₩]|[$£¥€₹₩]$/;
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
/** One separator before three digits, as in `1,250`: it may mark thousands or decimals. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}([.,])\d{3}$/;

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

function splitAmount(text: string, allowsGrouping: boolean): { whole: string; fraction: string } | null {
  const groupedMatch = allowsGrouping ? GROUPED_AMOUNT.exec(text) : null;
  if (groupedMatch) return { whole: (groupedMatch[1] ?? '').replace(/\D/g, ''), fraction: groupedMatch[3] ?? '' };
  const plainMatch = /\d/.test(text) ? PLAIN_AMOUNT.exec(text) : null;
  return plainMatch && { whole: plainMatch[1] ?? '', fraction: plainMatch[2] ?? '' };
}

/**
 * Parses a typed amount, such as `19.99`, `19,99` or `£1,250.00`, without floating-point arithmetic.
 * Returns null for text that is not an amount, is ambiguous, or has more decimals than `currency`.
 */
export function parseAmount(typedText: string, currency: string, locale = DOCUMENT_LOCALE): AmountMinor | null {
  const decimals = getCurrencyDecimals(currency);
  const text = typedText.normalize('NFKC').trim().replace(CURRENCY_SYMBOL, '').trim();
  const ambiguousSeparator = AMBIGUOUS_AMOUNT.exec(text)?.[1];
  const marksDecimals = ambiguousSeparator === getDecimalSeparator(locale);
  if (ambiguousSeparator && !marksDecimals && decimals === 3) return null;

  const parts = splitAmount(text, !marksDecimals);
  if (!parts || parts.fraction.length > decimals) return null;
  return Number(parts.whole + parts.fraction.padEnd(decimals, '0'));
}

/** The editable text of a non-negative amount, which `parseAmount` reads back unchanged. */
export function formatAmountText(amountMinor: AmountMinor, currency: string, locale = DOCUMENT_LOCALE): string {
  const decimals = getCurrencyDecimals(currency);
  if (decimals === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(decimals + 1, '0');
  return digits.slice(0, -decimals) + getDecimalSeparator(locale) + digits.slice(-decimals);
}
