import { getConsentErrors, type ConsentAnswers } from '@bunkbell/core/registration/consents';
import type { ConsentRecord } from '@bunkbell/core/registration/schemas';
import type { SessionConsent } from '@bunkbell/core/sessions/schemas';
import { getNow, type ActorContext } from '../platform/context';
import { HttpError } from '../platform/errors';

/** Records the caller's answer to each of `consents`. Throws unless every required one is granted. */
export function createConsentRecords(
  context: ActorContext,
  consents: SessionConsent[],
  answers: ConsentAnswers,
): ConsentRecord[] {
  const fieldErrors = getConsentErrors(consents, answers);
  if (Object.keys(fieldErrors).length > 0) {
    throw new HttpError(400, 'invalid_input', 'Tick each consent that the camp needs.', fieldErrors);
  }
  const signature = { byUserId: context.actor.userId, at: getNow(context) };
  return consents.map((consent) => ({ ...consent, ...signature, granted: answers[consent.key] === true }));
}
