import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { defineArea } from '../platform/area';

export const messagesArea = defineArea({ routes: messagesRoutes, handlers: {} });
