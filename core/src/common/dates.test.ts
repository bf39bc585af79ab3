import { expect, test } from 'vitest';
import { formatDateRange } from './date-format';
import { addCalendarDays, getAgeOnDate, getZonedDate, getZonedTime } from './dates';

test('today in Chicago is 10 July at 2027-07-11T02:00Z', () => {
  expect(getZonedDate('2027-07-11T02:00:00Z', 'America/Chicago')).toBe('2027-07-10');
});

test('midnight is formatted as 00:00', () => {
  expect(getZonedTime('2027-07-10T23:00:00Z', 'Europe/London')).toBe('00:00');
});

test.each([
  ['2027-02-28', 10],
  ['2027-03-01', 11],
])('a child born on 2016-03-01 is aged by birthday on %s', (date, expectedAge) => {
  expect(getAgeOnDate('2016-03-01', date)).toBe(expectedAge);
});

test('adding days crosses a month boundary', () => {
  expect(addCalendarDays('2027-03-27', 5)).toBe('2027-04-01');
});

test.each([
  ['2027-07-19', '2027-07-25', 'en-GB', '19–25 July'],
  ['2027-07-19', '2027-07-25', 'en-US', 'July 19–25'],
  ['2027-07-29', '2027-08-04', 'en-GB', '29 Jul – 4 Aug'],
])('the range %s to %s in %s is formatted as %s', (startDate, endDate, locale, expectedText) => {
  expect(formatDateRange(startDate, endDate, locale)).toBe(expectedText);
});
