import type { Registration } from '@bunkbell/core/registration/schemas';
import { isMoveAllowed } from '@bunkbell/core/registration/status';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { RuleError } from '../platform/errors';
import { changeStatus } from '../registration/change-status';
import { getRegistration } from '../registration/read-registrations';
import { lockStay, type LockedStay } from './locks';
import { findLastCollection } from './read-collections';

/** The lock conflicts with the one that closing a session takes, but not with other check-ins. */
async function assertSessionNotClosed(context: Context, registrationId: string): Promise<void> {
  const session = await context.db
    .selectFrom('sessions')
    .innerJoin('registrations', 'registrations.sessionId', 'sessions.id')
    .select(['sessions.name', 'sessions.status'])
    .where('registrations.id', '=', registrationId)
    .forKeyShare('sessions')
    .executeTakeFirstOrThrow();
  if (session.status === 'closed') {
    throw new RuleError('session_closed', `${session.name} is closed. A coordinator can reopen it.`);
  }
}

async function assertMedicalComplete(context: Context, { childId, firstName }: LockedStay): Promise<void> {
  const profile = await context.db
    .selectFrom('medicalProfiles')
    .select('isComplete')
    .where('childId', '=', childId)
    .executeTakeFirst();
  if (profile?.isComplete) return;
  throw new RuleError(
    'medical_details_missing',
    `${firstName} can’t be checked in without medical details. A parent or a medic can add them in the app.`,
  );
}

export function checkIn(outerContext: ActorContext, { id }: { id: string }): Promise<Registration> {
  return runInTransaction(outerContext, async (context) => {
    await assertSessionNotClosed(context, id);
    const stay = await lockStay(context, id);
    if (isMoveAllowed('checkIn', stay.status)) await assertMedicalComplete(context, stay);
    await changeStatus(context, [id], 'checkIn');
    return getRegistration(context, { id });
  });
}

/** Restores the status before the check-in: `checkedOut` for a child who had been collected, otherwise `accepted`. */
export function undoCheckIn(outerContext: ActorContext, { id }: { id: string }): Promise<Registration> {
  return runInTransaction(outerContext, async (context) => {
    const stay = await lockStay(context, id);
    if (await findLastCollection(context, stay)) {
      const note = `We checked ${stay.firstName} back in by mistake, and have put that right.`;
      await changeStatus(context, [id], 'checkOut', { note });
    } else {
      await changeStatus(context, [id], 'undoCheckIn');
    }
    return getRegistration(context, { id });
  });
}
