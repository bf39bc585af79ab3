import { syncRoutes } from '@bunkbell/core/sync/routes';
import { defineArea } from '../platform/area';

export const syncArea = defineArea({ routes: syncRoutes, handlers: {} });
