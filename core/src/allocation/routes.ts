import type { RouteTable } from '../common/route';

export const allocationRoutes = {} as const satisfies RouteTable;
