import type { RouteTable } from '../common/route';

export const medicalRoutes = {} as const satisfies RouteTable;
