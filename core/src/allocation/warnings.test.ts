import { expect, test } from 'vitest';
import { getMemberWarnings } from './warnings';

const createBoy = (age) => ({ gender: 'male', age });
const listWarnings = (kind, members) => getMemberWarnings(kind, members).map(({ warnings }) => warnings);

test('a gap of two years gives no warning', () => {
  expect(listWarnings('room', [9, 11].map(createBoy))).toEqual([[], []]);
});

test('a gap of three years flags the child who is furthest from the others', () => {
  expect(listWarnings('room', [9, 12, 12].map(createBoy))).toEqual([['ageGap'], [], []]);
});

test('a mixed room flags the minority', () => {
  const members = [{ gender: 'female', age: 9 }, createBoy(9), createBoy(9)];

  expect(listWarnings('room', members)).toEqual([['genderMismatch'], [], []]);
});

test('a mixed group gives no warning', () => {
  expect(listWarnings('group', [{ gender: 'female', age: 9 }, createBoy(9)])).toEqual([[], []]);
});
