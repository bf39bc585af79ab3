import { emptySchema, type RouteTable } from '../common/route';
import { ALL_ROLES } from './roles';
import { profileSchema } from './schemas';

export const accountsRoutes = {
  getProfile: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user and their organisation',
    access: ALL_ROLES,
    input: emptySchema,
    output: profileSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the calling token',
    access: ALL_ROLES,
    input: emptySchema,
    output: emptySchema,
    skipsChangeEvent: true,
  },
} as const satisfies RouteTable;
