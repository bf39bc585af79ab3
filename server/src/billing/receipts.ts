import { formatMoney } from '@bunkbell/core/billing/money';
import { formatCalendarDate } from '@bunkbell/core/common/date-format';
import { getZonedDate } from '@bunkbell/core/common/dates';
import type { FileDownload } from '../platform/area';
import type { ActorContext } from '../platform/context';
import { RuleError } from '../platform/errors';
import { createPdfDetails, createPdfFigures } from '../platform/pdf/content';
import { renderPdf } from '../platform/pdf/render-pdf';
import { METHOD_LABELS } from './method-labels';
import { loadPayment, type PaymentRecord } from './read-payments';

/** The rows that the receipt's PDF and mail share. */
export function listReceiptRows(payment: PaymentRecord): { label: string; value: string }[] {
  const isPaidByAuthor = payment.kind === 'payment' && payment.method === 'online';
  const values = {
    'Receipt number': payment.receiptNumber?.toString(),
    Date: payment.settledAt && formatCalendarDate(getZonedDate(payment.settledAt, payment.timezone)),
    Amount: formatMoney(payment.amountMinor, payment.currency),
    Child: payment.childName,
    Session: payment.sessionName,
    Method: METHOD_LABELS[payment.method],
    [isPaidByAuthor ? 'Paid by' : 'Recorded by']: payment.authorName,
    Reference: payment.providerRef,
    Note: payment.note,
    'Since refunded': payment.refundedMinor > 0 ? formatMoney(payment.refundedMinor, payment.currency) : null,
  };
  return Object.entries(values).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export async function getReceipt(context: ActorContext, { id }: { id: string }): Promise<FileDownload> {
  const payment = await loadPayment(context, id);
  const { receiptNumber, kind, amountMinor, currency } = payment;
  if (receiptNumber === null) {
    throw new RuleError('no_receipt', `This ${kind} hasn’t gone through, so it has no receipt.`);
  }
  const label = kind === 'refund' ? 'Amount refunded' : 'Amount received';
  return renderPdf(context, {
    fileName: `receipt-${receiptNumber}.pdf`,
    title: `${kind === 'refund' ? 'Refund receipt' : 'Receipt'} ${receiptNumber}`,
    content: [
      createPdfFigures([{ label, value: formatMoney(amountMinor, currency) }]),
      createPdfDetails(listReceiptRows(payment)),
    ],
  });
}
