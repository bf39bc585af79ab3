import type { RouteTable } from '../common/route';

export const importsRoutes = {} as const satisfies RouteTable;
