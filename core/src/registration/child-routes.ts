import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { childDetailsSchema, collectorsSchema, emergencyContactsSchema } from './inputs';
import { childSchema, staffChildSchema } from './schemas';

const childRoute = { path: '/children/:id', input: z.object({ id: idSchema }), references: { id: 'child' } } as const;
const visibleChildSchema = z.union([childSchema, staffChildSchema]);

export const childRoutes = {
  listChildren: {
    method: 'GET',
    path: '/me/children',
    summary: 'The caller’s children, eldest first, with their registrations',
    access: ['parent'],
    input: z.object(pageInputFields),
    output: createPageSchema(childSchema),
  },
  getChild: {
    ...childRoute,
    method: 'GET',
    path: '/me/children/:id',
    summary: 'One of the caller’s children',
    access: ['parent'],
    output: childSchema,
  },
  listVisibleChildren: {
    method: 'GET',
    path: '/children',
    summary: 'Every child whom the caller may see, by name: their own in full, and others as staff see them',
    access: ['parent', ...STAFF_ROLES],
    input: z.object(pageInputFields),
    output: createPageSchema(visibleChildSchema),
  },
  getVisibleChild: {
    ...childRoute,
    method: 'GET',
    summary: 'The caller’s own child in full, or another as staff see them',
    access: ['parent', ...STAFF_ROLES],
    output: visibleChildSchema,
  },
  updateChild: {
    ...childRoute,
    method: 'PATCH',
    summary: 'Change a child’s details, emergency contacts or collectors',
    access: ['parent'],
    input: childDetailsSchema.partial().extend({
      id: idSchema,
      emergencyContacts: emergencyContactsSchema.optional(),
      collectors: collectorsSchema.optional(),
    }),
    output: childSchema,
  },
  deleteChild: {
    ...childRoute,
    method: 'DELETE',
    summary: 'Delete a child who has no accepted registration. Money records stay, without the child’s details',
    access: ['parent'],
    output: emptySchema,
  },
  eraseChild: {
    ...childRoute,
    method: 'POST',
    path: '/children/:id/erase',
    summary: 'Delete a former camper, once all their sessions are closed',
    access: ['admin'],
    output: emptySchema,
  },
} as const satisfies RouteTable;
