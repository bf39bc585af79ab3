import * as z from 'zod';
import { ALL_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { sessionFieldsSchema, sessionFormSchema, sessionSchema } from './schemas';
import { SESSION_STATUSES } from './status';

export const sessionsRoutes = {
  listSessions: {
    method: 'GET',
    path: '/sessions',
    summary: 'Sessions by start date, closed ones last. Parents get the open ones and their children’s',
    access: ALL_ROLES,
    input: z.object({ status: z.enum(SESSION_STATUSES).optional(), ...pageInputFields }),
    output: createPageSchema(sessionSchema),
  },
  getSession: {
    method: 'GET',
    path: '/sessions/:id',
    summary: 'One session',
    access: ALL_ROLES,
    input: z.object({ id: idSchema }),
    references: { id: 'session' },
    output: sessionSchema,
  },
  createSession: {
    method: 'POST',
    path: '/sessions',
    summary: 'Create a session. `copyFromId` takes over another session’s fees and roll call times',
    access: ['coordinator'],
    input: sessionFormSchema.safeExtend({ id: idSchema.optional(), copyFromId: idSchema.optional() }),
    references: { copyFromId: 'session' },
    output: sessionSchema,
  },
  updateSession: {
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Change a session’s details or status',
    access: ['coordinator'],
    input: sessionFieldsSchema.partial().extend({ id: idSchema }),
    references: { id: 'session' },
    output: sessionSchema,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'Delete a draft session that has no registrations',
    access: ['coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'session' },
    output: emptySchema,
  },
} as const satisfies RouteTable;
