import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { RosterShift } from '@bunkbell/core/schedule/schemas';
import { randomUUID } from 'node:crypto';
import { assertStaffMember } from '../accounts/staff';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { resolvePeriod } from './periods';

function getShift(context: ActorContext, id: string): Promise<RosterShift> {
  return context.db
    .selectFrom('rosterShifts')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function createShift(
  context: ActorContext,
  { id = randomUUID(), ...input }: HandlerInput<typeof scheduleRoutes.createShift>,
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
  { id, ...input }: HandlerInput<typeof scheduleRoutes.updateShift>,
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
