import type { LineItem } from '@bunkbell/core/billing/line-items';
import { formatMoney } from '@bunkbell/core/billing/money';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import { addCalendarDays } from '@bunkbell/core/common/dates';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { recordAudit } from '../platform/audit';
import { getNow, getToday, runInTransaction, type ActorContext } from '../platform/context';
import { notifyGuardians } from '../platform/recipients';
import { loadBalanceSummary, selectLineItems } from './balance-queries';
import { AmountError, assertHasPlace } from './guards';
import { lockRegistration } from './locks';

/** An extra is due with the other charges, but never sooner than this many days after it is added. */
const MIN_DAYS_UNTIL_DUE = 14;

export function createAdjustment(
  outerContext: ActorContext,
  { id = randomUUID(), registrationId, kind, amountMinor, reason }: HandlerInput<typeof billingRoutes.createAdjustment>,
): Promise<LineItem> {
  return runInTransaction(outerContext, async (context) => {
    const { orgId, userId: authorId, currency } = context.actor;
    const { childId } = await lockRegistration(context, registrationId);
    const lineQuery = selectLineItems(context)
      .where('lineItems.id', '=', id)
      .where('lineItems.registrationId', '=', registrationId);
    const existingLine = await lineQuery.executeTakeFirst();
    if (existingLine) return existingLine;

    const balance = await loadBalanceSummary(context, registrationId);
    assertHasPlace(balance);
    if (kind === 'discount' && amountMinor > balance.chargedMinor) {
      throw new AmountError(
        `A discount can’t be more than the charges of ${formatMoney(balance.chargedMinor, currency)}`,
      );
    }
    const dueDate = sql<string>`greatest(
      (select max(due_date) from line_items where registration_id = ${registrationId}),
      ${addCalendarDays(getToday(context), MIN_DAYS_UNTIL_DUE)}::date
    )`;
    const line =
      kind === 'extra' ? { label: 'Extra', amountMinor, dueDate } : { label: 'Discount', amountMinor: -amountMinor };
    await context.db
      .insertInto('lineItems')
      .values({ ...line, id, orgId, registrationId, kind, reason, authorId, createdAt: getNow(context) })
      .execute();
    await recordAudit(context, {
      action: 'registration.balanceAdjusted',
      subjectId: registrationId,
      details: { kind, amountMinor },
    });
    if (childId) await notifyGuardians(context, [{ childId }]);
    return lineQuery.executeTakeFirstOrThrow();
  });
}
