import { listDoseAlerts } from '@bunkbell/core/medical/dose-checks';
import { buildDoses, getDoseState, isScheduledDose, listGivenRecords } from '@bunkbell/core/medical/doses';
import { addCalendarDays } from '@bunkbell/core/common/dates';
import { getOccurredAt } from '@bunkbell/core/medical/facts';
import type { ScheduledOrder } from '@bunkbell/core/medical/orders';
import { groupBy, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { getNow, getToday, type ActorContext, type Context } from '../platform/context';
import { matchAny } from '../platform/database/queries';
import { toInstant } from '../platform/zoned-time';
import { createDoseScheduler, type DateRange } from './due-instants';
import { selectDoseRecords, selectUserName } from './read-facts';

interface ScheduleScope extends DateRange {
  sessionId: string;
  timezone: string;
  /** Defaults to every child who holds a place. */
  childIds?: string[];
}

export function selectOrders({ db }: Context) {
  return db
    .selectFrom('medicationOrders')
    .selectAll('medicationOrders')
    .select([
      selectUserName('byUserId').as('byUserName'),
      selectUserName<string | null>('stoppedByUserId').as('stoppedByUserName'),
    ]);
}

/** The orders of the children who hold a place in the session, oldest first. */
export function selectSessionOrders(context: Context, sessionId: string) {
  return selectOrders(context)
    .innerJoin('registrations', 'registrations.childId', 'medicationOrders.childId')
    .select('registrations.id as registrationId')
    .where('registrations.sessionId', '=', sessionId)
    .where(sql<boolean>`holds_place(registrations.status)`)
    .orderBy('medicationOrders.createdAt')
    .orderBy('medicationOrders.endedAt')
    .orderBy('medicationOrders.id');
}

/** The orders that overlap the scope's dates, oldest first. */
export async function loadScheduledOrders(context: Context, scope: ScheduleScope): Promise<ScheduledOrder[]> {
  let query = selectSessionOrders(context, scope.sessionId).where('medicationOrders.endDate', '>=', scope.startDate);
  if (scope.childIds) query = query.where('medicationOrders.childId', '=', matchAny(scope.childIds));
  const orders = await query.execute();

  const statusChanges = await context.db
    .selectFrom('statusChanges')
    .select(['registrationId', 'status', 'at'])
    .where('childId', '=', matchAny(orders.map(({ childId }) => childId)))
    .orderBy('id')
    .execute();
  const histories = groupBy(statusChanges, ({ registrationId }) => registrationId);
  const listDueInstants = createDoseScheduler(scope, scope.timezone);
  return orders.map((order) => ({
    ...order,
    dueInstants: listDueInstants(order, histories[order.registrationId] ?? []),
  }));
}

/** The doses that fall due on the scope's dates, earliest first. */
export async function loadScheduledDoses(context: Context, scope: ScheduleScope) {
  const orders = await loadScheduledOrders(context, scope);
  const records = await selectDoseRecords(context)
    .where('orderId', '=', matchAny(orders.map(({ id }) => id)))
    .where('dueAt', '>=', toInstant(scope.startDate, '00:00', scope.timezone))
    .where('dueAt', '<', toInstant(addCalendarDays(scope.endDate, 1), '00:00', scope.timezone))
    .execute();
  return sortBy(buildDoses(orders, records).filter(isScheduledDose), ['dueAt', 'key']);
}

export async function listDoses(context: ActorContext, input: { sessionId: string; date?: string }) {
  const { sessionId, date = getToday(context) } = input;
  const { timezone } = context.actor;
  const now = getNow(context);
  const doses = await loadScheduledDoses(context, { sessionId, timezone, startDate: date, endDate: date });
  const alertKinds = new Map(listDoseAlerts(doses).map(({ dose, kind }) => [dose.key, kind]));
  const items = doses.map((dose) => ({
    orderId: dose.order.id,
    childId: dose.order.childId,
    dueAt: dose.dueAt,
    state: getDoseState(dose, now),
    givenAt: listGivenRecords(dose).map(getOccurredAt).at(-1) ?? null,
    alert: alertKinds.get(dose.key) ?? null,
    records: dose.records,
  }));
  return { items, nextCursor: null };
}
