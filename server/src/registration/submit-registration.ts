import { createQuote, type Pricing } from '@bunkbell/core/billing/quote';
import type { Submission } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces, type Session } from '@bunkbell/core/sessions/schemas';
import { priceRegistration } from '../billing/charges';
import { buildProfileInsert, saveMedicalProfile } from '../medical/save-profile';
import type { ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { createConsentRecords } from './consents';
import { createRegistration } from './create-registration';
import { registerOnce, type KnownChild } from './register-once';
import { buildNewChild, saveChildChanges, type NewChild } from './write-children';

function priceSubmission(session: Session, { extraIds, listPriceMinor }: Submission): Pricing {
  const pricing = priceRegistration(session, extraIds);
  if (listPriceMinor !== undefined && listPriceMinor !== createQuote(pricing, false).totalMinor) {
    throw new RuleError('price_changed', 'The camp has just changed its prices. Check the total, then submit again.');
  }
  return pricing;
}

function buildSubmittedChild(context: ActorContext, submission: Submission): NewChild {
  const { child, emergencyContacts, collectors, medical } = submission;
  const newChild = buildNewChild(context, context.actor.userId, { ...child, emergencyContacts, collectors });
  if (medical) newChild.inserts.push(buildProfileInsert(context, newChild.id, medical));
  return newChild;
}

async function updateKnownChild(context: ActorContext, knownChild: KnownChild, submission: Submission) {
  const { child, emergencyContacts, collectors, medical } = submission;
  await saveChildChanges(context, knownChild, { ...child, emergencyContacts, collectors });
  if (medical) await saveMedicalProfile(context, knownChild.id, medical);
  return { ...knownChild, ...child };
}

export function submitRegistration(outerContext: ActorContext, submission: Submission): Promise<Registration> {
  const target = { ...submission, parentId: outerContext.actor.userId };
  return registerOnce(outerContext, target, async (context, session, knownChild) => {
    if (session.status !== 'open') {
      const message = `Registration for ${session.name} has closed. Choose another session.`;
      throw new RuleError('session_not_open', message, { sessionId: message });
    }
    const consents = createConsentRecords(context, session.consents, submission);
    const pricing = priceSubmission(session, submission);
    const child = knownChild
      ? await updateKnownChild(context, knownChild, submission)
      : buildSubmittedChild(context, submission);
    const status = countAvailablePlaces(session) > 0 ? 'submitted' : 'waitlisted';
    return createRegistration(context, { id: submission.id, child, session, status, consents, pricing });
  });
}
