import { isExists } from 'date-fns/isExists';
import { formatCalendarDate } from '../common/date-format';
import { addCalendarDays } from '../common/dates';
import { foldSearchText } from '../common/search';
import type { ImportChoices, ImportQuestion } from './schemas';

export type DateOrder = NonNullable<ImportChoices['dateOrder']>;

/** The date that a cell means under each order, or null where it is no date under that order. */
export type DateReadings = Record<DateOrder, string | null>;

const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAME_LOCALES = ['en', 'de', 'fr', 'es', 'nl'];
const TIME_SUFFIX = /[t ,]+\d{1,2}:\d\d.*$/;
// A UTC time other than midnight may be a local midnight, which falls on another day.
const SHIFTED_INSTANT = /t(?!00:00)[\d:.]+z$/;

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  MONTH_NAME_LOCALES.map((locale) =>
    foldSearchText(new Date(2000, monthIndex, 15).toLocaleDateString(locale, { month: 'long' })),
  ),
);

function findMonthNumber(words: string[]): number | undefined {
  const monthIndex = MONTH_NAMES.findIndex((names) =>
    names.some((name) => words.some((word) => name.startsWith(word))),
  );
  return monthIndex === -1 ? undefined : monthIndex + 1;
}

/** A two-digit year is in this century, because the date is a child's. */
function buildDate(yearText: string, month: string | number, day: string): string | null {
  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  if (year.length !== 4 || day.length > 2 || String(month).length > 2) return null;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function createUnambiguousReadings(date: string | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

/** Reads a date in any common spelling. No part is ever guessed: "3/15" is no date. */
export function readDate(text: string): DateReadings {
  const foldedText = foldSearchText(text.slice(0, 100));
  if (SHIFTED_INSTANT.test(foldedText)) return createUnambiguousReadings(null);
  const dateText = foldedText.replace(TIME_SUFFIX, '').replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^\d{5}$/.test(dateText)) return createUnambiguousReadings(addCalendarDays(SPREADSHEET_EPOCH, Number(dateText)));

  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  if (numbers.length === 3) {
    if (first.length === 4) return createUnambiguousReadings(buildDate(first, second, third));
    return { dayFirst: buildDate(third, second, first), monthFirst: buildDate(third, first, second) };
  }
  const month = numbers.length === 2 && findMonthNumber(dateText.match(/[a-z]{3,}/g) ?? []);
  if (!month) return createUnambiguousReadings(null);
  return createUnambiguousReadings(
    first.length === 4 ? buildDate(first, month, second) : buildDate(second, month, first),
  );
}

/** Infers a column's order from its unambiguous dates, or else returns a question. */
export function detectDateOrder(dates: (DateReadings & { text: string })[]): {
  order?: DateOrder;
  question?: ImportQuestion;
} {
  const hasDayFirstOnly = dates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirstOnly = dates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirstOnly !== hasMonthFirstOnly) return { order: hasDayFirstOnly ? 'dayFirst' : 'monthFirst' };

  const example = dates.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst && dayFirst !== monthFirst);
  if (!example?.dayFirst || !example.monthFirst) return {};
  const options: ImportQuestion['options'] = [
    { label: formatCalendarDate(example.dayFirst), example: 'The day comes first', choices: { dateOrder: 'dayFirst' } },
    {
      label: formatCalendarDate(example.monthFirst),
      example: 'The month comes first',
      choices: { dateOrder: 'monthFirst' },
    },
  ];
  return { question: { kind: 'dateOrder', message: `Which date of birth is “${example.text}”?`, options } };
}
