import type { ConsentRecord, Registration } from '@bunkbell/core/registration/schemas';
import type { Session } from '@bunkbell/core/sessions/schemas';
import { randomUUID } from 'node:crypto';
import { getNow, type ActorContext } from '../platform/context';
import { notifyGuardians } from '../platform/recipients';
import { WAITLIST_POSITION } from './read-registrations';
import { composeStatusMail } from './status-mail';

export interface NewRegistration {
  id?: string;
  child: { id: string; firstName: string };
  session: Session;
  status: 'submitted' | 'waitlisted' | 'accepted';
  consents: ConsentRecord[];
}

/** Inserts a registration with its first history entry, and mails the guardians. Call it inside a transaction. */
export async function createRegistration(
  context: ActorContext,
  { id = randomUUID(), child, session, status, consents }: NewRegistration,
): Promise<Registration> {
  const { orgId, userId } = context.actor;
  const childId = child.id;
  const now = getNow(context);
  const registration = await context.db
    .with('history', (db) =>
      db.insertInto('statusChanges').values({ registrationId: id, childId, status, userId, at: now }),
    )
    .insertInto('registrations')
    .values({ id, orgId, childId, sessionId: session.id, status, consents: JSON.stringify(consents), createdAt: now })
    .returningAll()
    .returning(WAITLIST_POSITION)
    .$narrowType<Pick<Registration, 'consents'>>()
    .executeTakeFirstOrThrow();

  const mailSubject = { ...session, sessionName: session.name, childId, firstName: child.firstName };
  const content = composeStatusMail(status === 'accepted' ? 'accept' : status, mailSubject);
  await notifyGuardians(context, [{ childId, content }]);
  return registration;
}
