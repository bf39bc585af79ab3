import type { RouteTable } from '../common/route';

export const registrationRoutes = {} as const satisfies RouteTable;
