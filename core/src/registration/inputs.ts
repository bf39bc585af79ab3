import * as z from 'zod';
import { createOptionalTextSchema, createTextSchema, dateSchema, idSchema, phoneSchema } from '../common/fields';
import { GENDERS } from './child';

export const MAX_EMERGENCY_CONTACTS = 5;
export const MAX_COLLECTORS = 10;

export const childDetailsSchema = z.object({
  firstName: createTextSchema(100, 'Enter a first name'),
  lastName: createTextSchema(100, 'Enter a last name'),
  dob: dateSchema,
  gender: z.enum(GENDERS, 'Choose one of the options'),
});
export type ChildDetails = z.output<typeof childDetailsSchema>;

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

export const consentAnswersSchema = z.record(z.string().max(64), z.boolean());

export const cancellationReasonSchema = createOptionalTextSchema(500).optional();

/** Names the session, and either a child on record or a new one. */
export const registrationTargetSchema = z
  .object({
    id: idSchema.optional(),
    sessionId: idSchema,
    childId: idSchema.optional(),
    /** With `childId`, these replace the child's stored details. */
    child: childDetailsSchema.optional(),
  })
  .refine(({ childId, child }) => childId ?? child, { path: ['child'], error: 'Enter the child’s details' });
