import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyMoves, createMemberLookup } from './moves';
import { suggestAllocations } from './suggest';
import { getMemberWarnings } from './warnings';

const PROPERTY_OPTIONS = { seed: 20270705, numRuns: 300 };

function createAllocations({ campers, bedCounts = [], groupCount = 0 }) {
  const rooms = bedCounts.map((beds, index) => ({ id: `room${index}`, beds, bedsTaken: 0 }));
  const groups = Array.from({ length: groupCount }, (_, index) => ({ id: `group${index}` }));
  const placedCampers = campers.map(({ roomIndex, groupIndex, gender = 'female', age }, index) => {
    const room = rooms[roomIndex];
    const hasBed = room !== undefined && room.bedsTaken < room.beds;
    if (hasBed) room.bedsTaken += 1;
    return {
      registrationId: `camper${index}`,
      gender,
      age,
      roomId: hasBed ? room.id : null,
      groupId: groups[groupIndex]?.id ?? null,
    };
  });
  return { campers: placedCampers, rooms, groups };
}

function applySuggestion(allocations, kind) {
  return applyMoves(allocations, kind, suggestAllocations(allocations, kind).moves);
}

const camperArbitrary = fc.record({
  gender: fc.constantFrom('female', 'female', 'male', 'male', 'other', null),
  age: fc.integer({ min: 7, max: 15 }),
  roomIndex: fc.nat(40),
  groupIndex: fc.nat(30),
});
const allocationsArbitrary = fc
  .record({
    campers: fc.array(camperArbitrary, { maxLength: 60, size: 'max' }),
    bedCounts: fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 12 }),
    groupCount: fc.nat(6),
  })
  .map(createAllocations);

function assertProperty(checkSuggestion) {
  fc.assert(fc.property(allocationsArbitrary, fc.constantFrom('room', 'group'), checkSuggestion), PROPERTY_OPTIONS);
}

test('a suggestion never overfills a room', () => {
  assertProperty((allocations) => {
    expect(applySuggestion(allocations, 'room').rooms.filter((room) => room.bedsTaken > room.beds)).toEqual([]);
  });
});

test('a suggestion moves or skips each unallocated child once, and no placed child', () => {
  assertProperty((allocations, kind) => {
    const { moves, skipped } = suggestAllocations(allocations, kind);
    const listIds = (items) => items.map((item) => item.registrationId).sort();

    expect(listIds([...moves, ...skipped.map(({ camper }) => camper)])).toEqual(
      listIds(createMemberLookup(allocations.campers, kind)(null)),
    );
  });
});

test('a suggestion never creates a warning', () => {
  assertProperty((allocations, kind) => {
    function countWarnings({ campers, rooms, groups }) {
      const listMembers = createMemberLookup(campers, kind);
      return [...rooms, ...groups]
        .flatMap(({ id }) => getMemberWarnings(kind, listMembers(id)))
        .flatMap(({ warnings }) => warnings).length;
    }

    expect(countWarnings(applySuggestion(allocations, kind))).toBe(countWarnings(allocations));
  });
});

test('five children in rooms of four are split so that nobody sleeps alone', () => {
  const allocations = createAllocations({ campers: Array(5).fill({ age: 10 }), bedCounts: [4, 4] });

  expect(applySuggestion(allocations, 'room').rooms.map((room) => room.bedsTaken)).toEqual([3, 2]);
});

test('groups come out even in size and ordered by age', () => {
  const allocations = createAllocations({ campers: [12, 8, 10, 9, 11, 8, 12].map((age) => ({ age })), groupCount: 3 });

  const listMembers = createMemberLookup(applySuggestion(allocations, 'group').campers, 'group');

  const groupAges = allocations.groups.map(({ id }) => listMembers(id).map((member) => member.age));
  expect(groupAges).toEqual([
    [8, 9, 8],
    [10, 11],
    [12, 12],
  ]);
});

test.each([
  ['genderNeedsDecision', { gender: 'other', age: 10 }, 2],
  ['noMatchingRoom', { gender: 'male', age: 10 }, 2],
  ['noFreeBed', { age: 10 }, 1],
])('a child is left to the coordinator with the reason %s', (reason, camper, beds) => {
  const allocations = createAllocations({ campers: [{ age: 10, roomIndex: 0 }, camper], bedCounts: [beds] });

  expect(suggestAllocations(allocations, 'room')).toMatchObject({ moves: [], skipped: [{ reason }] });
});
