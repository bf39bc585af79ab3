import { expect, test } from 'vitest';
import { createRepeatFilter } from './repeat-filter';

test('a band that stays in range counts once, however long it stays', () => {
  const recordReading = createRepeatFilter();

  expect([0, 2000, 4000, 6000].map((timeMs) => recordReading('a', timeMs))).toEqual([true, false, false, false]);
});

test('a band that comes back after 3 seconds counts again', () => {
  const recordReading = createRepeatFilter();

  expect([0, 3000].map((timeMs) => recordReading('a', timeMs))).toEqual([true, true]);
});

test('two bands in view together count once each', () => {
  const recordReading = createRepeatFilter();

  expect(['a', 'b', 'a', 'b'].map((key, timeMs) => recordReading(key, timeMs))).toEqual([true, true, false, false]);
});
