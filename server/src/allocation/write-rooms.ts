import type { roomRoutes } from '@bunkbell/core/allocation/room-routes';
import type { Room } from '@bunkbell/core/allocation/schemas';
import type { Page } from '@bunkbell/core/common/paging';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { listRooms } from './read-allocations';

type RoomBatch = HandlerInput<typeof roomRoutes.createRooms>;

function lockRoom(context: ActorContext, id: string): Promise<Room> {
  return context.db
    .selectFrom('rooms')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

async function insertRooms(context: ActorContext, { sessionId, rooms }: RoomBatch): Promise<void> {
  await context.db
    .insertInto('rooms')
    .values(rooms.map((room) => ({ ...room, sessionId, orgId: context.actor.orgId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function createRoom(
  context: ActorContext,
  { id = randomUUID(), sessionId, ...fields }: HandlerInput<typeof roomRoutes.createRoom>,
): Promise<Room> {
  await insertRooms(context, { sessionId, rooms: [{ ...fields, id }] });
  return lockRoom(context, id);
}

export async function createRooms(context: ActorContext, batch: RoomBatch): Promise<Page<Room>> {
  await insertRooms(context, batch);
  return listRooms(context, batch);
}

export function copyRooms(
  outerContext: ActorContext,
  { sessionId, sourceSessionId }: HandlerInput<typeof roomRoutes.copyRooms>,
): Promise<Page<Room>> {
  return runInTransaction(outerContext, async (context) => {
    // Serialises concurrent copies, which would each find the rooms missing.
    await context.db.selectFrom('sessions').select('id').where('id', '=', sessionId).forNoKeyUpdate().execute();
    await sql`
      insert into rooms (org_id, session_id, name, building, beds)
      select org_id, ${sessionId}, name, building, beds from rooms
      where session_id = ${sourceSessionId}
        and (lower(name), lower(building)) not in (
          select lower(name), lower(building) from rooms where session_id = ${sessionId}
        )`.execute(context.db);
    return listRooms(context, { sessionId });
  });
}

export function updateRoom(
  outerContext: ActorContext,
  { id, ...changes }: HandlerInput<typeof roomRoutes.updateRoom>,
): Promise<Room> {
  return runInTransaction(outerContext, async (context) => {
    const room = { ...(await lockRoom(context, id)), ...changes };
    const { name, building, beds, bedsTaken } = room;
    if (beds < bedsTaken) {
      const message = `${bedsTaken} beds are taken. Move children out before removing their beds.`;
      throw new RuleError('beds_below_beds_taken', message, { beds: message });
    }
    await context.db.updateTable('rooms').set({ name, building, beds }).where('id', '=', id).execute();
    return room;
  });
}

export function deleteRoom(outerContext: ActorContext, { id }: { id: string }) {
  return runInTransaction(outerContext, async (context) => {
    await context.db.updateTable('registrations').set({ roomId: null }).where('roomId', '=', id).execute();
    await context.db.deleteFrom('rooms').where('id', '=', id).execute();
    await recordAudit(context, { action: 'room.deleted', subjectId: id });
    return {};
  });
}
