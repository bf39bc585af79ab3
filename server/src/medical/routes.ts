import { medicalRoutes } from '@bunkbell/core/medical/routes';
import { defineArea } from '../platform/area';

export const medicalArea = defineArea({ routes: medicalRoutes, handlers: {} });
