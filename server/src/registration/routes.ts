import { registrationRoutes } from '@bunkbell/core/registration/routes';
import { isGuardianOf } from '../platform/access/resources';
import { defineArea } from '../platform/area';

export const registrationArea = defineArea({
  routes: registrationRoutes,
  handlers: {},
  resources: {
    child: { table: 'children', buildFamilyCondition: (userId) => isGuardianOf(userId, 'id') },
    registration: { table: 'registrations', buildFamilyCondition: (userId) => isGuardianOf(userId, 'childId') },
  },
});
