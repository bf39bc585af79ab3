import type { RouteTable } from '../common/route';

export const arrivalsRoutes = {} as const satisfies RouteTable;
