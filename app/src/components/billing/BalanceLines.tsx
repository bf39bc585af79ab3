import type { Balance } from '@bunkbell/core/billing/balances';
import { isCharge, type LineItem } from '@bunkbell/core/billing/line-items';
import type { Payment } from '@bunkbell/core/billing/payments';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen } from '../../navigation/navigate';
import { CardList, joinDetails, ListRow, Section, Text } from '../common';
import { Amount } from './Amount';

function ChargeRow({ line }: { line: LineItem }) {
  const t = useStrings('billing');
  const { formatDate, formatInstantDate } = useFormatters();

  function getSubtitle(): string | null {
    if (line.authorName) {
      return joinDetails(line.reason && line.label, formatInstantDate(line.createdAt, 'short'), line.authorName);
    }
    if (line.purpose === 'deposit') return t('lines.depositDue');
    return line.kind === 'fee' && line.dueDate ? t('dueBy', { date: formatDate(line.dueDate, 'dayMonth') }) : null;
  }

  return (
    <ListRow
      title={line.reason ?? line.label}
      subtitle={getSubtitle()}
      trailing={<Amount amountMinor={line.amountMinor} />}
    />
  );
}

function PaymentRow({ line }: { line: LineItem }) {
  const t = useStrings('billing');
  const { formatInstantDate } = useFormatters();
  const { paymentId, receiptNumber } = line;
  const kindIcon = line.kind === 'refund' ? 'arrow-undo' : 'receipt';
  return (
    <ListRow
      icon={line.purpose === 'transfer' ? 'swap-horizontal' : kindIcon}
      tone={line.kind === 'refund' ? 'warning' : 'good'}
      title={line.label}
      subtitle={joinDetails(
        formatInstantDate(line.createdAt, 'short'),
        receiptNumber !== null && t('lines.receipt', { number: receiptNumber }),
      )}
      trailing={<Amount amountMinor={line.amountMinor} />}
      onPress={paymentId ? () => openScreen('Payment', { paymentId }) : undefined}
    />
  );
}

function PendingPaymentRow({ payment }: { payment: Payment }) {
  const t = useStrings('billing');
  const { formatInstant, formatMoney } = useFormatters();
  return (
    <ListRow
      icon="time"
      tone="info"
      title={t('state.processing')}
      subtitle={joinDetails(t(`kind.${payment.kind}`), formatInstant(payment.createdAt))}
      trailing={
        <Text tabular variant="strong" color="softText">
          {formatMoney(payment.amountMinor)}
        </Text>
      }
      onPress={() => openScreen('Payment', { paymentId: payment.id })}
    />
  );
}

export function BalanceLines({ balance: { lineItems, pendingPayment } }: { balance: Balance }) {
  const t = useStrings('billing');
  const chargeLines = lineItems.filter(isCharge);
  const paymentLines = lineItems.filter((line) => !isCharge(line));
  return (
    <>
      {chargeLines.length > 0 && (
        <Section title={t('lines.charges')}>
          <CardList>
            {chargeLines.map((line) => (
              <ChargeRow key={line.id} line={line} />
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
