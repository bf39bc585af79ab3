import { billingRoutes } from '@bunkbell/core/billing/routes';
import { defineArea } from '../platform/area';

export const billingArea = defineArea({ routes: billingRoutes, handlers: {} });
