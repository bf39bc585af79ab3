import { operationsRoutes } from '@bunkbell/core/operations/routes';
import { defineArea } from '../platform/area';
import { getHealth } from './health';

export const operationsArea = defineArea({ routes: operationsRoutes, handlers: { getHealth } });
