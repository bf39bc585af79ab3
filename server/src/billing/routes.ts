import { billingRoutes } from '@bunkbell/core/billing/routes';
import { defineArea } from '../platform/area';
import { setSessionFees } from './fees';
import { getSiblingEligibility } from './siblings';

export const billingArea = defineArea({ routes: billingRoutes, handlers: { setSessionFees, getSiblingEligibility } });
