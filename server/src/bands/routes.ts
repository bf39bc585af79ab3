import { bandsRoutes } from '@bunkbell/core/bands/routes';
import { defineArea } from '../platform/area';

export const bandsArea = defineArea({ routes: bandsRoutes, handlers: {} });
