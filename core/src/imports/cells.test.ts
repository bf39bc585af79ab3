import { expect, test } from 'vitest';
import { isUnreadable, splitFullName } from './cells';

test.each([
  ['Mary Beth van der Oosk', 'Mary Beth', 'van der Oosk'],
  ['van der Oosk, Mary Beth', 'Mary Beth', 'van der Oosk'],
  ['Alden Brackenholt, Jr.', 'Alden', 'Brackenholt Jr.'],
  ['Wren', 'Wren', ''],
])('%j splits into %j and %j', (fullName, firstName, lastName) => {
  expect(splitFullName(fullName)).toEqual({ firstName, lastName });
});

test.each(['J\uFFFDrg', 'JÃ¼rg', 'J\0rg'])('%j is unreadable', (text) => {
  expect(isUnreadable(text)).toBe(true);
});

test.each(['JOÃO', 'Łucja', '小明', 'Ângela'])('%j is readable', (text) => {
  expect(isUnreadable(text)).toBe(false);
});
