import * as z from 'zod';
import { createOptionalTextSchema, createTextSchema, instantSchema } from '../common/fields';
import { REGISTRATION_STATUSES, type RegistrationStatus } from '../registration/status';
import { sessionSchema } from '../sessions/schemas';

export const STAY_STAGES = ['expected', 'atCamp', 'collected'] as const;
export type StayStage = (typeof STAY_STAGES)[number];

/** A submitted registration holds a place, so the desk must find that child too. */
export const STAGE_STATUSES: Record<StayStage, RegistrationStatus[]> = {
  expected: ['submitted', 'accepted'],
  atCamp: ['checkedIn'],
  collected: ['checkedOut'],
};

export const deskSessionSchema = sessionSchema
  .pick({ id: true, name: true, startDate: true, endDate: true, status: true })
  .extend({ expectedCount: z.number(), atCampCount: z.number(), collectedCount: z.number() });
export type DeskSession = z.output<typeof deskSessionSchema>;

/** A registration as the arrivals desk sees it. `id` is the registration's. */
export const staySchema = z.object({
  id: z.string(),
  status: z.enum(REGISTRATION_STATUSES),
  child: z.object({ id: z.string(), firstName: z.string(), lastName: z.string(), photoId: z.string().nullable() }),
  groupName: z.string().nullable(),
  roomName: z.string().nullable(),
  hasAllergy: z.boolean(),
  isMedicalComplete: z.boolean(),
  hasBand: z.boolean(),
  mustSeeMedic: z.boolean(),
  /** The "do not release to" note. It is null for the child's own guardians, whatever their other roles. */
  releaseRestriction: z.string().nullable(),
  statusChangedAt: instantSchema.nullable(),
  lastCollectorName: z.string().nullable(),
});
export type Stay = z.output<typeof staySchema>;

const stayCollectorSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Null for a guardian. */
  relationship: z.string().nullable(),
  phone: z.string().nullable(),
});
export type StayCollector = z.output<typeof stayCollectorSchema>;

export const stayDetailSchema = staySchema.extend({
  sessionId: z.string(),
  collectors: z.array(stayCollectorSchema),
  /** Newest first. */
  collections: z.array(
    z.object({
      id: z.number(),
      collectorName: z.string(),
      reason: z.string().nullable(),
      releasedByName: z.string(),
      at: instantSchema,
    }),
  ),
});
export type StayDetail = z.output<typeof stayDetailSchema>;

export const otherCollectorSchema = z.object({
  collectorName: createTextSchema(100, 'Enter the name on their ID'),
  reason: createTextSchema(500, 'Say why this person may collect'),
});

/** An empty note removes the restriction. */
export const releaseRestrictionSchema = z.object({ note: createOptionalTextSchema(500) });

const idCheckFields = { isIdChecked: z.literal(true, 'Check their ID first') };

export const namedCollectorFormSchema = z.object({
  collectorId: z.string().min(1, 'Choose who is collecting'),
  ...idCheckFields,
});

export const otherCollectorFormSchema = otherCollectorSchema.extend(idCheckFields);
