import { childDetailsSchema, type Submission } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces } from '@bunkbell/core/sessions/schemas';
import { priceRegistration } from '../billing/charges';
import { saveMedicalProfile } from '../medical/save-profile';
import type { ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { createConsentRecords } from './consents';
import { createRegistration } from './create-registration';
import { registerOnce, type KnownChild } from './register-once';
import { insertChild, saveChildChanges } from './write-children';

async function saveChild(context: ActorContext, submission: Submission, knownChild?: KnownChild): Promise<KnownChild> {
  const { child, emergencyContacts, collectors } = submission;
  if (!knownChild) {
    const details = childDetailsSchema.parse(child);
    return insertChild(context, context.actor.userId, { ...details, emergencyContacts, collectors });
  }
  await saveChildChanges(context, knownChild, { ...child, emergencyContacts, collectors });
  return { ...knownChild, ...child };
}

export function submitRegistration(outerContext: ActorContext, submission: Submission): Promise<Registration> {
  const { id, medical, extraIds } = submission;
  const target = { ...submission, parentId: outerContext.actor.userId };
  return registerOnce(outerContext, target, async (context, session, knownChild) => {
    if (session.status !== 'open') {
      const message = `Registration for ${session.name} has closed. Choose another session.`;
      throw new RuleError('session_not_open', message, { sessionId: message });
    }
    const consents = createConsentRecords(context, session.consents, submission);
    const pricing = priceRegistration(session, extraIds);
    const child = await saveChild(context, submission, knownChild);
    if (medical) await saveMedicalProfile(context, child.id, medical, { isNewChild: !knownChild });
    const status = countAvailablePlaces(session) > 0 ? 'submitted' : 'waitlisted';
    return createRegistration(context, { id, child, session, status, consents, pricing });
  });
}
