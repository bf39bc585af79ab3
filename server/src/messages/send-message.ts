import { foldSearchText } from '@bunkbell/core/common/search';
import type { Message, MessageContent, NewMessage } from '@bunkbell/core/messages/schemas';
import type { sendingRoutes } from '@bunkbell/core/messages/sending-routes';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { BadInputError, RuleError } from '../platform/errors';
import { toInstant } from '../platform/zoned-time';
import { retainAttachments } from './attachments';
import { resolveAudience } from './audience';
import { dispatchMessage } from './dispatch-message';
import { lockMessage } from './locks';
import { findMessage, getMessage } from './read-messages';

function getSendTime(context: ActorContext, schedule: MessageContent['schedule']): string {
  const now = getNow(context);
  const sendAt = schedule ? toInstant(schedule.date, schedule.time, context.actor.timezone) : now;
  if (sendAt < now) throw new BadInputError('That time has passed. Choose a later one.', 'schedule.time');
  return sendAt;
}

async function addMessage(
  context: ActorContext,
  thread: { id: string; subject: string },
  { id = randomUUID(), body, attachmentIds = [], schedule }: MessageContent,
): Promise<Message> {
  const existingMessage = await findMessage(context, id);
  if (existingMessage) return existingMessage;

  const { orgId, userId, name: authorName } = context.actor;
  const fileNames = await retainAttachments(context, attachmentIds);
  const insertedRow = await context.db
    .insertInto('messages')
    .values({
      id,
      orgId,
      threadId: thread.id,
      authorId: userId,
      body,
      attachmentIds,
      searchText: foldSearchText([thread.subject, body, authorName, ...fileNames].join(' ')),
      sendAt: getSendTime(context, schedule),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    await recordAudit(context, { action: schedule ? 'message.scheduled' : 'message.sent', subjectId: id });
    if (!schedule) await dispatchMessage(context, id);
  }
  return getMessage(context, id);
}

export function sendMessage(
  outerContext: ActorContext,
  { id = randomUUID(), audience, subject, ...content }: NewMessage,
): Promise<Message> {
  return runInTransaction(outerContext, async (context) => {
    const { columns } = await resolveAudience(context, audience);
    await context.db
      .insertInto('threads')
      .values({ ...columns, id, subject })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return addMessage(context, { id, subject }, { ...content, id });
  });
}

export function postUpdate(
  outerContext: ActorContext,
  { messageId, ...content }: HandlerInput<typeof sendingRoutes.postUpdate>,
): Promise<Message> {
  return runInTransaction(outerContext, async (context) => {
    const { threadId, subject, audience } = await getMessage(context, messageId);
    // Refuses an update to a deleted group, which would reach nobody.
    await resolveAudience(context, audience);
    const firstMessage = await lockMessage(context, threadId);
    if (firstMessage.status !== 'sent') {
      throw new RuleError('message_not_sent', 'Parents can’t see this message, so it can’t take an update.');
    }
    return addMessage(context, { id: threadId, subject }, content);
  });
}
