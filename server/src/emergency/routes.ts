import { emergencyRoutes } from '@bunkbell/core/emergency/routes';
import { defineArea } from '../platform/area';

export const emergencyArea = defineArea({ routes: emergencyRoutes, handlers: {} });
