import type { LateArrival } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { recordAudit } from '../platform/audit';
import type { ActorContext, Context } from '../platform/context';
import { BadInputError, RuleError } from '../platform/errors';
import { createRegistration } from './create-registration';
import { HAS_EMERGENCY_CONTACTS } from './read-children';
import { registerOnce } from './register-once';
import { buildNewChild } from './write-children';

async function assertIsInvitedParent(context: Context, userId: string): Promise<void> {
  const user = await context.db
    .selectFrom('users')
    .select('roles')
    .where('id', '=', userId)
    .where('accountStatus', 'in', ['active', 'invited'])
    .executeTakeFirst();
  if (!user?.roles.includes('parent')) throw new BadInputError('Choose a parent who has been invited.', 'parentId');
}

/** Consents and medical details are left for a guardian or a medic, since the coordinator may give neither. */
export async function registerLateArrival(outerContext: ActorContext, arrival: LateArrival): Promise<Registration> {
  const { id, parentId, emergencyContacts } = arrival;
  await assertIsInvitedParent(outerContext, parentId);
  return registerOnce(outerContext, arrival, async (context, session, knownChild) => {
    if (session.status === 'closed') {
      throw new RuleError('session_closed', `${session.name} is closed.`);
    }
    if (knownChild && emergencyContacts) {
      await context.db
        .updateTable('children')
        .set({ emergencyContacts: JSON.stringify(emergencyContacts) })
        .where('id', '=', knownChild.id)
        .where((builder) => builder.not(HAS_EMERGENCY_CONTACTS))
        .execute();
    }
    const child = knownChild ?? buildNewChild(context, parentId, { ...arrival.child, emergencyContacts });
    const status = countAvailablePlaces(session) > 0 ? 'accepted' : 'waitlisted';
    const registration = await createRegistration(context, { id, child, session, status, consents: [] });
    await recordAudit(context, { action: 'registration.created', subjectId: registration.id, details: { status } });
    return registration;
  });
}
