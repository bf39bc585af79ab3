import { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import { useApiQuery } from './api-hooks';

/** The signed-in parent's number of unread threads. */
export function useUnreadCount(): number {
  return useApiQuery(readingRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;
}
