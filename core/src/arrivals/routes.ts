import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { createOptionalTextSchema, idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import type { RouteTable } from '../common/route';
import { registrationSchema } from '../registration/schemas';
import {
  deskSessionSchema,
  otherCollectorSchema,
  releaseRestrictionSchema,
  STAY_STAGES,
  stayDetailSchema,
  staySchema,
} from './schemas';

const registrationAction = {
  method: 'POST',
  access: STAFF_ROLES,
  input: z.object({ id: idSchema }),
  references: { id: 'registration' },
  output: registrationSchema,
} as const;

export const arrivalsRoutes = {
  listDeskSessions: {
    method: 'GET',
    path: '/desk/sessions',
    summary: 'Running and open sessions with their arrival counts. Coordinators also get the closed ones',
    access: STAFF_ROLES,
    input: z.object(pageInputFields),
    output: createPageSchema(deskSessionSchema),
  },
  listStays: {
    method: 'GET',
    path: '/desk/stays',
    summary: 'A session’s expected, present or collected children by name, with what each is missing',
    access: STAFF_ROLES,
    input: z.object({
      sessionId: idSchema,
      stage: z.enum(STAY_STAGES).optional(),
      search: createOptionalTextSchema(100).default(''),
      ...pageInputFields,
    }),
    references: { sessionId: 'session' },
    output: createPageSchema(staySchema),
  },
  getStay: {
    ...registrationAction,
    method: 'GET',
    path: '/desk/stays/:id',
    summary: 'One registration at the desk, with who may collect the child and who has',
    output: stayDetailSchema,
  },
  checkIn: {
    ...registrationAction,
    path: '/registrations/:id/check-in',
    summary: 'Check a child in, or back in. It needs complete medical details, and mails the guardians',
  },
  undoCheckIn: {
    ...registrationAction,
    path: '/registrations/:id/undo-check-in',
    summary: 'Take back a mistaken check-in',
  },
  checkOut: {
    ...registrationAction,
    path: '/registrations/:id/check-out',
    summary: 'Release a child to a guardian or a named collector. A coordinator may name anyone else, with a reason',
    input: otherCollectorSchema.partial().extend({ id: idSchema, collectorId: idSchema.optional() }),
    references: { id: 'registration', collectorId: null },
  },
  setReleaseRestriction: {
    method: 'PUT',
    path: '/children/:id/release-restriction',
    summary: 'Set or clear the "do not release to" note, which staff see at check-out and guardians never do',
    access: ['coordinator'],
    input: releaseRestrictionSchema.extend({ id: idSchema }),
    references: { id: 'child' },
    output: z.object({ note: z.string() }),
  },
} as const satisfies RouteTable;
