import { rollcallRoutes } from '@bunkbell/core/rollcall/routes';
import { defineArea } from '../platform/area';

export const rollcallArea = defineArea({ routes: rollcallRoutes, handlers: {} });
