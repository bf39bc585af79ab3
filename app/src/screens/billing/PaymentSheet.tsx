import type { Balance } from '@bunkbell/core/billing/balances';
import { paymentFormSchema } from '@bunkbell/core/billing/inputs';
import { getMinimumPayment, getPaymentAmountError, getUnpaidDeposit } from '@bunkbell/core/billing/payment-rules';
import type { Payment } from '@bunkbell/core/billing/payments';
import { useState } from 'react';
import { Amount } from '../../components/billing/Amount';
import { MoneyField, useAmountText } from '../../components/billing/MoneyField';
import { PaymentNotice } from '../../components/billing/PaymentNotice';
import { Button, Column, FieldError, RadioCard, Sheet, Text } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useProfile } from '../../hooks/useProfile';
import { useStrings } from '../../i18n/useStrings';

type AmountChoice = 'deposit' | 'whole' | 'other';

const INITIAL_VALUES = { choice: 'whole' as AmountChoice, amountMinor: '' };

interface PaymentSheetProps {
  balance: Balance;
  onSubmit: (amountMinor: number) => Promise<Payment>;
  onClose: () => void;
}

export function PaymentSheet({ balance, onSubmit, onClose }: PaymentSheetProps) {
  const t = useStrings('billing');
  const { formatMoney } = useFormatters();
  const { currency } = useProfile().organisation;
  const { parseAmountField } = useAmountText();
  const [lastPayment, setLastPayment] = useState<Payment | null>(null);

  const { balanceMinor } = balance;
  const minimumMinor = getMinimumPayment(balanceMinor, currency);
  const presetAmounts = { deposit: getUnpaidDeposit(balance), whole: balanceMinor };
  const getChosenAmount = ({ choice, amountMinor: typedText }: typeof INITIAL_VALUES) =>
    choice === 'other' ? parseAmountField(typedText) : presetAmounts[choice];

  const form = useForm({
    schema: paymentFormSchema.superRefine(({ amountMinor }, refinement) => {
      const message = getPaymentAmountError(amountMinor, balanceMinor, currency);
      if (message) refinement.addIssue({ code: 'custom', path: ['amountMinor'], message });
    }),
    initialValues: INITIAL_VALUES,
    toInput: (values) => ({ amountMinor: getChosenAmount(values) }),
    onSubmit: async ({ amountMinor }) => {
      setLastPayment(null);
      setLastPayment(await onSubmit(amountMinor));
    },
  });
  const { choice } = form.values;
  const chosenMinor = getChosenAmount(form.values);
  const bindChoice = (value: AmountChoice) => ({
    label: t(`pay.${value}`),
    isSelected: choice === value,
    onSelect: () => form.bindField('choice').onChange(value),
  });

  const footer = (
    <Column grow>
      <PaymentNotice payment={lastPayment} />
      <Button
        icon="lock-closed"
        label={chosenMinor ? t('pay.submit', { amount: formatMoney(chosenMinor) }) : t('pay.action')}
        onPress={form.submitForm}
      />
      <Text variant="small" color="softText" align="center">
        {t('pay.privacy')}
      </Text>
    </Column>
  );
  return (
    <Sheet
      title={t('pay.title', { name: balance.child?.firstName ?? balance.sessionName })}
      footer={footer}
      onClose={onClose}
    >
      <Column role="radiogroup" aria-label={t('amount')}>
        {presetAmounts.deposit >= minimumMinor && presetAmounts.deposit < balanceMinor && (
          <RadioCard {...bindChoice('deposit')} trailing={<Amount amountMinor={presetAmounts.deposit} />} />
        )}
        <RadioCard {...bindChoice('whole')} trailing={<Amount amountMinor={balanceMinor} />} />
        {minimumMinor < balanceMinor && (
          <RadioCard
            {...bindChoice('other')}
            description={t('pay.range', { minimum: formatMoney(minimumMinor), maximum: formatMoney(balanceMinor) })}
          />
        )}
      </Column>
      {choice === 'other' ? (
        <MoneyField autoFocus label={t('pay.amount')} onSubmit={form.submitForm} {...form.bindField('amountMinor')} />
      ) : (
        <FieldError message={form.bindField('amountMinor').error} />
      )}
    </Sheet>
  );
}
