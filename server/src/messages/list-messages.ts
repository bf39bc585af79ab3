import type { Page } from '@bunkbell/core/common/paging';
import type { readingRoutes } from '@bunkbell/core/messages/reading-routes';
import type { ListedMessage } from '@bunkbell/core/messages/schemas';
import type { HandlerInput } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { fetchPage, matchesSearch } from '../platform/database/queries';
import { listDeliveries } from './delivery';
import { listInbox } from './inbox';
import { selectMessages } from './read-messages';

type ListInput = HandlerInput<typeof readingRoutes.listMessages>;

async function listSentMessages(context: ActorContext, { search, ...page }: ListInput): Promise<Page<ListedMessage>> {
  const query = selectMessages(context)
    .where('messages.orgId', '=', context.actor.orgId)
    .where(matchesSearch(search, ['messages.searchText']))
    .orderBy('messages.sendAt', 'desc')
    .orderBy('messages.id');
  const { items, nextCursor } = await fetchPage(query, page);
  const messageIds = items.map(({ id }) => id);
  const deliveries = await listDeliveries(context, messageIds);
  const deliveriesById = new Map(deliveries.map((delivery) => [delivery.messageId, delivery]));
  return { items: items.map((message) => ({ ...message, delivery: deliveriesById.get(message.id) })), nextCursor };
}

export function listMessages(context: ActorContext, input: ListInput): Promise<Page<ListedMessage>> {
  const isInbox = context.scope === 'family' || input.mailbox === 'inbox';
  return isInbox ? listInbox(context, input) : listSentMessages(context, input);
}
