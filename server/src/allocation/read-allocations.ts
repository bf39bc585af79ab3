import type { Allocations, Camper, Group, Room } from '@bunkbell/core/allocation/schemas';
import type { Page } from '@bunkbell/core/common/paging';
import { sql, type SqlBool } from 'kysely';
import { compareNames } from '../platform/compare-names';
import type { Context } from '../platform/context';
import { AGE_AT_SESSION } from '../registration/child-columns';

interface SessionInput {
  sessionId: string;
}

export function selectGroups(context: Context) {
  return context.db
    .selectFrom('groups')
    .leftJoin('users as leader', 'leader.id', 'groups.leaderId')
    .selectAll('groups')
    .select([
      'leader.name as leaderName',
      sql<number>`(select count(*) from registrations where group_id = groups.id)`.as('childCount'),
    ])
    .where('groups.deletedAt', 'is', null);
}

export async function listGroups(context: Context, { sessionId }: SessionInput): Promise<Page<Group>> {
  const groups = await selectGroups(context).where('groups.sessionId', '=', sessionId).orderBy('groups.id').execute();
  return { items: groups.sort((first, second) => compareNames(first.name, second.name)), nextCursor: null };
}

export async function listRooms(context: Context, { sessionId }: SessionInput): Promise<Page<Room>> {
  const rooms = await context.db
    .selectFrom('rooms')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .orderBy('id')
    .execute();
  rooms.sort((first, second) => compareNames(first.building, second.building) || compareNames(first.name, second.name));
  return { items: rooms, nextCursor: null };
}

function listCampers(context: Context, { sessionId }: SessionInput): Promise<Camper[]> {
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select([
      'registrations.id as registrationId',
      'registrations.groupId',
      'registrations.roomId',
      'children.id as childId',
      'children.firstName',
      'children.lastName',
      'children.photoId',
      'children.gender',
      AGE_AT_SESSION.as('age'),
    ])
    .where('registrations.sessionId', '=', sessionId)
    .where(sql<SqlBool>`holds_place(registrations.status)`)
    .orderBy('children.dob', 'desc')
    .orderBy('registrations.id')
    .execute();
}

export async function getAllocations(context: Context, input: SessionInput): Promise<Allocations> {
  const [campers, rooms, groups] = await Promise.all([
    listCampers(context, input),
    listRooms(context, input),
    listGroups(context, input),
  ]);
  return { campers, rooms: rooms.items, groups: groups.items };
}
