import type { Balance } from '@bunkbell/core/billing/balances';
import { isCharge, type LineItem } from '@bunkbell/core/billing/line-items';
import type { Payment } from '@bunkbell/core/billing/payments';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { CardList, joinDetails, Section } from '../common';
import { AmountRow } from './AmountRow';

function ChargeRow({ line, showsDueDate }: { line: LineItem; showsDueDate: boolean }) {
  const t = useStrings('billing');
  const { formatDate, formatInstantDate } = useFormatters();

  function getSubtitle(): string | null {
    if (line.authorName) {
      return joinDetails(line.reason && line.label, formatInstantDate(line.createdAt, 'short'), line.authorName);
    }
    if (!showsDueDate) return null;
    if (line.purpose === 'deposit') return t('lines.depositDue');
    return line.kind === 'fee' && line.dueDate ? t('dueBy', { date: formatDate(line.dueDate, 'dayMonth') }) : null;
  }

  return <AmountRow title={line.reason ?? line.label} subtitle={getSubtitle()} amountMinor={line.amountMinor} />;
}

function PaymentRow({ line }: { line: LineItem }) {
  const t = useStrings('billing');
  const { formatInstantDate } = useFormatters();
  const { paymentId, receiptNumber } = line;
  const kindIcon = line.kind === 'refund' ? 'arrow-undo' : 'receipt';
  return (
    <AmountRow
      icon={line.purpose === 'transfer' ? 'swap-horizontal' : kindIcon}
      tone={line.kind === 'refund' ? 'warning' : 'good'}
      title={line.label}
      subtitle={joinDetails(
        formatInstantDate(line.createdAt, 'short'),
        receiptNumber !== null && t('lines.receipt', { number: receiptNumber }),
      )}
      amountMinor={line.amountMinor}
      onPress={paymentId ? () => openScreen('Payment', { paymentId }) : undefined}
    />
  );
}

function PendingPaymentRow({ payment }: { payment: Payment }) {
  const t = useStrings('billing');
  const { formatInstant } = useFormatters();
  return (
    <AmountRow
      icon="time"
      tone="info"
      title={t('state.processing')}
      subtitle={joinDetails(t(`kind.${payment.kind}`), formatInstant(payment.createdAt))}
      amountMinor={payment.amountMinor}
      onPress={() => openScreen('Payment', { paymentId: payment.id })}
    />
  );
}

export function BalanceLines({ balance: { lineItems, pendingPayment, balanceMinor, status } }: { balance: Balance }) {
  const t = useStrings('billing');
  const chargeLines = lineItems.filter(isCharge);
  const paymentLines = lineItems.filter((line) => !isCharge(line));
  return (
    <>
      {chargeLines.length > 0 && (
        <Section title={t('lines.charges')}>
          <CardList>
            {chargeLines.map((line) => (
              <ChargeRow key={line.id} line={line} showsDueDate={balanceMinor > 0 && status !== 'cancelled'} />
            ))}
          </CardList>
        </Section>
      )}
      {(paymentLines.length > 0 || pendingPayment) && (
        <Section title={t('lines.payments')}>
          <CardList>
            {paymentLines.map((line) => (
              <PaymentRow key={line.id} line={line} />
            ))}
            {pendingPayment && <PendingPaymentRow payment={pendingPayment} />}
          </CardList>
        </Section>
      )}
    </>
  );
}
