import type { RouteTable } from '../common/route';

export const scheduleRoutes = {} as const satisfies RouteTable;
