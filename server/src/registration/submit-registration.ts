import { foldSearchText } from '@bunkbell/core/common/search';
import { getFullName } from '@bunkbell/core/registration/child';
import type { registrationRoutes } from '@bunkbell/core/registration/routes';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { sql } from 'kysely';
import pg from 'pg';
import { isGuardianOf } from '../platform/access/resources';
import type { HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { selectSessions } from '../sessions/read-sessions';
import { createConsentRecords } from './consents';
import { createRegistration } from './create-registration';
import { selectRegistrations } from './read-registrations';
import { insertChild, saveChildChanges } from './write-children';

type Submission = HandlerInput<typeof registrationRoutes.submitRegistration>;

async function saveSubmission(context: ActorContext, input: Submission): Promise<Registration> {
  const { id, sessionId, childId, child, emergencyContacts, collectors } = input;
  const parentId = context.actor.userId;
  const session = await selectSessions(context)
    .select(sql`pg_advisory_xact_lock(hashtext(${parentId}))`.as('familyLock'))
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow();
  let query = context.db.selectFrom('children').selectAll().where(isGuardianOf(parentId, 'id'));
  if (childId) query = query.where('id', '=', childId);
  else if (child)
    query = query.where('searchName', '=', foldSearchText(getFullName(child))).where('dob', '=', child.dob);
  let savedChild: { id: string; firstName: string; lastName: string } | undefined = await query.executeTakeFirst();
  if (savedChild) {
    const registrations = await selectRegistrations(context)
      .where('childId', '=', savedChild.id)
      .where('sessionId', '=', sessionId)
      .execute();
    const firstResult = registrations.find((row) => row.id === id || row.status !== 'cancelled');
    if (firstResult) return firstResult;
  }
  if (session.status !== 'open')
    throw new RuleError('session_not_open', `Registration for ${session.name} has closed.`);
  const consents = createConsentRecords(context, session.consents, input.consents);
  if (savedChild) await saveChildChanges(context, savedChild, { ...child, emergencyContacts, collectors });
  else if (child)
    savedChild = { ...child, id: await insertChild(context, parentId, { ...child, emergencyContacts, collectors }) };
  else throw new ForbiddenError();
  const status = countAvailablePlaces(session) > 0 ? 'submitted' : 'waitlisted';
  return createRegistration(context, { id, child: savedChild, session, status, consents });
}

export async function submitRegistration(outerContext: ActorContext, input: Submission): Promise<Registration> {
  try {
    return await runInTransaction(outerContext, (context) => saveSubmission(context, input));
  } catch (error) {
    // Another family took the last place before the commit. The next attempt sees that, and joins the waitlist.
    const isPlaceTaken = error instanceof pg.DatabaseError && error.constraint === 'sessions_within_capacity';
    if (isPlaceTaken) return submitRegistration(outerContext, input);
    throw error;
  }
}
