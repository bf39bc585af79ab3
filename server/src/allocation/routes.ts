import { allocationRoutes } from '@bunkbell/core/allocation/routes';
import { defineArea } from '../platform/area';

export const allocationArea = defineArea({
  routes: allocationRoutes,
  handlers: {},
  resources: { group: { table: 'groups' }, room: { table: 'rooms' } },
});
