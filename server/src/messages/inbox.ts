import type { Page } from '@bunkbell/core/common/paging';
import type { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import type { ListedMessage } from '@bunkbell/core/messages/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { HandlerInput } from '../platform/area';
import { getNow, type ActorContext } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { publishEvent } from '../platform/realtime/publish';
import { getMessage, selectMessages } from './read-messages';

function selectInboxMessages(context: ActorContext) {
  return context.db
    .selectFrom('messageReaders')
    .innerJoin('messages', 'messages.id', 'messageReaders.messageId')
    .where('messageReaders.userId', '=', context.actor.userId)
    .where('messages.status', '=', 'sent');
}

/** SQL condition on `threads`. A thread for all parents or for the family concerns every child. */
function concernsChild(childId: string): Expression<SqlBool> {
  return sql`(threads.session_id is null or exists (
    select from list_audience_guardians(threads.session_id, threads.group_id, threads.includes_waitlist)
    where child_id = ${childId}
  ))`;
}

export function listInbox(
  context: ActorContext,
  { search, childId, ...page }: HandlerInput<typeof readingRoutes.listMessages>,
): Promise<Page<ListedMessage>> {
  const inboxThreads = selectInboxMessages(context)
    .select([
      sql<string>`(array_agg(messages.id order by messages.sent_at desc))[1]`.as('latestMessageId'),
      sql<boolean>`bool_or(read_at is null)`.as('isUnread'),
    ])
    .groupBy('messages.threadId')
    .having(sql<SqlBool>`bool_or(${matchesSearch(search, ['messages.searchText'])})`);
  let query = selectMessages(context)
    .innerJoin(inboxThreads.as('inboxThreads'), 'inboxThreads.latestMessageId', 'messages.id')
    .select('inboxThreads.isUnread');
  if (childId) query = query.where(concernsChild(childId));
  return fetchPage(query.orderBy('messages.sentAt', 'desc').orderBy('messages.id'), page);
}

export function getUnreadCount(context: ActorContext) {
  return selectInboxMessages(context)
    .select(({ fn }) => fn.count<number>('messages.threadId').distinct().as('unreadCount'))
    .where('messageReaders.readAt', 'is', null)
    .executeTakeFirstOrThrow();
}

export async function markMessageRead(context: ActorContext, { id }: { id: string }) {
  const { orgId, userId } = context.actor;
  const { threadId, sentAt } = await getMessage(context, id);
  const readAt = getNow(context);
  const unreadMessages = selectInboxMessages(context)
    .select(['messages.id', 'messageReaders.userId', sql`${readAt}::timestamptz`.as('readAt')])
    .where('messages.threadId', '=', threadId)
    .where('messages.sentAt', '<=', sentAt)
    .where('messageReaders.readAt', 'is', null)
    .orderBy('messages.id');
  const changedRows = await context.db
    .insertInto('messageRecipients')
    .columns(['messageId', 'userId', 'readAt'])
    .expression(unreadMessages)
    .onConflict((conflict) => conflict.columns(['messageId', 'userId']).doUpdateSet({ readAt }))
    .returning('messageId')
    .execute();
  if (changedRows.length > 0) {
    publishEvent(context, { orgId, userIds: [userId] }, { type: 'data.changed' });
    publishEvent(context, { orgId, roles: ['coordinator'] }, { type: 'data.changed' });
  }
  return getUnreadCount(context);
}
