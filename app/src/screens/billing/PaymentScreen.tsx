import { balanceRoutes } from '@bunkbell/core/billing/balance-routes';
import { getRefundableAmount } from '@bunkbell/core/billing/payment-rules';
import type { PaymentDetail } from '@bunkbell/core/billing/payments';
import { useState } from 'react';
import { BalancePill } from '../../components/billing/BalancePill';
import { HeroFigure } from '../../components/billing/HeroFigure';
import { PaymentNotice } from '../../components/billing/PaymentNotice';
import {
  Button,
  CardList,
  DetailRow,
  GlassCard,
  IconTile,
  ListRow,
  PendingScreen,
  Row,
  Screen,
} from '../../components/common';
import { openCheckout } from '../../device/checkout';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasRole, useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';
import { goBack, useScreenParams } from '../../navigation/navigate';
import { useBalance, usePayment } from '../../services/billing';
import { downloadFile } from '../../services/files';
import { RefundSheet } from './RefundSheet';
import { ResolutionSheet } from './ResolutionSheet';

function PaymentHero({ payment }: { payment: PaymentDetail }) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const completed = { name: 'checkmark-circle', tone: 'good', label: t(`receipt.completed.${payment.kind}`) } as const;
  const appearances = {
    pending: { name: 'time', tone: 'info', label: t('state.processing') },
    failed: { name: 'close-circle', tone: 'danger', label: t('receipt.failed') },
    captured: completed,
    refunded: completed,
  } as const;
  const { label, ...icon } = appearances[payment.status];
  return (
    <GlassCard>
      <Row wrap justify="space-between">
        <HeroFigure label={label} value={formatMoney(payment.amountMinor)} />
        <IconTile {...icon} size={56} />
      </Row>
    </GlassCard>
  );
}

function PaymentDetails({ payment, isAdmin }: { payment: PaymentDetail; isAdmin: boolean }) {
  const t = useStrings('billing');
  const { formatMoney, formatInstantDate, formatTime } = useFormatters();
  const instant = payment.settledAt ?? payment.createdAt;
  const isStartedByPayer = payment.kind === 'payment' && payment.method === 'online';
  const payerLabel = t(payment.receiptNumber === null ? 'receipt.startedBy' : 'receipt.paidBy');
  const rows: [label: string, value: string | false | null][] = [
    [t('receipt.date'), `${formatInstantDate(instant)}, ${formatTime(instant)}`],
    [t('receipt.child'), payment.childName],
    [t('common:session'), payment.sessionName],
    [t('receipt.method'), t(`method.${payment.method}`)],
    [isStartedByPayer ? payerLabel : t('receipt.recordedBy'), payment.authorName],
    [t('receipt.reference'), payment.providerRef],
    [t('receipt.idempotencyKey'), isAdmin && payment.status === 'pending' && !payment.providerRef && payment.id],
    [t('receipt.note'), payment.note],
    [t('resolve.note'), payment.resolutionNote],
    [t('receipt.refunded'), payment.refundedMinor > 0 && formatMoney(payment.refundedMinor)],
  ];
  return (
    <CardList>{rows.map(([label, value]) => value && <DetailRow key={label} label={label} value={value} />)}</CardList>
  );
}

function PaymentView({ payment }: { payment: PaymentDetail }) {
  const t = useStrings('billing');
  const isAdmin = useHasRole('admin');
  const isParent = useHasRole('parent');
  const { organisation } = useProfile();
  const balance = useBalance(payment.registrationId).data;
  const [openSheet, setOpenSheet] = useState<'refund' | 'resolve' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { id, receiptNumber: number } = payment;
  const isPending = payment.status === 'pending';
  const checkoutUrl = isParent && isPending ? payment.checkoutUrl : null;

  const footer = (
    <>
      {number !== null && (
        <Button
          grow
          variant="secondary"
          icon="download-outline"
          label={t('receipt.save')}
          onPress={() => downloadFile(balanceRoutes.getReceipt, { id }, t('receipt.fileName', { number }))}
        />
      )}
      {isAdmin && isPending && (
        <Button grow variant="secondary" label={t('resolve.action')} onPress={() => setOpenSheet('resolve')} />
      )}
      {checkoutUrl ? (
        <Button grow icon="lock-closed" label={t('pay.continue')} onPress={() => openCheckout(checkoutUrl)} />
      ) : (
        <Button grow label={t('common:done')} onPress={goBack} />
      )}
    </>
  );
  return (
    <Screen
      title={number === null ? t(`kind.${payment.kind}`) : t('lines.receipt', { number })}
      subtitle={organisation.name}
      hero={<PaymentHero payment={payment} />}
      footer={footer}
    >
      <PaymentNotice payment={payment} />
      <PaymentDetails payment={payment} isAdmin={isAdmin} />
      {balance && !isPending && (
        <CardList>
          <ListRow icon="wallet" title={t('receipt.balanceNow')} trailing={<BalancePill balance={balance} />} />
        </CardList>
      )}
      {isAdmin && getRefundableAmount(payment) > 0 && (
        <Button
          variant="dangerOutline"
          icon="arrow-undo-outline"
          label={t('refund.action')}
          onPress={() => setOpenSheet('refund')}
        />
      )}
      {openSheet === 'refund' && balance && (
        <RefundSheet payment={payment} balanceMinor={balance.balanceMinor} onClose={closeSheet} />
      )}
      {openSheet === 'resolve' && <ResolutionSheet paymentId={id} onClose={closeSheet} />}
    </Screen>
  );
}

export default function PaymentScreen() {
  const t = useStrings('billing');
  const query = usePayment(useScreenParams<'Payment'>().paymentId);
  return query.data ? <PaymentView payment={query.data} /> : <PendingScreen title={t('kind.payment')} query={query} />;
}
