import * as z from 'zod';
import { instantSchema } from '../common/fields';
import { doseRecordSchema } from './facts';
import { scheduledOrderSchema } from './orders';
import { medicalAnswersSchema, medicalProfileSchema } from './profile';

export const medicalChangeSchema = z.object({
  id: z.string(),
  childId: z.string(),
  byUserName: z.string(),
  at: instantSchema,
  before: medicalAnswersSchema,
  after: medicalAnswersSchema,
  isUnseen: z.boolean(),
});
export type MedicalChange = z.output<typeof medicalChangeSchema>;

export const medicationReviewSchema = z.object({
  /** The id of an entry of the profile's `medications`. */
  requestId: z.string(),
  /** Null when the request was confirmed as an order. */
  declineReason: z.string().nullable(),
});

export const rosterProfileSchema = medicalProfileSchema.extend({ mustSeeMedic: z.boolean() });

export const medicalRosterSchema = z.object({
  profiles: z.array(rosterProfileSchema),
  orders: z.array(scheduledOrderSchema),
  changes: z.array(medicalChangeSchema),
  reviews: z.array(medicationReviewSchema),
  reviewedRecordIds: z.array(z.string()),
  /** Recent records of the same children from other sessions, for a child who stays on. */
  earlierDoseRecords: z.array(doseRecordSchema),
});
export type MedicalRoster = z.output<typeof medicalRosterSchema>;
