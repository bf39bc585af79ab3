import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { createPageSchema } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { DOSE_STATES } from './doses';
import { doseRecordSchema } from './facts';
import { medicationOrderSchema, orderFormSchema, reasonFormSchema } from './orders';
import { medicationReviewSchema } from './roster';

/** With both, the order confirms that medication request for that session. */
const confirmationFields = { requestId: idSchema.optional(), sessionId: idSchema.optional() };
const confirmationReferences = { requestId: null, sessionId: 'session' };

const doseSchema = z.object({
  orderId: z.string(),
  childId: z.string(),
  dueAt: instantSchema,
  state: z.enum(DOSE_STATES),
  /** Set whenever any record says `given`, even under a later outcome. */
  givenAt: instantSchema.nullable(),
  alert: z.string().nullable(),
  records: z.array(doseRecordSchema),
});

export const orderRoutes = {
  createOrder: {
    method: 'POST',
    path: '/medication-orders',
    summary: 'Order a medication for a child',
    access: ['medic'],
    input: orderFormSchema.safeExtend({
      id: idSchema.optional(),
      childId: idSchema,
      skipsPastDoses: z.boolean().default(false),
      ...confirmationFields,
    }),
    references: { childId: 'child', ...confirmationReferences },
    output: medicationOrderSchema,
  },
  changeOrder: {
    method: 'POST',
    path: '/medication-orders/:id/change',
    summary: 'End an order and start another in its line. New times start tomorrow unless `timesStartToday` is set',
    access: ['medic'],
    input: orderFormSchema.safeExtend({
      id: idSchema,
      replacementId: idSchema.optional(),
      timesStartToday: z.boolean().default(false),
      ...confirmationFields,
    }),
    references: { id: 'medicationOrder', replacementId: null, ...confirmationReferences },
    output: medicationOrderSchema,
  },
  stopOrder: {
    method: 'POST',
    path: '/medication-orders/:id/stop',
    summary: 'Stop an order at once',
    access: ['medic'],
    input: reasonFormSchema.extend({ id: idSchema }),
    references: { id: 'medicationOrder' },
    output: medicationOrderSchema,
  },
  listMedicationReviews: {
    method: 'GET',
    path: '/children/:id/medication-reviews',
    summary: 'Which of a child’s requested medications a medic has confirmed or declined, newest first',
    access: ['parent', 'medic'],
    input: z.object({ id: idSchema }),
    references: { id: 'child' },
    output: createPageSchema(medicationReviewSchema.extend({ isStopped: z.boolean() })),
  },
  declineMedication: {
    method: 'POST',
    path: '/children/:id/medications/:requestId/decline',
    summary: 'Decline a requested medication for one session. The guardians can read the reason',
    access: ['medic'],
    input: reasonFormSchema.extend({ id: idSchema, requestId: idSchema, sessionId: idSchema }),
    references: { id: 'child', ...confirmationReferences },
    output: emptySchema,
  },
  listDoses: {
    method: 'GET',
    path: '/doses',
    summary: 'The doses due on one date in the organisation’s time zone, by default today',
    access: ['medic'],
    input: z.object({ sessionId: idSchema, date: dateSchema.optional() }),
    references: { sessionId: 'session' },
    output: createPageSchema(doseSchema),
  },
  reviewDoseRecords: {
    method: 'POST',
    path: '/dose-records/review',
    summary: 'Close the alert that these dose records raised',
    access: ['medic'],
    input: z.object({ recordIds: z.array(idSchema).min(1).max(LIMITS.syncUploadRecords) }),
    references: { recordIds: 'doseRecord' },
    output: emptySchema,
  },
} as const satisfies RouteTable;
