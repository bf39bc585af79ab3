import { importsRoutes } from '@bunkbell/core/imports/routes';
import { defineArea } from '../platform/area';

export const importsArea = defineArea({ routes: importsRoutes, handlers: {} });
