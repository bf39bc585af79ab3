import type { Balance } from '@bunkbell/core/billing/balances';
import { manualPaymentFormSchema } from '@bunkbell/core/billing/inputs';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { MANUAL_PAYMENT_METHODS } from '@bunkbell/core/billing/payments';
import { FormSheet } from '../../components/accounts/FormSheet';
import { MoneyField, useAmountText } from '../../components/billing/MoneyField';
import { confirmAction, Segmented, TextField } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function ManualPaymentSheet({ balance, onClose }: { balance: Balance; onClose: () => void }) {
  const t = useStrings('billing');
  const id = useClientId();
  const { formatMoney } = useFormatters();
  const { formatAmountField, parseAmountField } = useAmountText();
  const recordPayment = useApiMutation(ledgerRoutes.recordManualPayment);
  const { registrationId, balanceMinor } = balance;

  function confirmOverpayment(creditMinor: number): Promise<boolean> {
    return confirmAction({
      title: t('manual.overpayTitle'),
      text: t('manual.overpayText', { amount: formatMoney(creditMinor) }),
      confirmLabel: t('manual.overpayConfirm'),
    });
  }

  const form = useForm({
    schema: manualPaymentFormSchema,
    initialValues: {
      method: 'transfer',
      amountMinor: balanceMinor > 0 ? formatAmountField(balanceMinor) : '',
      note: '',
    },
    toInput: (values) => ({ ...values, amountMinor: parseAmountField(values.amountMinor) }),
    onSubmit: async (input) => {
      const allowsOverpayment = input.amountMinor > balanceMinor;
      if (allowsOverpayment && !(await confirmOverpayment(input.amountMinor - balanceMinor))) return;
      await recordPayment({ ...input, id, registrationId, allowsOverpayment });
      onClose();
    },
  });

  return (
    <FormSheet title={t('manual.title')} submitLabel={t('manual.submit')} form={form} onClose={onClose}>
      <Segmented<string>
        options={MANUAL_PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
        {...form.bindField('method')}
      />
      <MoneyField label={t('amount')} {...form.bindField('amountMinor')} />
      <TextField optional label={t('receipt.note')} hint={t('manual.noteHint')} {...form.bindField('note')} />
    </FormSheet>
  );
}
