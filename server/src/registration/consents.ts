import { getConsentErrors } from '@bunkbell/core/registration/consents';
import type { ConsentsInput } from '@bunkbell/core/registration/inputs';
import type { ConsentRecord, Registration } from '@bunkbell/core/registration/schemas';
import type { SessionConsent } from '@bunkbell/core/sessions/schemas';
import { unionBy } from 'es-toolkit';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { HttpError, RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { getSession } from '../sessions/read-sessions';
import { selectRegistrations } from './read-registrations';

/** Records an answer to each of `sessionConsents`. Throws unless every required one is granted. */
export function createConsentRecords(
  sessionConsents: SessionConsent[],
  { consents: answers, consentTexts }: ConsentsInput,
  signature: Pick<ConsentRecord, 'byUserId' | 'at'>,
): ConsentRecord[] {
  if (consentTexts && sessionConsents.some(({ key, text }) => consentTexts[key] !== text)) {
    const message = 'The camp has just changed its consents. Please read them again.';
    throw new RuleError('consents_changed', message, { consents: message });
  }
  const fieldErrors = getConsentErrors(sessionConsents, answers);
  if (Object.keys(fieldErrors).length > 0) {
    throw new HttpError(400, 'invalid_input', 'Tick each consent that the camp needs.', fieldErrors);
  }
  return sessionConsents.map((consent) => ({ ...consent, ...signature, granted: answers[consent.key] === true }));
}

/** An unchanged answer keeps its author and time, and so does an answer to a consent that the session has dropped. */
function mergeConsentRecords(storedRecords: ConsentRecord[], newRecords: ConsentRecord[]): ConsentRecord[] {
  const findUnchanged = ({ key, text, granted }: ConsentRecord) =>
    storedRecords.find((stored) => stored.key === key && stored.text === text && stored.granted === granted);
  const currentRecords = newRecords.map((record) => findUnchanged(record) ?? record);
  return unionBy(currentRecords, storedRecords, (record) => record.key);
}

export function setConsents(
  outerContext: ActorContext,
  { id, ...input }: ConsentsInput & { id: string },
): Promise<Registration> {
  return runInTransaction(outerContext, async (context) => {
    const registration = await selectRegistrations(context)
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const session = await getSession(context, { id: registration.sessionId });
    if (!registration.childId || registration.status === 'cancelled' || session.status === 'closed') {
      throw new RuleError('registration_ended', 'This registration has ended, so its consents can’t change.');
    }
    const signature = { byUserId: context.actor.userId, at: getNow(context) };
    const newRecords = createConsentRecords(session.consents, input, signature);
    const consents = mergeConsentRecords(registration.consents, newRecords);
    await context.db
      .updateTable('registrations')
      .set({ consents: JSON.stringify(consents) })
      .where('id', '=', id)
      .execute();
    await recordAudit(context, { action: 'registration.consentsChanged', subjectId: id });
    await notifyGuardians(context, [{ childId: registration.childId }]);
    return { ...registration, consents };
  });
}
