import { t } from 'i18next';
import { useUnreadCount } from '../../services/messages';
import type { AppArea } from '../area';

export type MessagesParamList = {
  Messages: undefined;
  Thread: { messageId: string };
  MessagePhotos: { messageId: string; attachmentId: string };
  SentMessages: undefined;
  SentMessage: { messageId: string };
  /** `threadId` posts an update, `copyFromId` starts from an earlier message, and `parentId` addresses a family. */
  Compose: { threadId?: string; copyFromId?: string; parentId?: string } | undefined;
};

export const messagesArea: AppArea<MessagesParamList> = {
  runtime: { roles: ['parent'], load: () => import('../../components/messages/MessagesRuntime') },
  screens: {
    Messages: {
      path: 'messages',
      access: ['parent'],
      load: () => import('../../screens/messages/MessagesScreen'),
      menu: {
        getLabel: () => t('messages:title'),
        icon: 'mail',
        order: 3,
        tab: 'family',
        useBadgeCount: useUnreadCount,
      },
    },
    Thread: {
      path: 'messages/:messageId',
      access: ['parent'],
      load: () => import('../../screens/messages/ThreadScreen'),
    },
    MessagePhotos: {
      path: 'messages/:messageId/photos/:attachmentId',
      access: ['parent', 'coordinator'],
      load: () => import('../../screens/messages/MessagePhotosScreen'),
    },
    SentMessages: {
      path: 'sent-messages',
      access: ['coordinator'],
      load: () => import('../../screens/messages/SentMessagesScreen'),
      menu: {
        getLabel: () => t('messages:title'),
        icon: 'mail',
        order: 45,
        sidebar: 'link',
        manage: { section: 'enrolment', tone: 'info', getDescription: () => t('messages:menuDescription') },
      },
    },
    SentMessage: {
      path: 'sent-messages/:messageId',
      access: ['coordinator'],
      load: () => import('../../screens/messages/SentMessageScreen'),
    },
    Compose: {
      path: 'compose',
      access: ['coordinator'],
      load: () => import('../../screens/messages/ComposeScreen'),
    },
  },
};
