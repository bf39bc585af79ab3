import type { Message } from '@bunkbell/core/messages/schemas';
import { sql } from 'kysely';
import { recordAudit } from '../platform/audit';
import { runInTransaction, type ActorContext, type Context } from '../platform/context';
import { cancelQueuedMails } from '../platform/mail/queue-mail';
import { publishEvent } from '../platform/realtime/publish';
import { lockMessage } from './locks';
import { getMailReference } from './notify-recipients';
import { getMessage } from './read-messages';

async function listReaderIds(context: Context, messageId: string): Promise<string[]> {
  const readers = await context.db
    .selectFrom('messageReaders')
    .select('userId')
    .where('messageId', '=', messageId)
    .execute();
  return readers.flatMap(({ userId }) => userId ?? []);
}

export function withdrawMessage(outerContext: ActorContext, { id }: { id: string }): Promise<Message> {
  return runInTransaction(outerContext, async (context) => {
    await lockMessage(context, id);
    const userIds = await listReaderIds(context, id);
    const { rows: changedMessages } = await sql<Pick<Message, 'id' | 'status'>>`
      update messages set status = (case status when 'sent' then 'withdrawn' else 'cancelled' end)::message_status
      where (id = ${id} or thread_id = ${id}) and status in ('sent', 'scheduled')
      returning id, status`.execute(context.db);

    for (const message of changedMessages) {
      await cancelQueuedMails(context, { reference: getMailReference(message.id) });
      await recordAudit(context, { action: `message.${message.status}`, subjectId: message.id });
    }
    publishEvent(context, { orgId: context.actor.orgId, userIds }, { type: 'data.changed' });
    return getMessage(context, id);
  });
}
