import * as z from 'zod';
import { emptySchema, type RouteTable } from '../common/route';
import { organisationFieldsSchema } from './inputs';
import { ownAccountRoutes } from './own-account-routes';
import { peopleRoutes } from './people-routes';
import { OFFICE_ROLES } from './roles';
import { organisationSchema, setupSchema } from './schemas';

export const accountsRoutes = {
  ...ownAccountRoutes,
  ...peopleRoutes,
  updateOrganisation: {
    method: 'PATCH',
    path: '/organisation',
    summary: 'Change the organisation’s settings. The currency is fixed from the first charge',
    access: ['admin'],
    input: organisationFieldsSchema.partial(),
    output: organisationSchema,
  },
  getRegionOptions: {
    method: 'GET',
    path: '/organisation/region-options',
    summary: 'The time zones and currencies that the server supports',
    access: ['admin'],
    input: emptySchema,
    output: z.object({
      timezones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  },
  getSetup: {
    method: 'GET',
    path: '/organisation/setup',
    summary: 'The organisation’s progress towards its first open session',
    access: OFFICE_ROLES,
    input: emptySchema,
    output: setupSchema,
  },
} as const satisfies RouteTable;
