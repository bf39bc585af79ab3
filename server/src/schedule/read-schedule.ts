import { findOutingClashes, findShiftClashes, type Period } from '@bunkbell/core/schedule/clashes';
import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { DaySchedule } from '@bunkbell/core/schedule/schemas';
import { groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { IS_CURRENT_STAFF } from '../accounts/staff';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { convertWallClockPeriod, getDayPeriod } from './periods';

/** The outings of every session of the organisation that overlap `period`, since sessions share their staff. */
export function listOutings(context: ActorContext, period: Period) {
  return context.db
    .selectFrom('outings')
    .innerJoin('groups', 'groups.id', 'outings.groupId')
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'outings.leaderId').on(IS_CURRENT_STAFF))
    .select(['outings.id', 'outings.sessionId', 'groupId', 'title', 'place', 'startAt', 'endAt'])
    .select(['groups.name as groupName', 'groups.colour as groupColour'])
    .select(['users.id as leaderId', 'users.name as leaderName'])
    .where('outings.orgId', '=', context.actor.orgId)
    .where('groups.deletedAt', 'is', null)
    .where('endAt', '>', period.startAt)
    .where('startAt', '<', period.endAt)
    .orderBy('startAt')
    .orderBy('groups.name')
    .orderBy('outings.id')
    .execute();
}

/** The shifts of every session of the organisation that overlap `period`. */
export function listShifts(context: ActorContext, period: Period) {
  return context.db
    .selectFrom('rosterShifts')
    .innerJoin('users', 'users.id', 'rosterShifts.userId')
    .select(['rosterShifts.id', 'sessionId', 'userId', 'role', 'startAt', 'endAt', 'users.name as userName'])
    .where('rosterShifts.orgId', '=', context.actor.orgId)
    .where(IS_CURRENT_STAFF)
    .where('endAt', '>', period.startAt)
    .where('startAt', '<', period.endAt)
    .orderBy('startAt')
    .orderBy('users.searchName')
    .orderBy('rosterShifts.id')
    .execute();
}

function getEnclosingPeriod(periods: Period[]): Period {
  return periods.reduce((enclosing, { startAt, endAt }) => ({
    startAt: startAt < enclosing.startAt ? startAt : enclosing.startAt,
    endAt: endAt > enclosing.endAt ? endAt : enclosing.endAt,
  }));
}

export async function getDaySchedule(
  context: ActorContext,
  { id, date }: HandlerInput<typeof scheduleRoutes.getDaySchedule>,
): Promise<DaySchedule> {
  const day = getDayPeriod(date, context.actor.timezone);
  const outings = (await listOutings(context, day)).filter(({ sessionId }) => sessionId === id);
  const shifts = (await listShifts(context, day)).filter(({ sessionId }) => sessionId === id);
  // An overnight entry can clash with one on a neighbouring day.
  const nearbyOutings = await listOutings(context, getEnclosingPeriod([day, ...outings]));
  const nearbyShifts = await listShifts(context, getEnclosingPeriod([day, ...shifts]));
  const shiftsByUserId = groupBy(nearbyShifts, (shift) => shift.userId);

  return {
    outings: outings.map((outing) => ({ ...outing, clashes: findOutingClashes(outing, nearbyOutings) })),
    shifts: shifts.map((shift) => ({ ...shift, clashes: findShiftClashes(shift, shiftsByUserId[shift.userId] ?? []) })),
    groups: await context.db
      .selectFrom('groups')
      .select(['id', 'name', 'leaderId'])
      .where('sessionId', '=', id)
      .where('deletedAt', 'is', null)
      .orderBy('name')
      .execute(),
    staff: await context.db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('orgId', '=', context.actor.orgId)
      .where(IS_CURRENT_STAFF)
      .orderBy('searchName')
      .execute(),
  };
}

export async function listClashes(context: ActorContext, input: HandlerInput<typeof scheduleRoutes.listClashes>) {
  const candidate = { ...input, ...convertWallClockPeriod(input, context.actor.timezone) };
  return {
    clashes: candidate.userId
      ? findShiftClashes(candidate, await listShifts(context, candidate))
      : findOutingClashes(candidate, await listOutings(context, candidate)),
  };
}

export function selectSessionOutings({ db }: ActorContext, sessionId: string) {
  return db
    .selectFrom('outings')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where(sql<boolean>`(select deleted_at is null from groups where id = group_id)`)
    .orderBy('startAt')
    .orderBy('id');
}

export function selectSessionShifts({ db }: ActorContext, sessionId: string) {
  return db
    .selectFrom('rosterShifts')
    .selectAll()
    .where('sessionId', '=', sessionId)
    .where(sql<boolean>`(select removed_at is null from users where id = user_id)`)
    .orderBy('startAt')
    .orderBy('id');
}
