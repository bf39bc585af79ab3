import { expect, test } from 'vitest';
import { findPastInstant } from './instants';

test.each([
  ['earlier today', '08:05', '2027-07-10T09:00:00.000Z', '2027-07-10T07:05:00.000Z'],
  ['before midnight', '23:50', '2027-07-10T23:10:00.000Z', '2027-07-10T22:50:00.000Z'],
  ['before the clocks go forward', '00:30', '2027-03-28T07:00:00.000Z', '2027-03-28T00:30:00.000Z'],
  ['before the clocks go back', '00:30', '2027-10-31T08:00:00.000Z', '2027-10-30T23:30:00.000Z'],
])('a time %s is found in London', (_description, time, latest, expected) => {
  expect(findPastInstant(time, latest, 'Europe/London')).toBe(expected);
});

test.each(['10:05', ''])('the time %j is not in the past at 10:00', (time) => {
  expect(findPastInstant(time, '2027-07-10T09:00:00.000Z', 'Europe/London')).toBeUndefined();
});
