import * as z from 'zod';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { childDetailsSchema, collectorsSchema, emergencyContactsSchema } from './inputs';
import { childSchema } from './schemas';

const childRoute = { path: '/children/:id', input: z.object({ id: idSchema }), references: { id: 'child' } } as const;

export const childRoutes = {
  listChildren: {
    method: 'GET',
    path: '/children',
    summary: 'The caller’s children, eldest first, with their registrations',
    access: ['parent'],
    input: z.object(pageInputFields),
    output: createPageSchema(childSchema),
  },
  getChild: {
    ...childRoute,
    method: 'GET',
    summary: 'One of the caller’s children',
    access: ['parent'],
    output: childSchema,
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
