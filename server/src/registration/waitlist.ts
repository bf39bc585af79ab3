import { LIMITS } from '@bunkbell/core/common/limits';
import { getFullName } from '@bunkbell/core/registration/child';
import type { Session } from '@bunkbell/core/sessions/schemas';
import type { Context } from '../platform/context';
import { RuleError } from '../platform/errors';

function selectWaitlist(context: Context) {
  return context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .select(['registrations.id', 'registrations.createdAt', 'children.firstName', 'children.lastName'])
    .where('registrations.status', '=', 'waitlisted')
    .orderBy('registrations.sequenceNumber');
}

/** The oldest waitlisted registration for each free place. */
export async function listWaitlistOffers(context: Context, session: Session) {
  if (session.status === 'closed') return [];
  return selectWaitlist(context)
    .where('registrations.sessionId', '=', session.id)
    .limit(Math.min(session.capacity - session.placesTaken, LIMITS.pageSize))
    .execute();
}

/** Throws if a registration that is still waitlisted is older than one of `admittedIds` in its session. */
export async function assertWaitlistOrder(context: Context, admittedIds: string[]): Promise<void> {
  const admitted = context.db
    .selectFrom('registrations')
    .select((builder) => ['sessionId', builder.fn.max('sequenceNumber').as('lastSequenceNumber')])
    .where('id', 'in', admittedIds)
    .groupBy('sessionId');
  const skippedChild = await selectWaitlist(context)
    .innerJoin(admitted.as('admitted'), 'admitted.sessionId', 'registrations.sessionId')
    .whereRef('registrations.sequenceNumber', '<', 'admitted.lastSequenceNumber')
    .limit(1)
    .executeTakeFirst();
  if (skippedChild) {
    const message = `${getFullName(skippedChild)} has been on the waitlist longer. Accept or cancel that registration first.`;
    throw new RuleError('waitlist_order', message);
  }
}
