import type { RouteTable } from '../common/route';

export const emergencyRoutes = {} as const satisfies RouteTable;
