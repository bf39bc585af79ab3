import type { Payment } from '@bunkbell/core/billing/payments';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { Notice } from '../common';

/** Explains a payment or refund that is pending or has failed. Renders nothing for any other. */
export function PaymentNotice({ payment }: { payment: Payment | null }) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  if (!payment) return null;
  const { kind, status, checkoutUrl } = payment;
  const amount = formatMoney(payment.amountMinor);

  if (status === 'failed') {
    return <Notice tone="danger" text={t(`pay.failed.${kind}`, { amount, reason: payment.reason ?? '' })} />;
  }
  if (status !== 'pending') return null;
  return <Notice icon="time" text={t(checkoutUrl ? 'pay.unfinished' : `pay.pending.${kind}`, { amount })} />;
}
