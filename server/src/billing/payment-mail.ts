import { formatMoney } from '@bunkbell/core/billing/money';
import { runInTransaction, type Context } from '../platform/context';
import type { Job } from '../platform/jobs/queue';
import { queueMails } from '../platform/mail/queue-mail';
import type { MailContent } from '../platform/mail/render-mail';
import { publishEvent } from '../platform/realtime/publish';
import { notifyGuardians } from '../platform/recipients';
import { loadPayment, type PaymentRecord } from './read-payments';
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

function composeFailureMail(payment: PaymentRecord): MailContent | undefined {
  const { kind, status, createdAt, settledAt } = payment;
  const pendingMs = Date.parse(settledAt ?? createdAt) - Date.parse(createdAt);
  if (kind === 'refund' || status !== 'failed' || pendingMs < LATE_FAILURE_MS) return undefined;
  return {
    subject: `A payment of ${formatMoney(payment.amountMinor, payment.currency)} didn’t go through`,
    paragraphs: [payment.reason ?? '', `The balance for ${payment.sessionName} is unchanged, and you can pay again.`],
    action: { label: 'See the balance', screenPath: `/balance/${payment.registrationId}` },
  };
}

async function notifyFamily(context: Context, payment: PaymentRecord, content: MailContent | undefined): Promise<void> {
  const { orgId, childId, formerParentId: userId } = payment;
  if (childId) return notifyGuardians(context, [{ childId, content }]);
  if (!userId) return;
  publishEvent(context, { orgId, userIds: [userId] }, { type: 'data.changed' });
  if (content) await queueMails(context, [{ userId, content }]);
}

export type PaymentOutcome = 'completed' | 'failed';

/** A job, because the receipt number is assigned only as the settling transaction ends. */
export const notifyPaymentOutcomeJob: Job<{ paymentId: string; outcome: PaymentOutcome }> = {
  name: 'notifyPaymentOutcome',
  async run(outerContext, { paymentId, outcome }) {
    const payment = await loadPayment(outerContext, paymentId);
    const content = outcome === 'failed' ? composeFailureMail(payment) : composeReceiptMail(payment);
    await runInTransaction(outerContext, (context) => notifyFamily(context, payment, content));
  },
};
