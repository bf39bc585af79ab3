import type { Balance } from '@bunkbell/core/billing/balances';
import { ADJUSTMENT_KINDS, adjustmentFormSchema } from '@bunkbell/core/billing/inputs';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { FormSheet } from '../../components/accounts/FormSheet';
import { MoneyField, useAmountText } from '../../components/billing/MoneyField';
import { Segmented, TextField } from '../../components/common';
import { useClientId } from '../../hooks/useClientId';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function AdjustmentSheet({ balance, onClose }: { balance: Balance; onClose: () => void }) {
  const t = useStrings('billing');
  const id = useClientId();
  const { formatMoney } = useFormatters();
  const { parseAmountField } = useAmountText();
  const createAdjustment = useApiMutation(ledgerRoutes.createAdjustment);
  const form = useForm({
    schema: adjustmentFormSchema,
    initialValues: { kind: 'extra' as (typeof ADJUSTMENT_KINDS)[number], amountMinor: '', reason: '' },
    toInput: (values) => ({ ...values, amountMinor: parseAmountField(values.amountMinor) }),
    onSubmit: (input) => createAdjustment({ ...input, id, registrationId: balance.registrationId }).then(onClose),
  });
  const { kind } = form.values;
  const typedMinor = parseAmountField(form.values.amountMinor) ?? 0;
  const balanceAfterMinor = balance.balanceMinor + (kind === 'extra' ? typedMinor : -typedMinor);

  return (
    <FormSheet title={t('ledger.adjust')} submitLabel={t(`adjustment.submit.${kind}`)} form={form} onClose={onClose}>
      <Segmented
        options={ADJUSTMENT_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        {...form.bindField('kind')}
      />
      <MoneyField
        label={t('amount')}
        hint={t('balanceAfter', { amount: formatMoney(balanceAfterMinor) })}
        {...form.bindField('amountMinor')}
      />
      <TextField
        label={t('reason')}
        placeholder={t(`adjustment.example.${kind}`)}
        hint={t('familyReadsThis')}
        {...form.bindField('reason')}
      />
    </FormSheet>
  );
}
