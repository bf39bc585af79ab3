import * as z from 'zod';
import { extraIdsSchema } from '../billing/fees';
import { createOptionalTextSchema, createTextSchema, dateSchema, idSchema, phoneSchema } from '../common/fields';
import { medicalInputSchema } from '../medical/profile';
import { GENDERS } from './child';

export const MAX_EMERGENCY_CONTACTS = 5;
export const MAX_COLLECTORS = 10;

export const childDetailsSchema = z.object({
  firstName: createTextSchema(100, 'Enter a first name'),
  lastName: createTextSchema(100, 'Enter a last name'),
  dob: dateSchema.refine((dob) => Date.parse(dob) <= Date.now(), 'This date is in the future'),
  gender: z.enum(GENDERS, 'Choose one of the options'),
});

const contactInputSchema = z.object({
  name: createTextSchema(200, 'Enter a name'),
  relationship: createTextSchema(100, 'Say who they are to the child'),
  phone: phoneSchema,
});

export const emergencyContactsSchema = z
  .array(contactInputSchema)
  .min(1, 'Add an emergency contact')
  .max(MAX_EMERGENCY_CONTACTS);

export const collectorsSchema = z.array(contactInputSchema.extend({ id: idSchema.optional() })).max(MAX_COLLECTORS);

export const consentsInputSchema = z.object({
  consents: z.record(z.string().max(64), z.boolean()),
  /** The wording that the guardian saw, by key. If the session's wording has changed since, the answers are refused. */
  consentTexts: z.record(z.string().max(64), z.string().max(2000)).optional(),
});
export type ConsentsInput = z.output<typeof consentsInputSchema>;

export const cancellationSchema = z.object({ reason: createOptionalTextSchema(500).optional() });

/** Names the session, and either a child on record or a new one. */
const registrationTargetSchema = z
  .object({
    id: idSchema.optional(),
    sessionId: idSchema,
    childId: idSchema.optional(),
    child: childDetailsSchema.optional(),
  })
  .refine(({ childId, child }) => childId ?? child, { path: ['child'], error: 'Enter the child’s details' });
export type RegistrationTarget = z.output<typeof registrationTargetSchema>;

/** With both `childId` and `child`, the details replace the stored ones. */
export const submissionSchema = registrationTargetSchema.safeExtend({
  emergencyContacts: emergencyContactsSchema,
  collectors: collectorsSchema.optional(),
  medical: medicalInputSchema.optional(),
  extraIds: extraIdsSchema.optional(),
  /** The total that the parent saw, before any sibling discount. If it has changed since, the form is refused. */
  listPriceMinor: z.int().min(0).optional(),
  ...consentsInputSchema.shape,
});
export type Submission = z.output<typeof submissionSchema>;

export const lateArrivalSchema = registrationTargetSchema.safeExtend({
  parentId: idSchema,
  /** Ignored for a child on record whose guardians have given contacts. */
  emergencyContacts: emergencyContactsSchema.optional(),
});
export type LateArrival = z.output<typeof lateArrivalSchema>;
