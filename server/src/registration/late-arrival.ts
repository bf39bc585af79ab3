import { childDetailsSchema, type LateArrival } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'node:crypto';
import { priceRegistration } from '../billing/charges';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { BadInputError, RuleError } from '../platform/errors';
import { createRegistrations } from './create-registrations';
import { findFirstResult, findKnownChild, lockTargets } from './lock-targets';
import { HAS_EMERGENCY_CONTACTS } from './read-children';
import { getRegistration } from './read-registrations';
import { insertChildren } from './write-children';

async function assertIsInvitedParent(context: Context, userId: string): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('roles')
    .where('id', '=', userId)
    .where('accountStatus', 'in', ['active', 'invited'])
    .executeTakeFirst();
  if (!user?.roles.includes('parent')) throw new BadInputError('Choose a parent who has been invited.', 'parentId');
}

async function addMissingContacts(
  context: Context,
  childId: string,
  { emergencyContacts }: LateArrival,
): Promise<void> {
  if (!emergencyContacts) return;
  await context.db
    .updateTable('children')
    .set({ emergencyContacts: JSON.stringify(emergencyContacts) })
    .where('id', '=', childId)
    .where((builder) => builder.not(HAS_EMERGENCY_CONTACTS))
    .execute();
}

/** Consents and medical details are left for a guardian or a medic, since the coordinator may give neither. */
export async function registerLateArrival(outerContext: ActorContext, arrival: LateArrival): Promise<Registration> {
  const { id = randomUUID(), sessionId, parentId, emergencyContacts } = arrival;
  await assertIsInvitedParent(outerContext, parentId);
  return runInTransaction(outerContext, async (context) => {
    const targets = await lockTargets(context, sessionId, [parentId]);
    const knownChild = findKnownChild(targets, arrival);
    const firstResult = knownChild && findFirstResult(targets, knownChild, arrival.id);
    if (firstResult) return firstResult;
    const { session } = targets;
    if (session.status === 'closed') throw new RuleError('session_closed', `${session.name} is closed.`);

    const child = knownChild ?? { id: randomUUID(), ...childDetailsSchema.parse(arrival.child) };
    if (knownChild) await addMissingContacts(context, child.id, arrival);
    else await insertChildren(context, [{ ...child, parentId, emergencyContacts }]);
    const status = countAvailablePlaces(session) > 0 ? 'accepted' : 'waitlisted';
    await createRegistrations(context, session, [
      { id, child, authorId: context.actor.userId, status, consents: [], pricing: priceRegistration(session) },
    ]);
    await recordAudit(context, { action: 'registration.created', subjectId: id, details: { status } });
    return getRegistration(context, { id });
  });
}
