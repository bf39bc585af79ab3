import type { ServerEvent } from '@bunkbell/core/common/events';
import type { Context } from '../context';
import type { Recipients } from './event-bus';

/** Sends `event` after the current transaction commits. During a burst, events that differ only in array fields merge. */
export function publishEvent(context: Context, recipients: Recipients, event: ServerEvent): void {
  context.runAfterCommit(() => context.eventBus.publish({ recipients, event: { ...event } }));
}

/** Makes the open sockets of `userIds` authenticate again. Call it when their roles or sign-ins change. */
export function publishAccountChange(context: Context, orgId: string, userIds: string[]): void {
  publishEvent(context, { orgId, userIds }, { type: 'account.changed' });
}
