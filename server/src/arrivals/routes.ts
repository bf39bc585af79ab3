import { arrivalsRoutes } from '@bunkbell/core/arrivals/routes';
import { defineArea } from '../platform/area';

export const arrivalsArea = defineArea({ routes: arrivalsRoutes, handlers: {} });
