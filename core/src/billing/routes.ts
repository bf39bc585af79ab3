import type { RouteTable } from '../common/route';

export const billingRoutes = {} as const satisfies RouteTable;
