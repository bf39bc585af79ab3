import { countBy } from 'es-toolkit/array';
import type { Move, Room } from './schemas';

function describeCapacity({ name, beds, bedsTaken }: Room): string {
  const freeBedCount = beds - bedsTaken;
  if (freeBedCount > 0) return `${name} has only ${freeBedCount} free ${freeBedCount === 1 ? 'bed' : 'beds'}.`;
  return `${name} is full: ${beds === 1 ? 'its one bed is' : `all ${beds} beds are`} taken.`;
}

/** The warning for the first of `rooms` that `moves` would overfill. A swap leaves each count unchanged. */
export function findCapacityWarning(rooms: readonly Room[], moves: readonly Move[]): string | undefined {
  const incomingCounts = countBy(moves, (move) => move.toId ?? '');
  const outgoingCounts = countBy(moves, (move) => move.fromId ?? '');
  const overfilledRoom = rooms.find(
    ({ id, beds, bedsTaken }) => bedsTaken + (incomingCounts[id] ?? 0) - (outgoingCounts[id] ?? 0) > beds,
  );
  return overfilledRoom && describeCapacity(overfilledRoom);
}
