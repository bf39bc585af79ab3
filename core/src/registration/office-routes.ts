import * as z from 'zod';
import { OFFICE_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { createPageSchema, pageInputFields } from '../common/paging';
import type { RouteTable } from '../common/route';
import { cancellationSchema, lateArrivalSchema } from './inputs';
import {
  registrationDetailSchema,
  registrationFilterSchema,
  registrationRowSchema,
  registrationSummarySchema,
} from './office-schemas';
import { childSchema, registrationSchema } from './schemas';

const batchRoute = {
  method: 'POST',
  access: ['coordinator'],
  input: z.object({ ids: z.array(idSchema).min(1).max(LIMITS.pageSize) }),
  references: { ids: 'registration' },
  output: z.object({ changedCount: z.number() }),
} as const;

export const officeRoutes = {
  listRegistrations: {
    method: 'GET',
    path: '/registrations',
    summary: 'A session’s registrations by child’s name. The waitlist alone comes in its own order',
    access: OFFICE_ROLES,
    input: registrationFilterSchema.extend(pageInputFields),
    references: { sessionId: 'session' },
    output: createPageSchema(registrationRowSchema),
  },
  exportRegistrations: {
    method: 'GET',
    path: '/registrations/export',
    summary: 'A session’s registrations as a CSV file',
    access: OFFICE_ROLES,
    input: registrationFilterSchema,
    references: { sessionId: 'session' },
    output: 'file',
  },
  getRegistrationSummary: {
    method: 'GET',
    path: '/registrations/summary',
    summary: 'A session’s registration counts, and the waitlisted children for whom a place is free',
    access: OFFICE_ROLES,
    input: z.object({ sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: registrationSummarySchema,
  },
  getRegistrationDetail: {
    method: 'GET',
    path: '/registrations/:id/detail',
    summary: 'A registration with its child, consents and history',
    access: OFFICE_ROLES,
    input: z.object({ id: idSchema }),
    references: { id: 'registration' },
    output: registrationDetailSchema,
  },
  acceptRegistrations: {
    ...batchRoute,
    path: '/registrations/accept',
    summary: 'Accept several registrations: all of them or none',
  },
  cancelRegistrations: {
    ...batchRoute,
    path: '/registrations/cancel',
    summary: 'Cancel several registrations: all of them or none',
    input: batchRoute.input.extend(cancellationSchema.shape),
  },
  listParentChildren: {
    method: 'GET',
    path: '/users/:id/children',
    summary: 'The names of a parent’s children, to choose one for a late registration',
    access: ['coordinator'],
    input: z.object({ id: idSchema, ...pageInputFields }),
    references: { id: 'user' },
    output: createPageSchema(
      childSchema
        .pick({ id: true, firstName: true, lastName: true, dob: true })
        .extend({ hasEmergencyContacts: z.boolean() }),
    ),
  },
  registerLateArrival: {
    method: 'POST',
    path: '/registrations/late-arrival',
    summary: 'Register and accept a child for an invited family, in an open or a running session',
    access: ['coordinator'],
    input: lateArrivalSchema,
    references: { sessionId: 'session', parentId: 'user', childId: 'child' },
    output: registrationSchema,
  },
} as const satisfies RouteTable;
