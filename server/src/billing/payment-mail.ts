import { formatMoney } from '@bunkbell/core/billing/money';
import type { Context } from '../platform/context';
import type { MailContent } from '../platform/mail/render-mail';
import { notifyGuardians } from '../platform/recipients';
import { readPayment, type PaymentRecord } from './read-payments';
import { listReceiptRows } from './receipts';

/** A payer sees an earlier decline on screen, so only a later one is mailed. */
const LATE_FAILURE_MS = 60_000;

function composeReceiptMail(payment: PaymentRecord): MailContent {
  const amount = formatMoney(payment.amountMinor, payment.currency);
  const isRefund = payment.kind === 'refund';
  return {
    subject: `Receipt ${payment.receiptNumber}: ${amount} ${isRefund ? 'refunded' : 'received'}`,
    paragraphs: [isRefund ? `We have refunded ${amount} to you.` : `Thank you. We have received ${amount}.`],
    rows: listReceiptRows(payment),
    action: { label: 'Open the receipt', screenPath: `/payments/${payment.id}` },
  };
}

function composeFailureMail(context: Context, payment: PaymentRecord): MailContent | undefined {
  const ageMs = context.clock.now().getTime() - Date.parse(payment.createdAt);
  if (payment.kind === 'refund' || ageMs < LATE_FAILURE_MS) return undefined;
  return {
    subject: `A payment of ${formatMoney(payment.amountMinor, payment.currency)} didn’t go through`,
    paragraphs: [payment.reason ?? '', `The balance for ${payment.sessionName} is unchanged, and you can pay again.`],
    action: { label: 'See the balance', screenPath: `/balance/${payment.registrationId}` },
  };
}

export async function notifyFamilyOfOutcome(context: Context, paymentId: string): Promise<void> {
  const payment = await readPayment(context, paymentId);
  if (!payment.childId) return;
  const content = payment.status === 'failed' ? composeFailureMail(context, payment) : composeReceiptMail(payment);
  await notifyGuardians(context, [{ childId: payment.childId, content }]);
}
