import type { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import type { Outing } from '@bunkbell/core/schedule/schemas';
import { randomUUID } from 'node:crypto';
import { assertStaffMember } from '../accounts/staff';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { resolvePeriod } from './periods';

function getOuting(context: ActorContext, id: string): Promise<Outing> {
  return context.db
    .selectFrom('outings')
    .selectAll()
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

export async function createOuting(
  context: ActorContext,
  { id = randomUUID(), ...input }: HandlerInput<typeof scheduleRoutes.createOuting>,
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
  { id, ...input }: HandlerInput<typeof scheduleRoutes.updateOuting>,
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
