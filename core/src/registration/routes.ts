import * as z from 'zod';
import { OFFICE_ROLES } from '../accounts/roles';
import { idSchema } from '../common/fields';
import type { RouteTable } from '../common/route';
import { childRoutes } from './child-routes';
import {
  cancellationReasonSchema,
  collectorsSchema,
  consentAnswersSchema,
  emergencyContactsSchema,
  registrationTargetSchema,
} from './inputs';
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
  submitRegistration: {
    method: 'POST',
    path: '/registrations',
    summary: 'Register a child for an open session, or join its waitlist',
    access: ['parent'],
    input: registrationTargetSchema.safeExtend({
      emergencyContacts: emergencyContactsSchema,
      collectors: collectorsSchema.optional(),
      consents: consentAnswersSchema,
    }),
    references: { sessionId: 'session', childId: 'child' },
    output: registrationSchema,
  },
  getRegistration: {
    ...registrationRoute,
    method: 'GET',
    path: '/registrations/:id',
    summary: 'One registration',
    access: ['parent', ...OFFICE_ROLES],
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
    input: z.object({ id: idSchema, reason: cancellationReasonSchema }),
  },
} as const satisfies RouteTable;
