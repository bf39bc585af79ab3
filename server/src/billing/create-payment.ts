import type { BalanceFacts } from '@bunkbell/core/billing/balance-state';
import { formatMoney } from '@bunkbell/core/billing/money';
import { getPaymentAmountError } from '@bunkbell/core/billing/payment-rules';
import type { Payment } from '@bunkbell/core/billing/payments';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { getAppUrl, runInTransaction, type ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { loadBalanceFacts } from './balance-queries';
import { AmountError, assertHasPlace, assertNoPendingPayment } from './guards';
import { lockRegistration } from './locks';
import { submitToProvider } from './provider-sync';
import { isRepeatedPayment, loadPayment } from './read-payments';
import { insertCompletedPayment, insertPendingPayment } from './settle-payment';

/** Locks a registration that can take a payment, and returns its balance. Returns null if payment `id` already exists. */
async function beginPayment(context: ActorContext, id: string, registrationId: string): Promise<BalanceFacts | null> {
  await lockRegistration(context, registrationId);
  if (await isRepeatedPayment(context, id, 'payment')) return null;
  const balance = await loadBalanceFacts(context, registrationId);
  assertHasPlace(balance);
  assertNoPendingPayment(balance);
  return balance;
}

export async function createPayment(
  outerContext: ActorContext,
  { id = randomUUID(), registrationId, amountMinor, returnsTo }: HandlerInput<typeof billingRoutes.createPayment>,
): Promise<Payment> {
  const { orgId, userId: authorId, currency } = outerContext.actor;
  if (!outerContext.gateways.payments) {
    throw new RuleError('payments_unavailable', 'This camp doesn’t take payments in the app. Ask the camp how to pay.');
  }
  // The pending row is committed before the provider is called, so that no fault can leave a charge without a record.
  const insertedPayment = await runInTransaction(outerContext, async (context) => {
    const balance = await beginPayment(context, id, registrationId);
    if (!balance) return null;
    const amountError = getPaymentAmountError(amountMinor, balance.balanceMinor, currency);
    if (amountError) throw new AmountError(amountError);
    return insertPendingPayment(context, { id, orgId, registrationId, amountMinor, authorId });
  });

  if (insertedPayment) {
    const returnUrl = getAppUrl(outerContext, returnsTo === 'phone' ? `/payments/${id}/return` : `/payments/${id}`);
    await submitToProvider(outerContext, id, (provider) =>
      provider.createPayment(registrationId, amountMinor, { idempotencyKey: id, currency, returnUrl }),
    );
  }
  return outerContext.db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function recordManualPayment(
  outerContext: ActorContext,
  { id = randomUUID(), allowsOverpayment, note, ...fields }: HandlerInput<typeof billingRoutes.recordManualPayment>,
): Promise<Payment> {
  const { orgId, userId: authorId, currency } = outerContext.actor;
  return runInTransaction(outerContext, async (context) => {
    const balance = await beginPayment(context, id, fields.registrationId);
    if (!balance) return loadPayment(context, id);
    if (fields.amountMinor > balance.balanceMinor && !allowsOverpayment) {
      throw new AmountError(`This is more than the balance of ${formatMoney(balance.balanceMinor, currency)}`);
    }
    await insertCompletedPayment(context, { ...fields, id, orgId, authorId, note: note || null });
    return loadPayment(context, id);
  });
}
