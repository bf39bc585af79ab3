import * as z from 'zod';
import { TEAM_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { createPageSchema } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { groupFieldsSchema, groupSchema } from './schemas';

export const groupRoutes = {
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'All of a session’s groups, by name',
    access: TEAM_ROLES,
    input: z.object({ sessionId: idSchema }),
    references: { sessionId: 'session' },
    output: createPageSchema(groupSchema),
  },
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    access: ['coordinator'],
    input: groupFieldsSchema.extend({ id: idSchema.optional(), sessionId: idSchema }),
    references: { sessionId: 'session', leaderId: 'user' },
    output: groupSchema,
  },
  updateGroup: {
    method: 'PATCH',
    path: '/groups/:id',
    summary: 'Change a group’s name, leader or colour',
    access: ['coordinator'],
    input: groupFieldsSchema.partial().extend({ id: idSchema }),
    references: { id: 'group', leaderId: 'user' },
    output: groupSchema,
  },
  deleteGroup: {
    method: 'DELETE',
    path: '/groups/:id',
    summary: 'Delete a group. Its children become unallocated, and its roll calls and outings are kept',
    access: ['coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'group' },
    output: emptySchema,
  },
} as const satisfies RouteTable;
