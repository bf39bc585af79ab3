import { createQuote, type Pricing } from '@bunkbell/core/billing/quote';
import { childDetailsSchema, type Submission } from '@bunkbell/core/registration/inputs';
import type { Registration } from '@bunkbell/core/registration/schemas';
import { countAvailablePlaces, type Session } from '@bunkbell/core/sessions/schemas';
import { partition, zip } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { priceRegistration } from '../billing/charges';
import { insertMedicalProfiles, saveMedicalProfiles, type ProfileEdit } from '../medical/save-profile';
import { getNow, type OrganisationContext } from '../platform/context';
import { HttpError, RuleError } from '../platform/errors';
import { createConsentRecords } from './consents';
import { createRegistrations, type NewRegistration } from './create-registrations';
import { findFirstResult, findKnownChild, lockTargets, type KnownChild } from './lock-targets';
import { insertChildren, updateChildren, type NewChild } from './write-children';

export type FamilySubmission = Submission & { parentId: string };

/** A submission that has passed every check. */
interface CheckedForm extends Omit<NewRegistration, 'status'> {
  submission: FamilySubmission;
  child: NewChild;
  isNewChild: boolean;
}

function priceSubmission(session: Session, { extraIds, listPriceMinor }: Submission): Pricing {
  const pricing = priceRegistration(session, extraIds);
  if (listPriceMinor !== undefined && listPriceMinor !== createQuote(pricing, false).totalMinor) {
    throw new RuleError('price_changed', 'The camp has just changed its prices. Check the total, then submit again.');
  }
  return pricing;
}

function checkForm(
  context: OrganisationContext,
  session: Session,
  submission: FamilySubmission,
  knownChild?: KnownChild,
): CheckedForm {
  if (session.status !== 'open') {
    const message = `Registration for ${session.name} has closed. Choose another session.`;
    throw new RuleError('session_not_open', message, { sessionId: message });
  }
  const { id = randomUUID(), parentId, child, emergencyContacts, collectors } = submission;
  const details = knownChild ? { ...knownChild, ...child } : { id: randomUUID(), ...childDetailsSchema.parse(child) };
  return {
    id,
    authorId: parentId,
    submission,
    child: { ...details, parentId, emergencyContacts, collectors },
    isNewChild: !knownChild,
    consents: createConsentRecords(session.consents, submission, { byUserId: parentId, at: getNow(context) }),
    pricing: priceSubmission(session, submission),
  };
}

function listProfileEdits(forms: CheckedForm[]): ProfileEdit[] {
  return forms.flatMap(({ child, authorId, submission: { medical } }) =>
    medical ? [{ childId: child.id, input: medical, editor: { userId: authorId, scope: 'family' } }] : [],
  );
}

async function saveChildren(context: OrganisationContext, forms: CheckedForm[]): Promise<void> {
  const [newForms, returningForms] = partition(forms, (form) => form.isNewChild);
  const newChildren = newForms.map((form) => form.child);
  const returningChildren = returningForms.map((form) => form.child);
  await insertChildren(context, newChildren);
  await insertMedicalProfiles(context, listProfileEdits(newForms));
  await updateChildren(context, returningChildren);
  await saveMedicalProfiles(context, listProfileEdits(returningForms));
}

/**
 * Stores the forms of different parents for one session, in the caller's transaction. Places go to the earliest.
 * Resolves to a registration or a refusal for each.
 */
export async function storeSubmissions(
  context: OrganisationContext,
  sessionId: string,
  submissions: FamilySubmission[],
): Promise<(Registration | HttpError)[]> {
  const parentIds = submissions.map(({ parentId }) => parentId);
  const targets = await lockTargets(context, sessionId, parentIds);
  const outcomes: (Registration | HttpError)[] = [];
  const formsByIndex = new Map<number, CheckedForm>();
  for (const [index, submission] of submissions.entries()) {
    try {
      const knownChild = findKnownChild(targets, submission);
      const firstResult = knownChild && findFirstResult(targets, knownChild, submission.id);
      if (firstResult) outcomes[index] = firstResult;
      else formsByIndex.set(index, checkForm(context, targets.session, submission, knownChild));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      outcomes[index] = error;
    }
  }

  const forms = [...formsByIndex.values()];
  const placeCount = countAvailablePlaces(targets.session);
  await saveChildren(context, forms);
  const registrations = await createRegistrations(
    context,
    targets.session,
    forms.map((form, index) => ({ ...form, status: index < placeCount ? 'submitted' : 'waitlisted' })),
  );
  for (const [index, registration] of zip([...formsByIndex.keys()], registrations)) outcomes[index] = registration;
  return outcomes;
}
