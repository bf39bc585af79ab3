import * as z from 'zod';
import { createOptionalTextSchema, idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import { emptySchema, type RouteTable } from '../common/route';
import { listedMessageSchema, messageSchema } from './schemas';

const unreadCountSchema = z.object({ unreadCount: z.number() });
const messageSettingsSchema = z.object({ receivesMessageMail: z.boolean() });

export const readingRoutes = {
  listMessages: {
    method: 'GET',
    path: '/messages',
    summary:
      'Newest first. A parent’s inbox has the latest message of each thread; a coordinator’s sent mailbox has all',
    access: ['parent', 'coordinator'],
    input: z.object({
      /** Chooses for a user who is both a parent and a coordinator. */
      mailbox: z.enum(['inbox', 'sent']).optional(),
      search: createOptionalTextSchema(200).default(''),
      childId: idSchema.optional(),
      ...pageInputFields,
    }),
    references: { childId: 'child' },
    output: createPageSchema(listedMessageSchema),
  },
  getMessage: {
    method: 'GET',
    path: '/messages/:id',
    summary: 'One message, with its thread oldest first',
    access: ['parent', 'coordinator'],
    input: z.object({ id: idSchema }),
    references: { id: 'message' },
    output: messageSchema.extend({ thread: z.array(messageSchema) }),
  },
  markMessageRead: {
    method: 'POST',
    path: '/messages/:id/read',
    summary: 'Mark a message, and the earlier ones of its thread, as read',
    access: ['parent'],
    input: z.object({ id: idSchema }),
    references: { id: 'message' },
    output: unreadCountSchema,
    skipsChangeEvent: true,
  },
  getUnreadCount: {
    method: 'GET',
    path: '/me/unread-messages',
    summary: 'The number of threads with an unread message',
    access: ['parent'],
    input: emptySchema,
    output: unreadCountSchema,
  },
  getMessageSettings: {
    method: 'GET',
    path: '/me/message-settings',
    summary: 'Whether the caller gets an e-mail copy of each message',
    access: ['parent'],
    input: emptySchema,
    output: messageSettingsSchema,
  },
  setMessageSettings: {
    method: 'PUT',
    path: '/me/message-settings',
    summary: 'Turn the caller’s e-mail copies on or off',
    access: ['parent'],
    input: messageSettingsSchema,
    output: messageSettingsSchema,
  },
} as const satisfies RouteTable;
