import { countBy, groupBy } from 'es-toolkit/array';
import { ALLOCATION_FIELDS, type AllocationKind, type Allocations, type Camper, type Move } from './schemas';

/** Returns a function that lists the members of a room or group, or for a null id the unallocated. */
export function createMemberLookup(campers: readonly Camper[], kind: AllocationKind) {
  const campersByTargetId = groupBy(campers, (camper) => camper[ALLOCATION_FIELDS[kind]] ?? '');
  return (targetId: string | null): Camper[] => campersByTargetId[targetId ?? ''] ?? [];
}

export function createMove(kind: AllocationKind, camper: Camper, toId: string | null): Move {
  return { registrationId: camper.registrationId, fromId: camper[ALLOCATION_FIELDS[kind]], toId };
}

export function createSwap(kind: AllocationKind, first: Camper, second: Camper): Move[] {
  const field = ALLOCATION_FIELDS[kind];
  return [createMove(kind, first, second[field]), createMove(kind, second, first[field])];
}

export function reverseMoves(moves: readonly Move[]): Move[] {
  return moves.map((move) => ({ ...move, fromId: move.toId, toId: move.fromId }));
}

export function applyMoves(allocations: Allocations, kind: AllocationKind, moves: readonly Move[]): Allocations {
  const movesByRegistrationId = new Map(moves.map((move) => [move.registrationId, move]));
  const campers = allocations.campers.map((camper) => {
    const move = movesByRegistrationId.get(camper.registrationId);
    return move ? { ...camper, [ALLOCATION_FIELDS[kind]]: move.toId } : camper;
  });
  const roomCounts = countBy(campers, (camper) => camper.roomId ?? '');
  const groupCounts = countBy(campers, (camper) => camper.groupId ?? '');
  return {
    campers,
    rooms: allocations.rooms.map((room) => ({ ...room, bedsTaken: roomCounts[room.id] ?? 0 })),
    groups: allocations.groups.map((group) => ({ ...group, childCount: groupCounts[group.id] ?? 0 })),
  };
}
