import { OFFICE_ROLES } from '@bunkbell/core/accounts/roles';
import type { Payment } from '@bunkbell/core/billing/payments';
import { sql, type Insertable, type Selectable } from 'kysely';
import type { ProviderStatus } from '../gateways/payment-provider';
import { recordAudit } from '../platform/audit';
import { getNow, runInTransaction, type Context } from '../platform/context';
import type { Payments } from '../platform/database/tables';
import { enqueueJobs } from '../platform/jobs/queue';
import { publishEvent } from '../platform/realtime/publish';
import { lockPayment } from './locks';
import { notifyPaymentOutcomeJob, type PaymentOutcome } from './payment-mail';

type PaymentRow = Selectable<Payments>;

export const COMPLETED_STATUSES = { payment: 'captured', refund: 'refunded' } as const;

/** Locks the organisation's counter until the commit, so it should be the transaction's last statement. */
async function assignReceiptNumber(context: Context, { id, orgId }: PaymentRow): Promise<void> {
  await sql`
    with counter as (
      insert into receipt_counters (org_id) values (${orgId})
      on conflict (org_id) do update set last_number = receipt_counters.last_number + 1
      returning last_number
    )
    update payments set receipt_number = last_number from counter where id = ${id}`.execute(context.db);
}

async function completePayment(context: Context, payment: PaymentRow): Promise<void> {
  const { id, orgId, registrationId, kind, amountMinor, authorId, refundedPaymentId } = payment;
  const now = getNow(context);
  const line = kind === 'payment' ? { label: 'Payment', amountMinor: -amountMinor } : { label: 'Refund', amountMinor };
  await context.db
    .insertInto('lineItems')
    .values({ ...line, orgId, registrationId, kind, authorId, reason: payment.note, paymentId: id, createdAt: now })
    .execute();
  await context.db
    .updateTable('payments')
    .set({ status: COMPLETED_STATUSES[kind], settledAt: now, reason: null, checkoutUrl: null })
    .where('id', '=', id)
    .execute();
  if (!refundedPaymentId) return;
  await sql`
    update payments set status = 'refunded' where id = ${refundedPaymentId} and amount_minor <= (
      select sum(amount_minor) from payments where refunded_payment_id = ${refundedPaymentId} and status = 'refunded'
    )`.execute(context.db);
}

async function failPayment(context: Context, { id, kind }: PaymentRow, reason?: string): Promise<void> {
  await context.db
    .updateTable('payments')
    .set({
      status: 'failed',
      reason: reason || `The ${kind} was declined.`,
      settledAt: getNow(context),
      checkoutUrl: null,
    })
    .where('id', '=', id)
    .execute();
}

async function announceOutcome(context: Context, payment: PaymentRow, outcome: PaymentOutcome): Promise<void> {
  const { id, orgId, kind, amountMinor, method } = payment;
  await recordAudit(
    { ...context, actor: { orgId, userId: payment.authorId } },
    { action: `${kind}.${outcome}`, subjectId: id, details: { amountMinor, method } },
  );
  await enqueueJobs(context, notifyPaymentOutcomeJob, [{ paymentId: id, outcome }]);
  publishEvent(context, { orgId, roles: OFFICE_ROLES }, { type: 'data.changed' });
}

/**
 * The only function that takes a payment or refund out of `pending`. It re-reads the row under a lock, so concurrent
 * and repeated calls post one line. Money that moved is posted even if the payment had been resolved as failed.
 */
export async function settlePayment(outerContext: Context, id: string, { status, reason }: ProviderStatus) {
  if (status === 'pending') return;
  await runInTransaction(outerContext, async (context) => {
    const payment = await lockPayment(context, id);
    if (status === 'failed') {
      if (payment.status !== 'pending') return;
      await failPayment(context, payment, reason);
      return announceOutcome(context, payment, 'failed');
    }
    const isAlreadyPosted = payment.status === 'captured' || payment.status === 'refunded';
    // For a refund, `captured` describes the original payment, and says that nothing has been returned yet.
    if (isAlreadyPosted || (payment.kind === 'refund' && status === 'captured')) return;
    await completePayment(context, payment);
    await announceOutcome(context, payment, 'completed');
    await assignReceiptNumber(context, payment);

    if (payment.kind === 'payment' && status === 'refunded') {
      const { orgId, registrationId, amountMinor } = payment;
      await insertCompletedPayment(context, {
        orgId,
        registrationId,
        amountMinor,
        kind: 'refund',
        refundedPaymentId: id,
      });
    }
  });
}

export type NewPayment = Omit<Insertable<Payments>, 'status' | 'createdAt'>;

export function insertPendingPayment(context: Context, fields: NewPayment): Promise<Payment> {
  return context.db
    .insertInto('payments')
    .values({ ...fields, status: 'pending', createdAt: getNow(context) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Records money that has already moved, in the caller's transaction. */
export async function insertCompletedPayment(context: Context, fields: NewPayment): Promise<void> {
  const { id, kind } = await insertPendingPayment(context, fields);
  await settlePayment(context, id, { status: COMPLETED_STATUSES[kind] });
}
