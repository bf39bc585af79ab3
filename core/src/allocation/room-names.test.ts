import { expect, test } from 'vitest';
import { listRoomNames } from './room-names';

test.each([
  ['one room keeps its name', 'Loft', 1, [], ['Loft']],
  ['several rooms are numbered from 1', 'Birch', 2, [], ['Birch 1', 'Birch 2']],
  ['numbering starts at a number in the name', 'B09', 2, [], ['B09', 'B10']],
  ['numbering skips the names in use', 'Birch', 2, ['Birch 1'], ['Birch 2', 'Birch 3']],
])('%s', (_title, name, count, takenNames, expectedNames) => {
  expect(listRoomNames(name, count, takenNames)).toEqual(expectedNames);
});
