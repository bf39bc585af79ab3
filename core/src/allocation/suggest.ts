import { minBy, partition, sortBy } from 'es-toolkit/array';
import { createMemberLookup, createMove } from './moves';
import { ALLOCATION_FIELDS, type AllocationKind, type Allocations, type Camper, type Move } from './schemas';
import { listPlacementWarnings } from './warnings';

type SkipReason = 'genderNeedsDecision' | 'noFreeBed' | 'noMatchingRoom' | 'noMatchingGroup';

export interface Suggestion {
  moves: Move[];
  /** The children who are left to the coordinator. */
  skipped: { camper: Camper; reason: SkipReason }[];
}

/** A room or group while it is being filled. A group's `capacity` is its even share, which it may exceed. */
interface Target {
  id: string;
  capacity: number;
  members: Camper[];
}

function hasSpace(target: Target): boolean {
  return target.members.length < target.capacity;
}

function canJoin(kind: AllocationKind, camper: Camper, target: Target): boolean {
  return listPlacementWarnings(kind, camper, target.members).length === 0;
}

function listNewMembers(kind: AllocationKind, target: Target): Camper[] {
  return target.members.filter((member) => member[ALLOCATION_FIELDS[kind]] === null);
}

function listMoves(kind: AllocationKind, targets: Target[]): Move[] {
  return targets.flatMap((target) => listNewMembers(kind, target).map((member) => createMove(kind, member, target.id)));
}

/** So that no child sleeps alone, moves one newly placed child to `room` from a room that has three or more. */
function addRoommate(room: Target, rooms: Target[]): void {
  for (const sourceRoom of rooms.filter(({ members }) => members.length >= 3)) {
    const roommate = listNewMembers('room', sourceRoom)
      .filter((member) => canJoin('room', member, room))
      .at(-1);
    if (!roommate) continue;
    sourceRoom.members = sourceRoom.members.filter((member) => member !== roommate);
    room.members.push(roommate);
    return;
  }
}

/** Girls, then boys, youngest first. Each joins an occupied room that matches, or else the next empty one. */
function suggestRooms(allocations: Allocations): Suggestion {
  const listMembers = createMemberLookup(allocations.campers, 'room');
  const rooms = allocations.rooms.map(({ id, beds }) => ({ id, capacity: beds, members: listMembers(id) }));
  const [girlsAndBoys, otherCampers] = partition(
    listMembers(null),
    ({ gender }) => gender === 'female' || gender === 'male',
  );
  const skipped: Suggestion['skipped'] = otherCampers.map((camper) => ({ camper, reason: 'genderNeedsDecision' }));

  for (const camper of sortBy(girlsAndBoys, ['gender', 'age'])) {
    const roomsWithSpace = rooms.filter(hasSpace);
    const matchingRooms = roomsWithSpace.filter((room) => canJoin('room', camper, room));
    const room = matchingRooms.find(({ members }) => members.length > 0) ?? matchingRooms[0];
    if (room) room.members.push(camper);
    else skipped.push({ camper, reason: roomsWithSpace.length === 0 ? 'noFreeBed' : 'noMatchingRoom' });
  }
  for (const room of rooms) {
    if (room.members.length === 1 && hasSpace(room)) addRoommate(room, rooms);
  }
  return { moves: listMoves('room', rooms), skipped };
}

/** Infinity for an empty group, so that it is filled last. */
function getYoungestAge(group: Target): number {
  return Math.min(...group.members.map((member) => member.age));
}

/** Shares the places out evenly, then fills them youngest first, starting with the youngest group. */
function suggestGroups(allocations: Allocations): Suggestion {
  const listMembers = createMemberLookup(allocations.campers, 'group');
  const groups = allocations.groups.map(({ id }) => ({
    id,
    capacity: listMembers(id).length,
    members: listMembers(id),
  }));
  const unallocated = sortBy(listMembers(null), ['age']);
  for (let remainingCount = unallocated.length; remainingCount > 0; remainingCount -= 1) {
    const smallestGroup = minBy(groups, (group) => group.capacity);
    if (smallestGroup) smallestGroup.capacity += 1;
  }

  const skipped: Suggestion['skipped'] = [];
  for (const camper of unallocated) {
    const matchingGroups = groups.filter((group) => canJoin('group', camper, group));
    const group =
      minBy(matchingGroups.filter(hasSpace), getYoungestAge) ?? minBy(matchingGroups, ({ members }) => members.length);
    if (group) group.members.push(camper);
    else skipped.push({ camper, reason: 'noMatchingGroup' });
  }
  return { moves: listMoves('group', groups), skipped };
}

/** Places the unallocated. It never moves a placed child, overfills a room or creates a warning. */
export function suggestAllocations(allocations: Allocations, kind: AllocationKind): Suggestion {
  return kind === 'room' ? suggestRooms(allocations) : suggestGroups(allocations);
}
