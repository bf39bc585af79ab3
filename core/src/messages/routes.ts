import type { RouteTable } from '../common/route';
import { attachmentRoutes } from './attachment-routes';
import { readingRoutes } from './reading-routes';
import { sendingRoutes } from './sending-routes';

export const messagesRoutes = { ...readingRoutes, ...sendingRoutes, ...attachmentRoutes } as const satisfies RouteTable;
