import type { Registration } from '@bunkbell/core/registration/schemas';
import type { ActorContext } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { changeStatus } from './change-status';
import { getRegistration } from './read-registrations';

export async function acceptRegistrations(context: ActorContext, { ids }: { ids: string[] }) {
  const changedRows = await changeStatus(context, ids, 'accept');
  return { changedCount: changedRows.length };
}

export async function cancelRegistrations(context: ActorContext, { ids, reason }: { ids: string[]; reason?: string }) {
  const changedRows = await changeStatus(context, ids, 'cancel', { note: reason });
  return { changedCount: changedRows.length };
}

export async function acceptRegistration(context: ActorContext, { id }: { id: string }): Promise<Registration> {
  await changeStatus(context, [id], 'accept');
  return getRegistration(context, { id });
}

async function assertFamilyMayCancel(context: ActorContext, registrationId: string): Promise<void> {
  const registration = await context.db
    .selectFrom('registrations')
    .innerJoin('children', 'children.id', 'registrations.childId')
    .innerJoin('sessions', 'sessions.id', 'registrations.sessionId')
    .select(['children.parentId', 'sessions.name as sessionName', 'sessions.status as sessionStatus'])
    .where('registrations.id', '=', registrationId)
    .executeTakeFirst();
  if (registration?.parentId !== context.actor.userId) {
    throw new ForbiddenError('Only the guardian who added this child can cancel.');
  }
  // Cancelling credits the charges, so for a session that is over it is the camp's decision.
  if (registration.sessionStatus === 'closed') {
    throw new RuleError('session_closed', `${registration.sessionName} is closed. Ask the camp to cancel.`);
  }
}

export async function cancelRegistration(
  context: ActorContext,
  { id, reason }: { id: string; reason?: string },
): Promise<Registration> {
  if (context.scope === 'family') await assertFamilyMayCancel(context, id);
  await changeStatus(context, [id], 'cancel', { note: reason });
  return getRegistration(context, { id });
}
