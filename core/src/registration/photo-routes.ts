import * as z from 'zod';
import { STAFF_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import { LIMITS } from '../common/limits';
import { emptySchema, type RouteTable } from '../common/route';

const childPhotoRoute = {
  path: '/children/:id/photo',
  input: z.object({ id: idSchema }),
  references: { id: 'child' },
} as const;

export const photoRoutes = {
  getChildPhoto: {
    ...childPhotoRoute,
    method: 'GET',
    summary: 'A child’s photo, as a JPEG',
    access: ['parent', ...STAFF_ROLES],
    output: 'file',
  },
  setChildPhoto: {
    ...childPhotoRoute,
    method: 'PUT',
    summary: 'Replace a child’s photo. It is resized and stripped of metadata',
    access: ['parent'],
    upload: { maxBytes: LIMITS.photoBytes },
    output: z.object({ photoId: z.string() }),
  },
  deleteChildPhoto: {
    ...childPhotoRoute,
    method: 'DELETE',
    summary: 'Remove a child’s photo',
    access: ['parent'],
    output: emptySchema,
  },
} as const satisfies RouteTable;
