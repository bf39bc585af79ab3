import * as z from 'zod';
import { createOptionalTextSchema, idSchema, instantSchema } from '../common/fields';
import { sessionSchema } from '../sessions/schemas';
import { childSchema, collectorSchema, consentRecordSchema, contactSchema, registrationSchema } from './schemas';
import { REGISTRATION_STATUSES } from './status';

const statusSchema = z.enum(REGISTRATION_STATUSES);

export const registrationFilterSchema = z.object({
  sessionId: idSchema,
  status: statusSchema.optional(),
  /** Keeps the registrations that still lack medical details, or that have a balance to pay. */
  missing: z.enum(['medical', 'payment']).optional(),
  /** Matches the child's name and the first guardian's name or email. */
  search: createOptionalTextSchema(200).default(''),
});
export type RegistrationFilter = z.output<typeof registrationFilterSchema>;

export const registrationRowSchema = registrationSchema.omit({ consents: true }).extend({
  child: childSchema.pick({ id: true, firstName: true, lastName: true, dob: true, gender: true, photoId: true }),
  /** On the session's first day. */
  age: z.number(),
  parent: z.object({ id: z.string(), name: z.string(), email: z.string(), phone: z.string().nullable() }),
  /** Null for a caller who is not a coordinator. */
  isMedicalComplete: z.boolean().nullable(),
  balanceMinor: z.number(),
  hasPendingPayment: z.boolean(),
});
export type RegistrationRow = z.output<typeof registrationRowSchema>;

export const registrationDetailSchema = registrationRowSchema.extend({
  session: sessionSchema,
  /** Null for a caller who is not a coordinator. */
  care: z
    .object({
      groupName: z.string().nullable(),
      roomName: z.string().nullable(),
      emergencyContacts: z.array(contactSchema),
      collectors: z.array(collectorSchema),
      consents: z.array(consentRecordSchema.extend({ byUserName: z.string() })),
    })
    .nullable(),
  /** Newest first. */
  history: z.array(
    z.object({ id: z.number(), status: statusSchema, userName: z.string(), note: z.string(), at: instantSchema }),
  ),
  isErasable: z.boolean(),
});
export type RegistrationDetail = z.output<typeof registrationDetailSchema>;

export const registrationSummarySchema = z.object({
  /** Only the statuses that occur, in the order of `REGISTRATION_STATUSES`. */
  statusCounts: z.array(z.object({ status: statusSchema, count: z.number() })),
  /** Among those who hold a place. Null for a caller who is not a coordinator. */
  medicalMissingCount: z.number().nullable(),
  owedMinor: z.number(),
  /** The head of the waitlist: one registration for each free place, oldest first. */
  waitlistOffers: z.array(
    z.object({ id: z.string(), firstName: z.string(), lastName: z.string(), createdAt: instantSchema }),
  ),
});
export type RegistrationSummary = z.output<typeof registrationSummarySchema>;
