import { refundFormSchema } from '@bunkbell/core/billing/inputs';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { getRefundableAmount } from '@bunkbell/core/billing/payment-rules';
import {
  MANUAL_PAYMENT_METHODS,
  PAYMENT_METHODS,
  type Payment,
  type PaymentDetail,
} from '@bunkbell/core/billing/payments';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { FormSheet } from '../../components/accounts/FormSheet';
import { MoneyField, useAmountText } from '../../components/billing/MoneyField';
import { PaymentNotice } from '../../components/billing/PaymentNotice';
import { Notice, SelectField, showToast, TextField, type Option } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

type RefundMethod = Payment['method'] | 'provider';

interface RefundSheetProps {
  payment: PaymentDetail;
  balanceMinor: number;
  onClose: () => void;
}

export function RefundSheet({ payment, balanceMinor, onClose }: RefundSheetProps) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const { formatAmountField, parseAmountField } = useAmountText();
  const createRefund = useApiMutation(ledgerRoutes.createRefund);
  const [id, setId] = useState(() => randomUUID());
  const [failedRefund, setFailedRefund] = useState<Payment | null>(null);

  const refundableMinor = getRefundableAmount(payment);
  const suggestedMinor = balanceMinor < 0 ? Math.min(-balanceMinor, refundableMinor) : refundableMinor;
  const externalMethods = payment.method === 'online' ? PAYMENT_METHODS : MANUAL_PAYMENT_METHODS;
  const methodOptions: Option<RefundMethod>[] = [
    ...(payment.canRefundThroughProvider ? [{ value: 'provider', label: t('refund.throughProvider') } as const] : []),
    ...externalMethods.map((value) => ({ value, label: t(`refund.external.${value}`) })),
  ];

  const form = useForm({
    schema: refundFormSchema,
    initialValues: {
      amountMinor: formatAmountField(suggestedMinor),
      note: '',
      method: (payment.canRefundThroughProvider ? 'provider' : payment.method) as RefundMethod,
    },
    toInput: ({ amountMinor, note, method }) => ({
      note,
      amountMinor: parseAmountField(amountMinor),
      externalMethod: method === 'provider' ? undefined : method,
    }),
    onSubmit: async (input) => {
      const refund = await createRefund({ ...input, id, paymentId: payment.id });
      if (refund.status === 'failed') {
        setFailedRefund(refund);
        setId(randomUUID());
        return;
      }
      showToast(t(refund.status === 'pending' ? 'refund.requested' : 'receipt.completed.refund'));
      onClose();
    },
  });
  const balanceAfterMinor = balanceMinor + (parseAmountField(form.values.amountMinor) ?? 0);

  return (
    <FormSheet
      title={t('refund.title', { number: payment.receiptNumber ?? '' })}
      submitLabel={t(form.values.method === 'provider' ? 'refund.submit' : 'refund.submitExternal')}
      form={form}
      onClose={onClose}
    >
      <PaymentNotice payment={failedRefund} />
      <MoneyField
        label={t('amount')}
        hint={t('refund.limit', { amount: formatMoney(refundableMinor) })}
        {...form.bindField('amountMinor')}
      />
      <SelectField label={t('refund.how')} options={methodOptions} {...form.bindField('method')} />
      <TextField label={t('reason')} hint={t('familyReadsThis')} {...form.bindField('note')} />
      {balanceAfterMinor > 0 && (
        <Notice tone="warning" text={t('refund.owesAgain', { amount: formatMoney(balanceAfterMinor) })} />
      )}
    </FormSheet>
  );
}
