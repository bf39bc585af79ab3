import { sortBy, uniqBy } from 'es-toolkit/array';
import * as z from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from '../common/fields';
import { MINUTES_PER_DAY, shiftInstant } from './instants';

export const DOSE_OUTCOMES = ['given', 'refused', 'missed'] as const;
export type DoseOutcome = (typeof DOSE_OUTCOMES)[number];

/** How long before `at` the event happened. Relative, so that it survives the server's correction of `at`. */
const delayMinutesSchema = z
  .int('Choose a time that has already passed')
  .min(0)
  .max(400 * MINUTES_PER_DAY)
  .default(0);

const storedFactFields = {
  id: z.string(),
  sessionId: z.string(),
  childId: z.string(),
  byUserId: z.string(),
  byUserName: z.string(),
  at: instantSchema,
  delayMinutes: z.number(),
  correctsId: z.string().nullable(),
};

export const doseFormSchema = z
  .object({
    outcome: z.enum(DOSE_OUTCOMES),
    /** A remark, the reason for a correction, or why an as-needed dose was given. */
    note: createOptionalTextSchema(1000).default(''),
    /** The first record of the dose that this record corrects. */
    correctsId: idSchema.nullable().default(null),
    delayMinutes: delayMinutesSchema,
  })
  .refine(({ correctsId, note }) => correctsId === null || note !== '', { path: ['note'], error: 'Give a reason' });

/** The app's form for an as-needed dose. Uploads may omit the note, because a given dose is never refused for it. */
export const prnDoseFormSchema = doseFormSchema.refine(({ note }) => note !== '', {
  path: ['note'],
  error: 'Say why it was needed',
});

export const doseRecordInputSchema = doseFormSchema.safeExtend({
  id: idSchema,
  orderId: idSchema,
  dueAt: instantInputSchema.nullable().default(null),
  at: instantInputSchema,
});
export type DoseRecordInput = z.output<typeof doseRecordInputSchema>;

export const doseRecordSchema = z.object({
  ...storedFactFields,
  orderId: z.string(),
  dueAt: instantSchema.nullable(),
  outcome: z.enum(DOSE_OUTCOMES),
  note: z.string(),
});
export type DoseRecord = z.output<typeof doseRecordSchema>;

export const visitFormSchema = z.object({
  complaint: createTextSchema(4000, 'Say what was wrong'),
  treatment: createOptionalTextSchema(4000).default(''),
  parentsInformed: z.boolean().default(false),
  /** The first record of the visit that this record amends. */
  correctsId: idSchema.nullable().default(null),
  delayMinutes: delayMinutesSchema,
});

export const clinicVisitInputSchema = visitFormSchema.extend({
  id: idSchema,
  childId: idSchema,
  at: instantInputSchema,
});
export type ClinicVisitInput = z.output<typeof clinicVisitInputSchema>;

export const clinicVisitSchema = z.object({
  ...storedFactFields,
  complaint: z.string(),
  treatment: z.string(),
  parentsInformed: z.boolean(),
});
export type ClinicVisit = z.output<typeof clinicVisitSchema>;

/** When a dose or a visit happened, which can be earlier than when it was recorded. */
export function getOccurredAt({ at, delayMinutes }: { at: string; delayMinutes: number }): string {
  return delayMinutes === 0 ? at : shiftInstant(at, -delayMinutes);
}

/** The latest version of each visit, newest visit first. */
export function listCurrentVisits(visits: readonly ClinicVisit[]): ClinicVisit[] {
  const latestVersions = uniqBy(sortBy(visits, ['at', 'id']).reverse(), (visit) => visit.correctsId ?? visit.id);
  return sortBy(latestVersions, [getOccurredAt]).reverse();
}
