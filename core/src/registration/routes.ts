import * as z from 'zod';
import { TEAM_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { childRoutes } from './child-routes';
import { cancellationSchema, consentsInputSchema, submissionSchema } from './inputs';
import { officeRoutes } from './office-routes';
import { photoRoutes } from './photo-routes';
import { registrationSchema } from './schemas';

const registrationRoute = {
  input: z.object({ id: idSchema }),
  references: { id: 'registration' },
  output: registrationSchema,
} as const;

export const registrationRoutes = {
  ...childRoutes,
  ...photoRoutes,
  ...officeRoutes,
  submitRegistration: {
    method: 'POST',
    path: '/registrations',
    summary: 'Register a child for an open session, or join its waitlist',
    access: ['parent'],
    input: submissionSchema,
    // The handler checks the session as it locks it, which saves a round trip in a rush.
    references: { sessionId: null, childId: 'child', extraIds: null },
    output: registrationSchema,
  },
  getRegistration: {
    ...registrationRoute,
    method: 'GET',
    path: '/registrations/:id',
    summary: 'One registration. Staff get those that hold a place in an open or a running session',
    access: ['parent', ...TEAM_ROLES],
  },
  acceptRegistration: {
    ...registrationRoute,
    method: 'POST',
    path: '/registrations/:id/accept',
    summary: 'Accept a submitted registration, or give a free place to the first on the waitlist',
    access: ['coordinator'],
  },
  cancelRegistration: {
    ...registrationRoute,
    method: 'POST',
    path: '/registrations/:id/cancel',
    summary: 'Cancel a registration before the child arrives',
    access: ['parent', 'coordinator'],
    input: cancellationSchema.extend({ id: idSchema }),
  },
  setConsents: {
    ...registrationRoute,
    method: 'PUT',
    path: '/registrations/:id/consents',
    summary: 'Give or change the consents of a registration',
    access: ['parent'],
    input: consentsInputSchema.extend({ id: idSchema }),
  },
} as const satisfies RouteTable;
