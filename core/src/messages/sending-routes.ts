import * as z from 'zod';
import { idSchema } from '../common/fields';
import { createPageSchema, pageInputFields } from '../common/paging';
import type { RouteTable } from '../common/route';
import {
  audienceSchema,
  audienceSummarySchema,
  deliverySchema,
  messageContentSchema,
  messageSchema,
  newMessageSchema,
  RECIPIENT_FILTERS,
  recipientSchema,
} from './schemas';

const sentMessageRoute = {
  access: ['coordinator'],
  input: z.object({ id: idSchema }),
  references: { id: 'message' },
} as const;

export const sendingRoutes = {
  summariseAudience: {
    method: 'GET',
    path: '/message-audience',
    summary: 'How many families and parents a message to this audience would reach now',
    access: ['coordinator'],
    input: audienceSchema,
    output: audienceSummarySchema,
  },
  sendMessage: {
    method: 'POST',
    path: '/messages',
    summary: 'Start a thread, now or at a set time',
    access: ['coordinator'],
    input: newMessageSchema,
    references: { attachmentIds: null },
    output: messageSchema,
  },
  postUpdate: {
    method: 'POST',
    path: '/messages/:messageId/updates',
    summary: 'Add an update to a message’s thread, now or at a set time',
    access: ['coordinator'],
    input: messageContentSchema.extend({ messageId: idSchema }),
    references: { messageId: 'message', attachmentIds: null },
    output: messageSchema,
  },
  withdrawMessage: {
    ...sentMessageRoute,
    method: 'POST',
    path: '/messages/:id/withdraw',
    summary: 'Cancel a scheduled message, or withdraw a sent one. A thread’s first message takes its updates with it',
    output: messageSchema,
  },
  getDelivery: {
    ...sentMessageRoute,
    method: 'GET',
    path: '/messages/:id/delivery',
    summary: 'How many parents have read a message, and how many of its mails have failed',
    output: deliverySchema,
  },
  listRecipients: {
    ...sentMessageRoute,
    method: 'GET',
    path: '/messages/:id/recipients',
    summary: 'A message’s recipients by name, each with their read time and mail result',
    input: z.object({ id: idSchema, filter: z.enum(RECIPIENT_FILTERS).optional(), ...pageInputFields }),
    output: createPageSchema(recipientSchema),
  },
  sendReminder: {
    ...sentMessageRoute,
    method: 'POST',
    path: '/messages/:id/remind',
    summary: 'Notify again the parents who haven’t read a message. A repeat within an hour does nothing',
    output: deliverySchema,
  },
} as const satisfies RouteTable;
