import type { Attachment, Message } from '@bunkbell/core/messages/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { ActorContext, Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

const AUDIENCE_COLUMN = sql<Message['audience']>`json_strip_nulls(json_build_object(
  'kind', threads.audience_kind,
  'id', coalesce(threads.parent_id, threads.group_id, threads.session_id),
  'includesWaitlist', nullif(threads.includes_waitlist, false)
))`.as('audience');

const AUDIENCE_NAME_COLUMN = sql<string>`concat_ws(
  ' · ',
  (select name from users where id = threads.parent_id),
  (select name from groups where id = threads.group_id),
  (select name from sessions where id = threads.session_id)
)`.as('audienceName');

const ATTACHMENTS_COLUMN = sql<Attachment[]>`(
  select coalesce(json_agg(
    json_build_object('id', id, 'fileName', file_name, 'byteCount', byte_count, 'isPhoto', is_photo)
    order by array_position(messages.attachment_ids, id)
  ), '[]')
  from attachments where id = any(messages.attachment_ids)
)`.as('attachments');

export function selectMessages(context: Context) {
  return context.db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .innerJoin('users as author', 'author.id', 'messages.authorId')
    .select([
      'messages.id',
      'messages.orgId',
      'messages.threadId',
      'messages.authorId',
      'messages.body',
      'messages.status',
      'messages.sendAt',
      'messages.sentAt',
      'threads.subject',
      'author.name as authorName',
      AUDIENCE_COLUMN,
      AUDIENCE_NAME_COLUMN,
      ATTACHMENTS_COLUMN,
    ]);
}

/** SQL condition: the parent `userId` may read the current row of `messages`. */
export function isReadableBy(userId: string): Expression<SqlBool> {
  return sql`(messages.status = 'sent' and messages.id in (select message_id from message_readers where user_id = ${userId}))`;
}

export function findMessage(context: ActorContext, id: string): Promise<Message | undefined> {
  return selectMessages(context)
    .where('messages.id', '=', id)
    .where('messages.orgId', '=', context.actor.orgId)
    .executeTakeFirst();
}

export async function getMessage(context: ActorContext, id: string): Promise<Message> {
  const message = await findMessage(context, id);
  if (!message) throw new ForbiddenError();
  return message;
}

export async function getMessageWithThread(context: ActorContext, { id }: { id: string }) {
  const message = await getMessage(context, id);
  let query = selectMessages(context).where('messages.threadId', '=', message.threadId);
  if (context.scope === 'family') query = query.where(isReadableBy(context.actor.userId));
  return { ...message, thread: await query.orderBy('messages.sentAt').orderBy('messages.sendAt').execute() };
}
