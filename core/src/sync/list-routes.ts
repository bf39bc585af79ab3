import * as z from 'zod';
import { STAFF_ROLES, type Role } from '../accounts/roles';
import { bandSchema } from '../bands/schemas';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import type { RouteTable } from '../common/route';
import { medicationOrderSchema } from '../medical/orders';
import { outingSchema, rosterShiftSchema } from '../schedule/schemas';
import { FACT_KINDS } from './facts';

const sessionPageInputSchema = z.object({ sessionId: idSchema, ...pageInputFields });
export type SessionPageInput = z.output<typeof sessionPageInputSchema>;

function createListRoute<Schema extends z.ZodType>(
  path: string,
  summary: string,
  { access, schema }: { access: readonly Role[]; schema: Schema },
) {
  return {
    method: 'GET',
    path,
    summary,
    access,
    input: sessionPageInputSchema,
    references: { sessionId: 'session' },
    output: createPageSchema(schema),
  } as const;
}

/** What phones receive by sync, as paged lists for other programs. */
export const recordListRoutes = {
  listRollCalls: createListRoute('/roll-calls', 'A session’s roll calls, oldest first', FACT_KINDS.rollCalls),
  listRollMarks: createListRoute(
    '/roll-marks',
    'A session’s marks, oldest first, replaced and withdrawn ones included',
    FACT_KINDS.rollMarks,
  ),
  listDoseRecords: createListRoute('/dose-records', 'A session’s dose records, oldest first', FACT_KINDS.doseRecords),
  listClinicVisits: createListRoute(
    '/clinic-visits',
    'A session’s clinic visits, oldest first',
    FACT_KINDS.clinicVisits,
  ),
  listMedicationOrders: createListRoute('/medication-orders', 'The orders of a session’s children, oldest first', {
    access: ['medic'],
    schema: medicationOrderSchema,
  }),
  listBands: createListRoute('/bands', 'The bands of a session’s children, revoked ones included', {
    access: STAFF_ROLES,
    schema: bandSchema,
  }),
  listOutings: createListRoute('/outings', 'A session’s outings, earliest first', {
    access: STAFF_ROLES,
    schema: outingSchema,
  }),
  listRosterShifts: createListRoute('/roster-shifts', 'A session’s shifts, earliest first', {
    access: STAFF_ROLES,
    schema: rosterShiftSchema,
  }),
} as const satisfies RouteTable;
