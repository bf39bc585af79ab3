import { formatMoney } from '@bunkbell/core/billing/money';
import { getRefundableAmount } from '@bunkbell/core/billing/payment-rules';
import type { Payment } from '@bunkbell/core/billing/payments';
import type { billingRoutes } from '@bunkbell/core/billing/routes';
import { randomUUID } from 'node:crypto';
import type { HandlerInput } from '../platform/area';
import { runInTransaction, type ActorContext } from '../platform/context';
import { loadBalanceFacts } from './balance-queries';
import { AmountError, assertNoPendingPayment } from './guards';
import { lockPayment } from './locks';
import { submitToProvider } from './provider-sync';
import { isRepeatedPayment, loadPayment } from './read-payments';
import { insertCompletedPayment, insertPendingPayment, type NewPayment } from './settle-payment';

type RefundInput = HandlerInput<typeof billingRoutes.createRefund>;

/** Inserts the refund. Returns the provider's reference of the payment if the provider has yet to be called. */
async function insertRefund(
  context: ActorContext,
  { id, paymentId, amountMinor, note, externalMethod }: RefundInput & { id: string },
): Promise<string | null> {
  const { orgId, userId: authorId, currency } = context.actor;
  const { registrationId } = await lockPayment(context, paymentId);
  if (await isRepeatedPayment(context, id, 'refund')) return null;
  assertNoPendingPayment(await loadBalanceFacts(context, registrationId));
  const payment = await loadPayment(context, paymentId);
  const refundableMinor = getRefundableAmount(payment);
  if (amountMinor > refundableMinor) {
    throw new AmountError(`The most that can be refunded is ${formatMoney(refundableMinor, currency)}`);
  }

  const refund: NewPayment = {
    id,
    orgId,
    registrationId,
    amountMinor,
    note,
    authorId,
    kind: 'refund',
    refundedPaymentId: paymentId,
  };
  if (externalMethod || !payment.canRefundThroughProvider) {
    await insertCompletedPayment(context, { ...refund, method: externalMethod ?? payment.method });
    return null;
  }
  await insertPendingPayment(context, refund);
  return payment.providerRef;
}

export async function createRefund(outerContext: ActorContext, input: RefundInput): Promise<Payment> {
  const { id = randomUUID(), amountMinor } = input;
  const providerRef = await runInTransaction(outerContext, (context) => insertRefund(context, { ...input, id }));
  if (providerRef) {
    const options = { idempotencyKey: id, currency: outerContext.actor.currency };
    await submitToProvider(outerContext, id, (provider) => provider.refund?.(providerRef, amountMinor, options));
  }
  return loadPayment(outerContext, id);
}
