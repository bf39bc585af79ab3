import { findCapacityWarning } from '@bunkbell/core/allocation/capacity';
import type { allocationRoutes } from '@bunkbell/core/allocation/routes';
import {
  ALLOCATION_FIELDS,
  ALLOCATION_KINDS,
  type AllocationKind,
  type Allocations,
  type Move,
} from '@bunkbell/core/allocation/schemas';
import { compact, isSubset, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { ForbiddenError, RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { getRegistration } from '../registration/read-registrations';
import { getAllocations } from './read-allocations';

type MoveBatch = HandlerInput<typeof allocationRoutes.moveCampers>;

// Every writer locks registrations before rooms, each in id order, so that concurrent moves cannot deadlock.
async function lockRegistrations(context: ActorContext, ids: string[]) {
  const registrations = await context.db
    .selectFrom('registrations')
    .select(['id', 'childId', 'sessionId', 'groupId', 'roomId'])
    .select(sql<boolean>`holds_place(status) and child_id is not null`.as('holdsPlace'))
    .where('id', '=', matchAny(ids))
    .where('orgId', '=', context.actor.orgId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (registrations.length !== ids.length) throw new ForbiddenError();
  if (registrations.some((registration) => !registration.holdsPlace)) {
    throw new RuleError('no_place_held', 'Only a child who has a place can be given a room or group.');
  }
  return registrations;
}

function assertTargetsInSession({ kind, moves }: MoveBatch, sessionTargets: { id: string }[]): void {
  const targetIds = compact(moves.map((move) => move.toId));
  const sessionTargetIds = sessionTargets.map((target) => target.id);
  if (!isSubset(sessionTargetIds, targetIds)) {
    throw new RuleError('not_in_session', `That ${kind} isn’t part of this child’s session.`);
  }
}

async function updateAllocationField(context: Context, kind: AllocationKind, moves: Move[]): Promise<void> {
  await sql`
    update registrations set ${sql.ref(ALLOCATION_FIELDS[kind])} = move."toId"
    from json_to_recordset(${JSON.stringify(moves)}) as move ("registrationId" uuid, "toId" uuid)
    where registrations.id = move."registrationId"`.execute(context.db);
}

async function writeRoomMoves(context: Context, batch: MoveBatch): Promise<void> {
  const { sessionId, moves } = batch;
  const rooms = await context.db
    .selectFrom('rooms')
    .selectAll()
    .where('id', '=', matchAny(uniq(compact(moves.flatMap((move) => [move.fromId, move.toId])))))
    .where('sessionId', '=', sessionId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  assertTargetsInSession(batch, rooms);
  const capacityWarning = findCapacityWarning(rooms, moves);
  if (capacityWarning) throw new RuleError('room_full', capacityWarning);

  // The capacity constraint is checked per row, so a swap frees both beds before it takes either.
  const outgoingMoves = moves.filter((move) => move.fromId).map((move) => ({ ...move, toId: null }));
  await updateAllocationField(context, 'room', outgoingMoves);
  await updateAllocationField(context, 'room', moves);
}

async function writeGroupMoves(context: Context, batch: MoveBatch): Promise<void> {
  const groups = await context.db
    .selectFrom('groups')
    .select('id')
    .where('id', '=', matchAny(uniq(compact(batch.moves.map((move) => move.toId)))))
    .where('sessionId', '=', batch.sessionId)
    .where('deletedAt', 'is', null)
    .forShare()
    .execute();
  assertTargetsInSession(batch, groups);
  await updateAllocationField(context, 'group', batch.moves);
}

const MOVE_WRITERS = { room: writeRoomMoves, group: writeGroupMoves };

function refreshGuardians(context: Context, registrations: { childId: string | null }[]): Promise<void> {
  return notifyGuardians(
    context,
    registrations.flatMap(({ childId }) => (childId ? { childId } : [])),
  );
}

export async function moveCampers(outerContext: ActorContext, batch: MoveBatch): Promise<Allocations> {
  await runInTransaction(outerContext, async (context) => {
    const registrationIds = batch.moves.map((move) => move.registrationId);
    const registrations = await lockRegistrations(context, registrationIds);
    if (registrations.some(({ sessionId }) => sessionId !== batch.sessionId)) throw new ForbiddenError();

    const currentIds = new Map(registrations.map((row) => [row.id, row[ALLOCATION_FIELDS[batch.kind]]]));
    const moves = batch.moves.filter((move) => currentIds.get(move.registrationId) !== move.toId);
    if (moves.some((move) => currentIds.get(move.registrationId) !== move.fromId)) {
      throw new RuleError('concurrent_change', 'Someone else has just moved a child. Check the list and try again.');
    }
    await MOVE_WRITERS[batch.kind](context, { ...batch, moves });
    await refreshGuardians(context, registrations);
  });
  return getAllocations(outerContext, batch);
}

export function setAllocation(outerContext: ActorContext, input: HandlerInput<typeof allocationRoutes.setAllocation>) {
  return runInTransaction(outerContext, async (context) => {
    const [registration] = await lockRegistrations(context, [input.id]);
    if (!registration) throw new ForbiddenError();
    for (const kind of ALLOCATION_KINDS) {
      const toId = input[ALLOCATION_FIELDS[kind]];
      if (toId === undefined) continue;
      const move = { registrationId: registration.id, fromId: registration[ALLOCATION_FIELDS[kind]], toId };
      await MOVE_WRITERS[kind](context, { sessionId: registration.sessionId, kind, moves: [move] });
    }
    await refreshGuardians(context, [registration]);
    return getRegistration(context, input);
  });
}
