import type { RouteTable } from '../common/route';

export const syncRoutes = {} as const satisfies RouteTable;
