import type { RouteTable } from '../common/route';

export const messagesRoutes = {} as const satisfies RouteTable;
