import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { Outing, RosterShift } from '@bunkbell/core/schedule/schemas';
import { randomUUID } from 'node:crypto';
import { assertStaffMember } from '../accounts/staff';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { getSession } from '../sessions/read-sessions';
import { resolvePeriod } from './periods';

type Routes = typeof scheduleRoutes;

function getOuting(context: ActorContext, id: string): Promise<Outing> {
  return context.db
    .selectFrom('outings')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

function getShift(context: ActorContext, id: string): Promise<RosterShift> {
  return context.db
    .selectFrom('rosterShifts')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function createOuting(
  context: ActorContext,
  { id = randomUUID(), ...input }: HandlerInput<Routes['createOuting']>,
): Promise<Outing> {
  if (input.leaderId) await assertStaffMember(context, input.leaderId, 'leaderId');
  await context.db
    .insertInto('outings')
    .values({ ...resolvePeriod(input, context.actor.timezone), id, orgId: context.actor.orgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getOuting(context, id);
}

export async function updateOuting(
  context: ActorContext,
  { id, ...input }: HandlerInput<Routes['updateOuting']>,
): Promise<Outing> {
  if (input.leaderId) await assertStaffMember(context, input.leaderId, 'leaderId');
  const changes = resolvePeriod(input, context.actor.timezone, await getOuting(context, id));
  await context.db.updateTable('outings').set(changes).where('id', '=', id).execute();
  return getOuting(context, id);
}

export async function deleteOuting(context: ActorContext, { id }: { id: string }) {
  await context.db.deleteFrom('outings').where('id', '=', id).execute();
  return {};
}

export async function createShift(
  context: ActorContext,
  { id = randomUUID(), ...input }: HandlerInput<Routes['createShift']>,
): Promise<RosterShift> {
  await assertStaffMember(context, input.userId, 'userId');
  await context.db
    .insertInto('rosterShifts')
    .values({ ...resolvePeriod(input, context.actor.timezone), id, orgId: context.actor.orgId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return getShift(context, id);
}

export async function updateShift(
  context: ActorContext,
  { id, ...input }: HandlerInput<Routes['updateShift']>,
): Promise<RosterShift> {
  if (input.userId) await assertStaffMember(context, input.userId, 'userId');
  const changes = resolvePeriod(input, context.actor.timezone, await getShift(context, id));
  await context.db.updateTable('rosterShifts').set(changes).where('id', '=', id).execute();
  return getShift(context, id);
}

export async function deleteShift(context: ActorContext, { id }: { id: string }) {
  await context.db.deleteFrom('rosterShifts').where('id', '=', id).execute();
  return {};
}

export async function setRollCallTimes(context: ActorContext, { id, times }: HandlerInput<Routes['setRollCallTimes']>) {
  const rollCallTimes = [...new Set(times)].sort();
  await context.db.updateTable('sessions').set({ rollCallTimes }).where('id', '=', id).execute();
  return getSession(context, { id });
}
