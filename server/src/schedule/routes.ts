import { scheduleRoutes } from '@bunkbell/core/schedule/routes';
import { defineArea } from '../platform/area';

export const scheduleArea = defineArea({ routes: scheduleRoutes, handlers: {} });
