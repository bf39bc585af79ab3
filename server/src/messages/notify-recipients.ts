import { formatByteCount } from '@bunkbell/core/common/limits';
import { isUpdate } from '@bunkbell/core/messages/rules';
import type { Message } from '@bunkbell/core/messages/schemas';
import { sql } from 'kysely';
import { runInTransaction, type Context } from '../platform/context';
import type { Job } from '../platform/jobs/queue';
import { queueMails } from '../platform/mail/queue-mail';
import type { MailContent } from '../platform/mail/render-mail';
import { queuePush } from '../platform/push';
import { selectMessages } from './read-messages';

// Each queued mail holds its own copy of the text, so the batch size bounds memory use.
const BATCH_SIZE = 250;

export const MAIL_REFERENCE_PREFIX = 'message:';

interface NotificationPayload {
  messageId: string;
  isReminder: boolean;
}

export function getMailReference(messageId: string): string {
  return MAIL_REFERENCE_PREFIX + messageId;
}

function getThreadPath(message: Message): string {
  return `/messages/${message.id}`;
}

function getSubjectLine(message: Message, isReminder: boolean): string {
  if (isReminder) return `Reminder: ${message.subject}`;
  return isUpdate(message) ? `Update: ${message.subject}` : message.subject;
}

function composeMail(message: Message, subject: string): MailContent {
  const { body, authorName, attachments } = message;
  return {
    subject,
    paragraphs: [body, `Sent by ${authorName}`],
    rows: attachments.map(({ fileName, byteCount }) => ({ label: fileName, value: formatByteCount(byteCount) })),
    action: {
      label: attachments.length > 0 ? 'Open the message and its files' : 'Open the message',
      screenPath: getThreadPath(message),
    },
    footnote: 'This is a copy of a message in Bunkbell. You can turn these copies off there, under Account.',
  };
}

async function claimRecipients(context: Context, messageId: string) {
  const { rows } = await sql<{ userId: string; receivesMessageMail: boolean }>`
    update message_recipients set needs_notification = false
    where message_id = ${messageId} and user_id = any(array(
      select user_id from message_recipients where message_id = ${messageId} and needs_notification limit ${BATCH_SIZE}
    ))
    returning user_id, (select receives_message_mail from users where id = user_id)`.execute(context.db);
  return rows;
}

/** A reminder replaces the earlier mail, so that each recipient has one delivery result and at most one queued mail. */
async function replaceMails(context: Context, message: Message, subject: string, userIds: string[]): Promise<void> {
  const reference = getMailReference(message.id);
  const content = composeMail(message, subject);
  await sql`delete from mails where reference = ${reference} and user_id = any(${userIds})`.execute(context.db);
  const mails = userIds.map((userId) => ({ userId, reference, content }));
  await queueMails(context, mails, 'bulk');
}

/** Resolves to the number of recipients notified. */
async function notifyNextBatch(context: Context, { messageId, isReminder }: NotificationPayload): Promise<number> {
  // The lock makes a concurrent withdrawal wait, and then delete this batch's mails.
  const message = await selectMessages(context)
    .innerJoin('organisations', 'organisations.id', 'messages.orgId')
    .select('organisations.name as organisationName')
    .where('messages.id', '=', messageId)
    .forNoKeyUpdate('messages')
    .executeTakeFirst();
  if (message?.status !== 'sent') return 0;

  const recipients = await claimRecipients(context, messageId);
  const mailUserIds = recipients.filter((recipient) => recipient.receivesMessageMail).map(({ userId }) => userId);
  const subject = getSubjectLine(message, isReminder);
  await replaceMails(context, message, subject, mailUserIds);
  await queuePush(context, {
    userIds: recipients.map(({ userId }) => userId),
    title: message.organisationName,
    // A subject written for one family is likely to name the child, and a push shows on the lock screen.
    body: message.audience.kind === 'family' ? 'There is a message for your family.' : subject,
    data: { screenPath: getThreadPath(message), messageId },
  });
  return recipients.length;
}

export const notifyRecipientsJob: Job<NotificationPayload> = {
  name: 'notifyMessageRecipients',
  async run(outerContext, payload) {
    let notifiedCount: number;
    do {
      notifiedCount = await runInTransaction(outerContext, (context) => notifyNextBatch(context, payload));
    } while (notifiedCount === BATCH_SIZE);
  },
};
