import * as z from 'zod';
import { medicalInputSchema } from '../medical/profile';
import type { SessionConsent } from '../sessions/schemas';
import { isSameChild } from './child';
import { getConsentErrors } from './consents';
import { childDetailsSchema, collectorsSchema, consentsInputSchema, emergencyContactsSchema } from './inputs';
import type { Child } from './schemas';

export const FORM_STEPS = ['child', 'session', 'contacts', 'medical', 'consents', 'review'] as const;
export type FormStep = (typeof FORM_STEPS)[number];

export const childFormSchema = z.object({ child: childDetailsSchema });

export const contactsFormSchema = z.object({
  emergencyContacts: emergencyContactsSchema,
  collectors: collectorsSchema,
});

export const consentsFormSchema = consentsInputSchema
  .extend({ sessionConsents: z.custom<SessionConsent[]>() })
  .superRefine(({ sessionConsents, consents }, context) => {
    for (const [path, message] of Object.entries(getConsentErrors(sessionConsents, consents))) {
      context.addIssue({ code: 'custom', path: [path], message });
    }
  });

/** What each step of the registration form checks before the parent moves on. */
export const STEP_SCHEMAS: Record<FormStep, z.ZodObject> = {
  child: childFormSchema
    .extend({ siblings: z.custom<Child[]>() })
    .refine(({ child, siblings }) => !siblings.some((sibling) => isSameChild(sibling, child)), {
      path: ['child', 'firstName'],
      error: 'You have already added this child. Choose them above',
    }),
  session: z.object({ sessionId: z.string('Choose a session'), extraIds: z.array(z.string()) }),
  contacts: contactsFormSchema,
  medical: z.object({
    medical: medicalInputSchema,
    isMedicalConfirmed: z.literal(true, 'Check the details, then tick this'),
  }),
  consents: consentsFormSchema,
  review: z.object({}),
};

/** The first step that shows one of `fieldPaths`, such as `emergencyContacts.0.phone`. */
export function findStepWithFields(fieldPaths: string[]): FormStep | undefined {
  const fieldNames = fieldPaths.map((path) => path.split('.')[0]);
  return FORM_STEPS.find((step) => Object.keys(STEP_SCHEMAS[step].shape).some((name) => fieldNames.includes(name)));
}

/** After a correction the form returns to the review, except that a session brings its own consents. */
export function getNextStep(step: FormStep, hasSeenReview: boolean): FormStep {
  if (hasSeenReview) return step === 'session' ? 'consents' : 'review';
  return FORM_STEPS[FORM_STEPS.indexOf(step) + 1] ?? 'review';
}
