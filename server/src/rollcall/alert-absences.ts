import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { countBy, sortBy } from 'es-toolkit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { queueMails } from '../platform/mail/queue-mail';
import { queuePush } from '../platform/push';
import { listUserIdsWithRoles } from '../platform/recipients';

async function queueAbsenceAlert(context: ActorContext, userIds: string[], rollCallId: string, childCount: number) {
  const title = childCount === 1 ? 'A child is marked absent' : `${childCount} children are marked absent`;
  const body = `${context.actor.name} is taking the roll call. Open it to see who is missing.`;
  const screenPath = `/roll-calls/${rollCallId}`;
  const content = { subject: title, paragraphs: [body], action: { label: 'Open the roll call', screenPath } };
  const mails = userIds.map((userId) => ({ userId, content }));
  await queuePush(context, { userIds, title, body, data: { screenPath } });
  await queueMails(context, mails);
}

/** Tells the other coordinators of absent marks, once per child and roll call however often a mark is uploaded. */
export function alertAbsences(outerContext: ActorContext, marks: RollMark[]): Promise<void> {
  return runInTransaction(outerContext, async (context) => {
    const newAlerts = await context.db
      .insertInto('absenceAlerts')
      .values(sortBy(marks, ['childId', 'rollCallId']).map(({ childId, rollCallId }) => ({ childId, rollCallId })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('rollCallId')
      .execute();
    const coordinatorIds = await listUserIdsWithRoles(context, context.actor.orgId, ['coordinator']);
    const userIds = coordinatorIds.filter((userId) => userId !== context.actor.userId);
    for (const [rollCallId, childCount] of Object.entries(countBy(newAlerts, (alert) => alert.rollCallId))) {
      await queueAbsenceAlert(context, userIds, rollCallId, childCount);
    }
  });
}
