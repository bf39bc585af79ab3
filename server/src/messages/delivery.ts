import type { Page } from '@bunkbell/core/common/paging';
import type { Delivery, Recipient } from '@bunkbell/core/messages/schemas';
import type { sendingRoutes } from '@bunkbell/core/messages/sending-routes';
import { sql, type SqlBool } from 'kysely';
import type { HandlerInput } from '../platform/area';
import type { Context } from '../platform/context';
import { fetchPage } from '../platform/database/queries';
import { ForbiddenError } from '../platform/errors';
import { getMailReference, MAIL_REFERENCE_PREFIX } from './notify-recipients';

const RECIPIENT_CONDITIONS = {
  unread: sql<SqlBool>`read_at is null`,
  read: sql<SqlBool>`read_at is not null`,
  mailError: sql<SqlBool>`mails.error is not null`,
};

/** Counts the same parents as the view `message_readers`, but resolves each audience once, not once per message. */
export async function listDeliveries(context: Context, messageIds: string[]) {
  const { rows } = await sql<Delivery & { messageId: string }>`
    with audiences as materialized (
      select
        array_agg(messages.id) as message_ids,
        array(select user_id from list_audience_guardians(session_id, group_id, includes_waitlist)) as guardian_ids
      from messages join threads on threads.id = messages.thread_id
      where messages.id = any(${messageIds}) and messages.status = 'sent' and threads.session_id is not null
      group by session_id, group_id, includes_waitlist
    )
    select
      messages.id as message_id,
      messages.reminded_at,
      recipients.read_count,
      recipients.stored_count + (
        select count(*) from (
          select unnest(guardian_ids) except select user_id from message_recipients where message_id = messages.id
        ) as later_guardians
        where guardian_ids is not null
      ) as recipient_count,
      (
        select count(*) from mails where reference = ${MAIL_REFERENCE_PREFIX} || messages.id and error is not null
      ) as mail_error_count
    from messages
    left join audiences on messages.id = any(audiences.message_ids)
    cross join lateral (
      select count(*) as stored_count, count(read_at) as read_count from message_recipients where message_id = messages.id
    ) as recipients
    where messages.id = any(${messageIds})`.execute(context.db);
  return rows;
}

export async function getDelivery(context: Context, { id }: { id: string }): Promise<Delivery> {
  const [delivery] = await listDeliveries(context, [id]);
  if (!delivery) throw new ForbiddenError();
  return delivery;
}

export function listRecipients(
  context: Context,
  { id, filter, ...page }: HandlerInput<typeof sendingRoutes.listRecipients>,
): Promise<Page<Recipient>> {
  let query = context.db
    .selectFrom('messageReaders')
    .innerJoin('users', 'users.id', 'messageReaders.userId')
    .leftJoin('mails', (join) =>
      join.onRef('mails.userId', '=', 'users.id').on('mails.reference', '=', getMailReference(id)),
    )
    .select([
      'users.id as userId',
      'users.name',
      'users.email',
      'users.phone',
      'users.receivesMessageMail',
      'messageReaders.readAt',
      'mails.status as mailStatus',
      'mails.error as mailError',
      sql<boolean>`users.account_status <> 'invited'`.as('hasAcceptedInvite'),
    ])
    .where('messageReaders.messageId', '=', id);
  if (filter) query = query.where(RECIPIENT_CONDITIONS[filter]);
  return fetchPage(query.orderBy('users.searchName').orderBy('users.id'), page);
}
