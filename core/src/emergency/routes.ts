import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import type { RouteTable } from '../common/route';
import { overrideReasonSchema } from './actions';
import { emergencyFormSchema, emergencySchema } from './emergency';
import { boardSummarySchema, emergencyReportSchema } from './report';

const readOneEmergency = {
  method: 'GET',
  access: STAFF_ROLES,
  input: z.object({ id: idSchema }),
  references: { id: 'emergency' },
} as const;

export const emergencyRoutes = {
  startEmergency: {
    method: 'POST',
    path: '/emergencies',
    summary: 'Start an emergency and alert all staff. A start of the same kind as the active one joins it',
    access: ['coordinator'],
    input: emergencyFormSchema.extend({ id: idSchema.optional(), sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: boardSummarySchema,
    skipsChangeEvent: true,
  },
  endEmergency: {
    method: 'POST',
    path: '/emergencies/:id/end',
    summary: 'End an emergency. It needs `overrideReason` while any child is unaccounted',
    access: ['coordinator'],
    input: z.object({ id: idSchema, overrideReason: overrideReasonSchema.nullish() }),
    references: { id: 'emergency' },
    output: boardSummarySchema,
    skipsChangeEvent: true,
  },
  listEmergencies: {
    method: 'GET',
    path: '/emergencies',
    summary: 'Emergencies and filed roll calls, newest first',
    access: STAFF_ROLES,
    input: z.object({ sessionId: idSchema.optional(), ...pageInputFields }),
    references: { sessionId: 'session' },
    output: createPageSchema(emergencySchema.extend({ sessionName: z.string() })),
  },
  getEmergency: {
    ...readOneEmergency,
    path: '/emergencies/:id',
    summary: 'The board’s counts. The id of a joined roll call gives the emergency that it joined',
    output: boardSummarySchema,
  },
  getEmergencyReport: {
    ...readOneEmergency,
    path: '/emergencies/:id/report',
    summary: 'An emergency’s timeline, and when each child was marked safe',
    output: emergencyReportSchema,
  },
  getEmergencyReportPdf: {
    ...readOneEmergency,
    path: '/emergencies/:id/report.pdf',
    summary: 'The report as a PDF',
    output: 'file',
  },
  getMusterSheet: {
    method: 'GET',
    path: '/sessions/:id/muster-sheet.pdf',
    summary: 'A paper checklist of the session’s children, by group or by room',
    access: STAFF_ROLES,
    input: z.object({ id: idSchema, arrangeBy: z.enum(['group', 'room']).default('group') }),
    references: { id: 'session' },
    output: 'file',
  },
} as const satisfies RouteTable;
