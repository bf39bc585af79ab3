import type { Balance, FamilyBalance } from '@bunkbell/core/billing/balances';
import type { PaymentDetail } from '@bunkbell/core/billing/payments';
import { sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { isFamilyRegistration } from '../platform/access/resources';
import { getToday, type ActorContext } from '../platform/context';
import { loadBalanceSummary, selectBalanceSummaries, selectLineItems } from './balance-queries';
import { refreshPendingPayment } from './provider-sync';
import { loadPayment } from './read-payments';

async function loadBalance(context: ActorContext, registrationId: string): Promise<Balance> {
  const summary = await loadBalanceSummary(context, registrationId);
  const lineItems = await selectLineItems(context).where('lineItems.registrationId', '=', registrationId).execute();
  const latestPayment = await context.db
    .selectFrom('payments')
    .selectAll()
    .where('registrationId', '=', registrationId)
    .orderBy(sql`status = 'pending'`, 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    ...summary,
    lineItems,
    pendingPayment: latestPayment?.status === 'pending' ? latestPayment : null,
    failedPayment: latestPayment?.status === 'failed' ? latestPayment : null,
  };
}

export async function getBalance(context: ActorContext, { id }: { id: string }): Promise<Balance> {
  await refreshPendingPayment(context, 'registrationId', id);
  // One snapshot, so that the totals, the lines and the pending payment agree while a payment settles.
  return context.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => loadBalance({ ...context, db }, id));
}

export async function getFamilyBalance(context: ActorContext): Promise<FamilyBalance> {
  const items = await selectBalanceSummaries(context, getToday(context))
    .where(isFamilyRegistration(context.actor.userId, 'registrations.id'))
    .where(sql<SqlBool>`(child_id is not null or balance_minor <> 0)`)
    .where(
      sql<SqlBool>`(status <> 'cancelled' or exists (select from line_items where registration_id = registrations.id))`,
    )
    .orderBy('totals.dueDate')
    .orderBy(sql`status = 'cancelled'`)
    .orderBy('registrations.createdAt', 'desc')
    .execute();
  return {
    items,
    owedMinor: sumBy(items, (item) => Math.max(0, item.balanceMinor)),
    overdueMinor: sumBy(items, (item) => item.overdueMinor),
    dueDate: items[0]?.dueDate ?? null,
  };
}

export async function getPayment(context: ActorContext, { id }: { id: string }): Promise<PaymentDetail> {
  await refreshPendingPayment(context, 'id', id);
  const payment = await loadPayment(context, id);
  return context.scope === 'family' ? { ...payment, resolutionNote: null } : payment;
}
