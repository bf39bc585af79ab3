import { getZonedDate } from '@bunkbell/core/common/dates';
import type { MedicationOrder, OrderFields } from '@bunkbell/core/medical/orders';
import type { medicalRoutes } from '@bunkbell/core/medical/routes';
import { isEqual } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { getNow, getToday, runInTransaction, type ActorContext } from '../platform/context';
import { ForbiddenError, RuleError } from '../platform/errors';
import { notifyGuardians } from '../platform/recipients';
import { auditRecordChanges } from './audit-changes';
import { selectOrders } from './read-doses';
import { confirmMedication } from './medication-requests';

type NewOrder = OrderFields & Pick<MedicationOrder, 'id' | 'lineId' | 'childId' | 'skipsPastDoses' | 'carriedTimes'>;

function lockOrder(context: ActorContext, id: string): Promise<MedicationOrder> {
  return selectOrders(context)
    .where('id', '=', id)
    .where('orgId', '=', context.actor.orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ForbiddenError());
}

function buildOrderInsert(context: ActorContext, order: NewOrder) {
  const { orgId, userId } = context.actor;
  return context.db
    .insertInto('medicationOrders')
    .values({ ...order, times: order.prn ? [] : order.times, orgId, byUserId: userId, createdAt: getNow(context) });
}

function createOrderEndedError(): RuleError {
  return new RuleError('order_ended', 'This order has already been changed or stopped. Check the child’s record.');
}

export function createOrder(outerContext: ActorContext, input: HandlerInput<typeof medicalRoutes.createOrder>) {
  const { id = randomUUID(), requestId, sessionId, ...fields } = input;
  return runInTransaction(outerContext, async (context) => {
    const insertedOrder = await buildOrderInsert(context, { ...fields, id, lineId: id, carriedTimes: null })
      .onConflict((conflict) => conflict.doNothing())
      .returning(['id', 'childId'])
      .executeTakeFirst();
    if (insertedOrder) {
      await confirmMedication(context, { childId: fields.childId, lineId: id, requestId, sessionId });
      await auditRecordChanges(context, [insertedOrder.childId]);
    }
    return lockOrder(context, id);
  });
}

/** The times that `order` has today, where they differ from those of its replacement. */
function getCarriedTimes(context: ActorContext, order: MedicationOrder, replacement: OrderFields): string[] | null {
  const today = getToday(context);
  if (replacement.prn || order.startDate > today || order.endDate < today) return null;
  const isChangedToday = getZonedDate(order.createdAt, context.actor.timezone) === today;
  const todayTimes = (isChangedToday && order.carriedTimes) || order.times;
  return isEqual(todayTimes, replacement.times) ? null : todayTimes;
}

export function changeOrder(outerContext: ActorContext, input: HandlerInput<typeof medicalRoutes.changeOrder>) {
  const { id, replacementId = randomUUID(), timesStartToday, requestId, sessionId, ...fields } = input;
  // One instant ends the order and starts its replacement, so that no dose falls between them.
  const now = outerContext.clock.now();
  return runInTransaction({ ...outerContext, clock: { now: () => now } }, async (context) => {
    const order = await lockOrder(context, id);
    const { lineId, childId } = order;
    if (order.endedAt) {
      // A repeated request finds its own replacement.
      return selectOrders(context)
        .where('id', '=', replacementId)
        .where('lineId', '=', lineId)
        .executeTakeFirstOrThrow(() => createOrderEndedError());
    }
    const carriedTimes = timesStartToday ? null : getCarriedTimes(context, order, fields);
    const replacement = { ...fields, id: replacementId, lineId, childId, carriedTimes, skipsPastDoses: true };
    await context.db
      .updateTable('medicationOrders')
      .set({ endedAt: getNow(context) })
      .where('id', '=', id)
      .execute();
    await buildOrderInsert(context, replacement).execute();
    await confirmMedication(context, { childId, lineId, requestId, sessionId });
    await auditRecordChanges(context, [replacement.childId]);
    return lockOrder(context, replacementId);
  });
}

export function stopOrder(outerContext: ActorContext, { id, reason }: HandlerInput<typeof medicalRoutes.stopOrder>) {
  return runInTransaction(outerContext, async (context) => {
    const order = await lockOrder(context, id);
    if (order.stopReason) return order;
    if (order.endedAt) throw createOrderEndedError();
    await context.db
      .updateTable('medicationOrders')
      .set({ endedAt: getNow(context), stopReason: reason, stoppedByUserId: context.actor.userId })
      .where('id', '=', id)
      .execute();
    await notifyGuardians(context, [{ childId: order.childId }]);
    await auditRecordChanges(context, [order.childId]);
    return lockOrder(context, id);
  });
}
