import { MESSAGES_CHANNEL } from '@bunkbell/core/messages/events';
import { sql } from 'kysely';
import { getNow, runInTransaction, type Context } from '../platform/context';
import { enqueueJobs } from '../platform/jobs/queue';
import { publishEvent } from '../platform/realtime/publish';
import { selectAudienceMembers } from './audience';
import { notifyRecipientsJob } from './notify-recipients';

/** Sends a stored message to its audience as it is now. It does nothing unless the message is still scheduled. */
export function dispatchMessage(outerContext: Context, messageId: string): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const thread = await context.db
      .updateTable('messages')
      .from('threads')
      .set({ status: 'sent', sentAt: getNow(context) })
      .whereRef('threads.id', '=', 'messages.threadId')
      .where('messages.id', '=', messageId)
      .where('messages.status', '=', 'scheduled')
      .returningAll('threads')
      .executeTakeFirst();
    if (!thread) return;

    const members = await selectAudienceMembers(context, thread).select('users.id').execute();
    const userIds = members.map(({ id }) => id);
    // Covers the whole thread, so that a parent who is new to the audience can read what an update refers to.
    await sql`
      insert into message_recipients (message_id, user_id, needs_notification)
      select messages.id, user_id, messages.id = ${messageId}
      from messages, unnest(${userIds}::uuid[]) as user_id
      where messages.thread_id = ${thread.id} and messages.status = 'sent'
      order by messages.id, user_id
      on conflict do nothing`.execute(context.db);
    await enqueueJobs(context, notifyRecipientsJob, [{ messageId, isReminder: false }]);
    publishEvent(
      context,
      { orgId: thread.orgId, userIds, channel: MESSAGES_CHANNEL },
      { type: 'message.new', messageId },
    );
  });
}

export async function sendScheduledMessages(context: Context): Promise<void> {
  const dueMessages = await context.db
    .selectFrom('messages')
    .select(['id', 'orgId'])
    .where('status', '=', 'scheduled')
    .where('sendAt', '<=', getNow(context))
    .orderBy('sendAt')
    .execute();
  for (const { id, orgId } of dueMessages) {
    await dispatchMessage(context, id);
    publishEvent(context, { orgId, roles: ['coordinator'] }, { type: 'data.changed' });
  }
}
