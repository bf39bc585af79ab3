import { canSendReminder } from '@bunkbell/core/messages/rules';
import type { Delivery } from '@bunkbell/core/messages/schemas';
import { sql } from 'kysely';
import { getNow, runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { enqueueJobs } from '../platform/jobs/queue';
import { selectAudienceMembers } from './audience';
import { getDelivery } from './delivery';
import { lockMessage } from './locks';
import { notifyRecipientsJob } from './notify-recipients';

export function sendReminder(outerContext: ActorContext, { id }: { id: string }): Promise<Delivery> {
  return runInTransaction(outerContext, async (context) => {
    const message = await lockMessage(context, id);
    if (message.status !== 'sent') {
      throw new RuleError('message_not_sent', 'Parents can’t see this message, so they can’t be reminded of it.');
    }
    if (canSendReminder(message.remindedAt, context.clock.now())) {
      // A family that has left the audience keeps the message, but is not reminded of it.
      const memberIds = selectAudienceMembers(context, message).select('users.id');
      await sql`
        insert into message_recipients (message_id, user_id, needs_notification)
        select message_id, user_id, true from message_readers
        where message_id = ${id} and read_at is null and user_id in ${memberIds}
        on conflict (message_id, user_id) do update set needs_notification = true`.execute(context.db);
      await context.db
        .updateTable('messages')
        .set({ remindedAt: getNow(context) })
        .where('id', '=', id)
        .execute();
      await enqueueJobs(context, notifyRecipientsJob, [{ messageId: id, isReminder: true }]);
    }
    return getDelivery(context, { id });
  });
}
