import { expect, test } from 'vitest';
import { filterBySearch } from './search';

const names = ['Rosa Díaz', 'Łucja Nowak', "Finn O'Fennwick", 'Ben Carter'];

test.each([
  ['diaz', 'Rosa Díaz'],
  ['lucja', 'Łucja Nowak'],
  ['o’fen', "Finn O'Fennwick"],
  ['  CARTER ben ', 'Ben Carter'],
])('the query %j matches only %s', (query, expectedName) => {
  expect(filterBySearch(names, query, (name) => name)).toEqual([expectedName]);
});
