import { getFullName } from '@bunkbell/core/registration/child';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { changeStatus } from './change-status';
import { getRegistration } from './read-registrations';

/** Throws if a registration that is still waitlisted is older than one of `promotedIds` in its session. */
async function assertWaitlistOrder(context: Context, promotedIds: string[]): Promise<void> {
  const skippedChild = await context.db
    .with('promoted', (db) =>
      db
        .selectFrom('registrations')
        .select((builder) => ['sessionId', builder.fn.max('sequenceNumber').as('lastSequenceNumber')])
        .where('id', 'in', promotedIds)
        .groupBy('sessionId'),
    )
    .selectFrom('promoted')
    .innerJoin('registrations', 'registrations.sessionId', 'promoted.sessionId')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select(['children.firstName', 'children.lastName'])
    .where('registrations.status', '=', 'waitlisted')
    .whereRef('registrations.sequenceNumber', '<', 'promoted.lastSequenceNumber')
    .orderBy('registrations.sequenceNumber')
    .limit(1)
    .executeTakeFirst();
  if (skippedChild) {
    const message = `${getFullName(skippedChild)} has been on the waitlist longer. Accept or cancel that registration first.`;
    throw new RuleError('waitlist_order', message);
  }
}

function acceptRegistrations(outerContext: ActorContext, { ids }: { ids: string[] }) {
  return runInTransaction(outerContext, async (context) => {
    const changedRows = await changeStatus(context, ids, 'accept');
    const promotedIds = changedRows.filter((row) => row.previousStatus === 'waitlisted').map((row) => row.id);
    if (promotedIds.length > 0) await assertWaitlistOrder(context, promotedIds);
    return {};
  });
}

export async function acceptRegistration(context: ActorContext, { id }: { id: string }): Promise<Registration> {
  await acceptRegistrations(context, { ids: [id] });
  return getRegistration(context, { id });
}

export async function cancelRegistration(
  context: ActorContext,
  { id, reason }: { id: string; reason?: string },
): Promise<Registration> {
  if (context.scope === 'family') {
    await context.db
      .selectFrom('registrations')
      .innerJoin('children', 'children.id', 'registrations.childId')
      .select('children.id')
      .where('registrations.id', '=', id)
      .where('children.parentId', '=', context.actor.userId)
      .executeTakeFirstOrThrow(() => new ForbiddenError('Only the guardian who added this child can cancel.'));
  }
  await changeStatus(context, [id], 'cancel', { note: reason });
  return getRegistration(context, { id });
}
