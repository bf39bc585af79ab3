import type { RollMark } from '@bunkbell/core/rollcall/schemas';
import { countBy, sortBy } from 'es-toolkit';
import { runInTransaction, type ActorContext } from '../platform/context';
import { listUserIdsWithRoles, notifyStaff } from '../platform/recipients';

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
      await notifyStaff(context, userIds, {
        title: childCount === 1 ? 'A child is marked absent' : `${childCount} children are marked absent`,
        body: `${context.actor.name} is taking the roll call. Open it to see who is missing.`,
        actionLabel: 'Open the roll call',
        screenPath: `/roll-calls/${rollCallId}`,
      });
    }
  });
}
