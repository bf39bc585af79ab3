import type { RouteTable } from '../common/route';
import { feeRoutes } from './fee-routes';

export const billingRoutes = { ...feeRoutes } as const satisfies RouteTable;
