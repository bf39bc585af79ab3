import type { Context } from '../platform/context';
import { ForbiddenError } from '../platform/errors';

/** Serialises updates, reminders and withdrawals. Resolves to the message's state and its thread's audience. */
export function lockMessage(context: Context, id: string) {
  return context.db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .selectAll('threads')
    .select(['messages.status', 'messages.remindedAt'])
    .where('messages.id', '=', id)
    .forNoKeyUpdate('messages')
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}
