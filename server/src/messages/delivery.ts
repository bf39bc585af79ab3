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

export async function listDeliveries(context: Context, messageIds: string[]) {
  const { rows } = await sql<Delivery & { messageId: string }>`
    with reader_counts as materialized (
      select message_id, count(*) as recipient_count, count(read_at) as read_count
      from message_readers where message_id = any(${messageIds}) group by message_id
    )
    select
      messages.id as message_id,
      messages.reminded_at,
      coalesce(recipient_count, 0) as recipient_count,
      coalesce(read_count, 0) as read_count,
      (
        select count(*) from mails where reference = ${MAIL_REFERENCE_PREFIX} || messages.id and error is not null
      ) as mail_error_count
    from messages left join reader_counts on reader_counts.message_id = messages.id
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
