import { isMoveAllowed } from '@bunkbell/core/registration/status';
import { useState } from 'react';
import { BalanceHero } from '../../components/billing/BalanceHero';
import { BalanceLines } from '../../components/billing/BalanceLines';
import { getChildLabel } from '../../components/billing/BalanceRow';
import { PaymentNotice } from '../../components/billing/PaymentNotice';
import { useSendReminders } from '../../components/billing/useSendReminders';
import { useStatementAction } from '../../components/billing/useStatementAction';
import { Button, CardList, joinDetails, ListRow, Notice, PendingScreen, Screen } from '../../components/common';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { openScreen, useScreenParams } from '../../navigation/navigate';
import { useBalance } from '../../services/billing';
import { AdjustmentSheet } from './AdjustmentSheet';
import { ManualPaymentSheet } from './ManualPaymentSheet';
import { MoveSheet } from './MoveSheet';

const SHEETS = { adjust: AdjustmentSheet, record: ManualPaymentSheet, move: MoveSheet };

export default function RegistrationLedgerScreen() {
  const t = useStrings('billing');
  const { registrationId } = useScreenParams<'RegistrationLedger'>();
  const { formatDate } = useFormatters();
  const statementAction = useStatementAction(registrationId);
  const sendReminders = useSendReminders();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const query = useBalance(registrationId);
  if (!query.data) return <PendingScreen title={t('title')} query={query} />;

  const balance = query.data;
  const { status, child, balanceMinor, hasPendingPayment, remindedOn } = balance;
  const isWaitlisted = status === 'waitlisted';
  const paymentId = balance.lineItems.filter(({ kind }) => kind === 'payment').at(-1)?.paymentId;
  const openLatestPayment = paymentId ? () => openScreen('Payment', { paymentId }) : undefined;
  const OpenSheet = sheetName && SHEETS[sheetName];
  return (
    <Screen
      title={getChildLabel(balance)}
      subtitle={joinDetails(
        balance.sessionName,
        balance.parentName,
        status === 'cancelled' && t('common:registrationStatus.cancelled'),
      )}
      actions={[balance.lineItems.length > 0 && statementAction]}
      hero={<BalanceHero totals={balance} isWaitlisted={isWaitlisted} />}
      footer={
        !isWaitlisted && (
          <Button
            grow
            icon="cash"
            disabled={hasPendingPayment}
            label={t('manual.title')}
            onPress={() => setSheetName('record')}
          />
        )
      }
    >
      <PaymentNotice payment={balance.pendingPayment ?? balance.failedPayment} />
      {balanceMinor < 0 && !hasPendingPayment && <Notice text={t('ledger.refundHint')} onPress={openLatestPayment} />}
      <BalanceLines balance={balance} />
      <CardList>
        {!isWaitlisted && <ListRow icon="pricetag" title={t('ledger.adjust')} onPress={() => setSheetName('adjust')} />}
        {child && !hasPendingPayment && isMoveAllowed('cancel', status) && (
          <ListRow icon="swap-horizontal" title={t('ledger.move')} onPress={() => setSheetName('move')} />
        )}
        {child && !hasPendingPayment && balanceMinor > 0 && (
          <ListRow
            icon="notifications"
            title={t('ledger.remind')}
            subtitle={remindedOn && t('reminders.last', { date: formatDate(remindedOn, 'short') })}
            onPress={() => sendReminders([registrationId])}
          />
        )}
      </CardList>
      {OpenSheet && <OpenSheet balance={balance} onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
