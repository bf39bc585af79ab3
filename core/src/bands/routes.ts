import type { RouteTable } from '../common/route';

export const bandsRoutes = {} as const satisfies RouteTable;
