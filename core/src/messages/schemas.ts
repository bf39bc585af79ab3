import * as z from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema, timeSchema } from '../common/fields';
import { LIMITS } from '../common/limits';

export const AUDIENCE_KINDS = ['session', 'group', 'family', 'all'] as const;
export type AudienceKind = (typeof AUDIENCE_KINDS)[number];

export const audienceSchema = z
  .object({
    kind: z.enum(AUDIENCE_KINDS),
    /** The session, the group, or one parent of the family. */
    id: idSchema.nullish(),
    /** Applies to a session. The string form is for query strings. */
    includesWaitlist: z.union([z.boolean(), z.stringbool()]).optional(),
  })
  .refine(({ kind, id }) => kind === 'all' || Boolean(id), { path: ['id'], error: 'Choose who the message is for' });
export type Audience = z.output<typeof audienceSchema>;

/** The fields that a first message and an update share. */
export const messageContentSchema = z.object({
  id: idSchema.optional(),
  body: createTextSchema(LIMITS.messageCharacters, 'Write the message'),
  attachmentIds: z.array(idSchema).max(LIMITS.attachmentsPerMessage).optional(),
  /** In the organisation's time zone. Without it, the message is sent at once. */
  schedule: z.object({ date: dateSchema, time: timeSchema }).optional(),
});
export type MessageContent = z.output<typeof messageContentSchema>;

export const newMessageSchema = messageContentSchema.extend({
  audience: audienceSchema,
  subject: createTextSchema(200, 'Give the message a subject').overwrite((subject) => subject.replace(/\s+/g, ' ')),
});
export type NewMessage = z.output<typeof newMessageSchema>;

export const attachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  byteCount: z.number(),
  isPhoto: z.boolean(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const messageSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  /** The id of the thread's first message. */
  threadId: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  audience: z.object({
    kind: z.enum(AUDIENCE_KINDS),
    id: z.string().optional(),
    includesWaitlist: z.boolean().optional(),
  }),
  /** The name of the session, group or parent. Empty for all parents. */
  audienceName: z.string(),
  subject: z.string(),
  body: z.string(),
  attachments: z.array(attachmentSchema),
  status: z.enum(['scheduled', 'sent', 'cancelled', 'withdrawn']),
  sendAt: instantSchema,
  sentAt: instantSchema.nullable(),
});
export type Message = z.output<typeof messageSchema>;

export const deliverySchema = z.object({
  recipientCount: z.number(),
  readCount: z.number(),
  /** Mails that were refused, or are being retried. */
  mailErrorCount: z.number(),
  remindedAt: instantSchema.nullable(),
});
export type Delivery = z.output<typeof deliverySchema>;

export const listedMessageSchema = messageSchema.extend({
  /** In the inbox: whether any message of the thread is unread. */
  isUnread: z.boolean().optional(),
  /** In the sent mailbox. */
  delivery: deliverySchema.optional(),
});
export type ListedMessage = z.output<typeof listedMessageSchema>;

export const audienceSummarySchema = z.object({
  audienceName: z.string(),
  familyCount: z.number(),
  parentCount: z.number(),
  /** Filled for a family only. */
  parentNames: z.array(z.string()),
});
export type AudienceSummary = z.output<typeof audienceSummarySchema>;

export const RECIPIENT_FILTERS = ['unread', 'read', 'mailError'] as const;
export type RecipientFilter = (typeof RECIPIENT_FILTERS)[number];

export const recipientSchema = z.object({
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  hasAcceptedInvite: z.boolean(),
  receivesMessageMail: z.boolean(),
  readAt: instantSchema.nullable(),
  mailStatus: z.enum(['queued', 'sent', 'failed']).nullable(),
  mailError: z.string().nullable(),
});
export type Recipient = z.output<typeof recipientSchema>;
