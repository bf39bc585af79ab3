import type { Balance } from '@bunkbell/core/billing/balances';
import { getUnpaidDeposit } from '@bunkbell/core/billing/payment-rules';
import { BalanceHero } from '../../components/billing/BalanceHero';
import { BalanceLines } from '../../components/billing/BalanceLines';
import { PaymentNotice } from '../../components/billing/PaymentNotice';
import { useStatementAction } from '../../components/billing/useStatementAction';
import {
  Button,
  Card,
  EmptyState,
  joinDetails,
  Notice,
  PendingScreen,
  Screen,
  Section,
  Text,
} from '../../components/common';
import { openCheckout } from '../../device/checkout';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { useBalance, usePaymentInstructions } from '../../services/billing';
import { PaymentSheet } from './PaymentSheet';
import { usePaymentFlow } from './usePaymentFlow';

function PaymentInstructions({ canPayOnline }: { canPayOnline: boolean }) {
  const t = useStrings('billing');
  const instructions = usePaymentInstructions().data?.paymentInstructions;
  if (instructions === undefined || (canPayOnline && instructions === '')) return null;
  return (
    <Section title={t(canPayOnline ? 'instructions.otherWays' : 'instructions.title')}>
      <Card>
        <Text selectable>{instructions || t('instructions.askCamp')}</Text>
      </Card>
    </Section>
  );
}

function DepositNotice({ balance }: { balance: Balance }) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const depositMinor = getUnpaidDeposit(balance);
  if (depositMinor === 0 || balance.status !== 'accepted' || balance.overdueMinor > 0) return null;
  return <Notice tone="warning" icon="time" text={t('pay.depositDue', { amount: formatMoney(depositMinor) })} />;
}

/** A parent's view of one registration: every line, and the way to pay. */
export function ItemisedBalance({ registrationId }: { registrationId: string }) {
  const t = useStrings('billing');
  const canPayOnline = useProfile().capabilities.payments;
  const statementAction = useStatementAction(registrationId);
  const query = useBalance(registrationId);
  const { isSheetOpen, setIsSheetOpen, submitPayment } = usePaymentFlow(registrationId, query.data);
  if (!query.data) return <PendingScreen title={t('title')} query={query} />;

  const balance = query.data;
  const { pendingPayment, failedPayment } = balance;
  const isWaitlisted = balance.status === 'waitlisted';
  const needsPayment = balance.balanceMinor > 0 && !pendingPayment;

  function renderFooter() {
    const checkoutUrl = pendingPayment?.checkoutUrl;
    if (checkoutUrl)
      return <Button grow icon="lock-closed" label={t('pay.continue')} onPress={() => openCheckout(checkoutUrl)} />;
    if (pendingPayment) {
      return (
        <Button grow disabled variant="secondary" icon="time" label={t('state.processing')} onPress={query.refetch} />
      );
    }
    if (!needsPayment || !canPayOnline) return null;
    return <Button grow icon="lock-closed" label={t('pay.action')} onPress={() => setIsSheetOpen(true)} />;
  }

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(balance.child?.firstName, balance.sessionName)}
      actions={[balance.lineItems.length > 0 && statementAction]}
      hero={<BalanceHero totals={balance} isWaitlisted={isWaitlisted} />}
      footer={renderFooter()}
    >
      <PaymentNotice payment={pendingPayment} />
      {needsPayment && !isSheetOpen && failedPayment?.kind === 'payment' && <PaymentNotice payment={failedPayment} />}
      {needsPayment && <DepositNotice balance={balance} />}
      {needsPayment && !canPayOnline && <PaymentInstructions canPayOnline={false} />}
      {isWaitlisted && <EmptyState icon="hourglass" title={t('waitlist.title')} text={t('waitlist.text')} />}
      <BalanceLines balance={balance} />
      {needsPayment && canPayOnline && <PaymentInstructions canPayOnline />}
      {isSheetOpen && <PaymentSheet balance={balance} onSubmit={submitPayment} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
