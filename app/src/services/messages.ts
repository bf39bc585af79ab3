import { attachmentRoutes } from '@bunkbell/core/messages/attachment-routes';
import { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import type { Attachment } from '@bunkbell/core/messages/schemas';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useApiList, useApiQuery } from './api-hooks';
import { downloadFile, useApiImage } from './files';

const PAGE_SIZE = 25;

/** The signed-in parent's number of unread threads. */
export function useUnreadCount(): number {
  return useApiQuery(readingRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;
}

export function useMailbox(mailbox: 'inbox' | 'sent', search: string, childId?: string) {
  return useApiList(readingRoutes.listMessages, {
    mailbox,
    search: useDebouncedValue(search),
    childId,
    limit: PAGE_SIZE,
  });
}

export function useMessage(id: string | undefined) {
  return useApiQuery(readingRoutes.getMessage, id ? { id } : null);
}

export function usePhotoUri(id: string, rendition: 'thumbnail' | 'large'): string | undefined {
  return useApiImage(`${id}-${rendition}`, attachmentRoutes.downloadAttachment, { id, rendition });
}

export function downloadAttachment({ id, fileName }: Attachment): Promise<void> {
  return downloadFile(attachmentRoutes.downloadAttachment, { id }, fileName);
}
