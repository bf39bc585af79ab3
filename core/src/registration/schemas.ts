import * as z from 'zod';
import { instantSchema } from '../common/fields';
import { sessionSchema } from '../sessions/schemas';
import { GENDERS } from './child';
import { REGISTRATION_STATUSES } from './status';

export const contactSchema = z.object({ name: z.string(), relationship: z.string(), phone: z.string() });
export type Contact = z.output<typeof contactSchema>;

export const collectorSchema = contactSchema.extend({ id: z.string() });
export type Collector = z.output<typeof collectorSchema>;

/** An answer to a consent, with the wording that was shown. */
export const consentRecordSchema = z.object({
  key: z.string(),
  text: z.string(),
  required: z.boolean(),
  granted: z.boolean(),
  byUserId: z.string(),
  at: instantSchema,
});
export type ConsentRecord = z.output<typeof consentRecordSchema>;

export const registrationSchema = z.object({
  id: z.string(),
  /** Null once the child is deleted. */
  childId: z.string().nullable(),
  sessionId: z.string(),
  status: z.enum(REGISTRATION_STATUSES),
  groupId: z.string().nullable(),
  roomId: z.string().nullable(),
  consents: z.array(consentRecordSchema),
  /** Counts from 1. Null unless waitlisted. */
  waitlistPosition: z.number().nullable(),
  createdAt: instantSchema,
});
export type Registration = z.output<typeof registrationSchema>;

const familyRegistrationSchema = registrationSchema.extend({
  session: sessionSchema.pick({ name: true, startDate: true, endDate: true, status: true, consents: true }),
  groupName: z.string().nullable(),
  roomName: z.string().nullable(),
  balanceMinor: z.number(),
  hasPendingPayment: z.boolean(),
});
export type FamilyRegistration = z.output<typeof familyRegistrationSchema>;

export const childSchema = z.object({
  id: z.string(),
  /** The guardian who added the child. Only they may cancel or delete. */
  parentId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  dob: z.string(),
  gender: z.enum(GENDERS).nullable(),
  photoId: z.string().nullable(),
  bandId: z.string().nullable(),
  emergencyContacts: z.array(contactSchema),
  collectors: z.array(collectorSchema),
  guardians: z.array(z.object({ id: z.string(), name: z.string() })),
  isMedicalComplete: z.boolean(),
  /** In the order of their sessions' start dates. */
  registrations: z.array(familyRegistrationSchema),
  createdAt: instantSchema,
});
export type Child = z.output<typeof childSchema>;

/** A child as staff see them. */
export const staffChildSchema = childSchema
  .omit({ guardians: true, isMedicalComplete: true, registrations: true })
  // Sent to coordinators and medics only.
  .partial({ dob: true, gender: true })
  .extend({
    /** The place that the child holds in an open or a running session: where they are checked in, or else the first. */
    stay: registrationSchema
      .pick({ sessionId: true, status: true, groupId: true, roomId: true })
      .extend({
        age: z.number(),
        hasAllergy: z.boolean(),
        withheldConsents: z.array(consentRecordSchema.pick({ key: true, text: true })),
      })
      .nullable(),
  });
export type StaffChild = z.output<typeof staffChildSchema>;
