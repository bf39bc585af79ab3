import { ALL_ROLES } from '@bunkbell/core/accounts/roles';
import { MESSAGES_CHANNEL } from '@bunkbell/core/messages/events';
import { messagesRoutes } from '@bunkbell/core/messages/routes';
import { sql } from 'kysely';
import { defineArea } from '../platform/area';
import { deleteExpiredAttachments, downloadAttachment, uploadAttachment } from './attachments';
import { summariseAudience } from './audience';
import { getDelivery, listRecipients } from './delivery';
import { sendScheduledMessages } from './dispatch-message';
import { getUnreadCount, markMessageRead } from './inbox';
import { listMessages } from './list-messages';
import { getMessageSettings, setMessageSettings } from './message-settings';
import { notifyRecipientsJob } from './notify-recipients';
import { getMessageWithThread, isReadableBy } from './read-messages';
import { postUpdate, sendMessage } from './send-message';
import { sendReminder } from './send-reminder';
import { withdrawMessage } from './withdraw-message';

export const messagesArea = defineArea({
  routes: messagesRoutes,
  handlers: {
    listMessages,
    getMessage: getMessageWithThread,
    markMessageRead,
    getUnreadCount,
    getMessageSettings,
    setMessageSettings,
    summariseAudience,
    sendMessage,
    postUpdate,
    withdrawMessage,
    getDelivery,
    listRecipients,
    sendReminder,
    uploadAttachment,
    downloadAttachment,
  },
  resources: {
    message: { table: 'messages', buildFamilyCondition: isReadableBy },
    attachment: {
      table: 'attachments',
      buildFamilyCondition: (userId) =>
        sql`exists (select from messages where attachments.id = any(attachment_ids) and ${isReadableBy(userId)})`,
    },
  },
  channels: { [MESSAGES_CHANNEL]: { access: ALL_ROLES } },
  jobs: [notifyRecipientsJob],
  sweeps: { sendScheduledMessages, deleteExpiredAttachments },
});
