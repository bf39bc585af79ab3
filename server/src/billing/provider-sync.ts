import type { Payment } from '@bunkbell/core/billing/payments';
import { sql, type SqlBool } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { getNow, type Context } from '../platform/context';
import { callProvider, raceWithTimeout, type ProviderCall } from './provider-calls';
import { settlePayment } from './settle-payment';

/** How long a request waits for a submission. It is below the app's own timeout of 15 s. */
const SUBMISSION_WAIT_MS = 8000;
/** A result that arrives after the request has ended still counts, because only it holds the provider's reference. */
const SUBMISSION_TIMEOUT_MS = 600_000;
const REFRESH_WAIT_MS = 2000;
const STATUS_TIMEOUT_MS = 10_000;
const SAVE_RETRY_DELAYS_MS = [200, 1000, 3000, 10_000, 30_000, 60_000, 300_000, 900_000];
const POLL_BATCH_SIZE = 10;
/** Ends a sweep before the next one starts, so that a slow provider cannot occupy every job worker. */
const SWEEP_TIME_LIMIT_MS = 40_000;

/** Retries through a database outage, because a payment without its reference can only be settled by an admin. */
async function saveProviderRef(context: Context, id: string, fields: Pick<Payment, 'providerRef' | 'checkoutUrl'>) {
  const update = context.db.updateTable('payments').set(fields).where('id', '=', id);
  for (const delayMs of SAVE_RETRY_DELAYS_MS) {
    try {
      return await update.execute();
    } catch (error) {
      context.log.warn({ err: error, paymentId: id, providerRef: fields.providerRef }, 'providerRef not saved yet');
      await sleep(delayMs, undefined, { ref: false });
    }
  }
  return update.execute();
}

function logSettlementError(context: Context, paymentId: string, error: unknown): void {
  context.log.warn({ err: error, paymentId }, 'payment not settled, and left for the next poll');
}

/** Makes the one provider call of a committed pending payment or refund, and settles it with the result. */
export async function submitToProvider(context: Context, paymentId: string, call: ProviderCall): Promise<void> {
  const submission = callProvider(context, paymentId, call, SUBMISSION_TIMEOUT_MS)
    .then(async (result) => {
      if (!result) return;
      await saveProviderRef(context, paymentId, { providerRef: result.providerRef, checkoutUrl: result.checkoutUrl });
      await settlePayment(context, paymentId, result);
    })
    .catch((error: unknown) => logSettlementError(context, paymentId, error));
  await raceWithTimeout(submission, SUBMISSION_WAIT_MS);
}

async function pollPayment(context: Context, { id, providerRef }: Pick<Payment, 'id' | 'providerRef'>): Promise<void> {
  if (!providerRef) return;
  const result = await callProvider(context, id, (provider) => provider.getStatus(providerRef), STATUS_TIMEOUT_MS);
  if (result)
    await settlePayment(context, id, result).catch((error: unknown) => logSettlementError(context, id, error));
}

/** Briefly asks the provider about the pending payment, if any, whose `column` equals `id`. */
export async function refreshPendingPayment(context: Context, column: 'id' | 'registrationId', id: string) {
  const payment = await context.db
    .selectFrom('payments')
    .select(['id', 'providerRef'])
    .where(column, '=', id)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (payment) await raceWithTimeout(pollPayment(context, payment), REFRESH_WAIT_MS);
}

/** The next payments to poll: pending ones, and for 30 days those that an admin resolved as failed. */
function claimPaymentsToPoll(context: Context, sweepStartedAt: string) {
  const now = sql<string>`${sweepStartedAt}::timestamptz`;
  const dueIds = context.db
    .selectFrom('payments')
    .select('id')
    .where('providerRef', 'is not', null)
    .where(
      sql<SqlBool>`(
        status = 'pending'
        or (status = 'failed' and resolved_by_id is not null and settled_at > ${now} - interval '30 days')
      ) and (
        polled_at is null
        or polled_at < ${now} - interval '15 minutes'
        or (polled_at < ${now} and created_at > ${now} - interval '1 hour')
      )`,
    )
    .orderBy('polledAt', (order) => order.nullsFirst())
    .limit(POLL_BATCH_SIZE);
  return context.db
    .updateTable('payments')
    .set({ polledAt: now })
    .where('id', 'in', dueIds)
    .returning(['id', 'providerRef'])
    .execute();
}

export async function pollPayments(context: Context): Promise<void> {
  const startedAt = getNow(context);
  const deadline = performance.now() + SWEEP_TIME_LIMIT_MS;
  while (performance.now() < deadline) {
    const payments = await claimPaymentsToPoll(context, startedAt);
    if (payments.length === 0) return;
    await Promise.all(payments.map((payment) => pollPayment(context, payment)));
  }
}
