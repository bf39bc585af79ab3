import type { RouteTable } from '../common/route';

export const rollcallRoutes = {} as const satisfies RouteTable;
