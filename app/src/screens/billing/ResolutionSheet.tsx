import { resolutionFormSchema } from '@bunkbell/core/billing/inputs';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { FormSheet } from '../../components/accounts/FormSheet';
import { Column, FieldError, RadioCard, Text, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';

export function ResolutionSheet({ paymentId, onClose }: { paymentId: string; onClose: () => void }) {
  const t = useStrings('billing');
  const resolvePayment = useApiMutation(ledgerRoutes.resolvePayment);
  const form = useForm({
    schema: resolutionFormSchema,
    initialValues: { outcome: '', resolutionNote: '' },
    onSubmit: (input) => resolvePayment({ ...input, id: paymentId }).then(onClose),
  });
  const outcomeField = form.bindField('outcome');

  return (
    <FormSheet title={t('resolve.title')} submitLabel={t('resolve.submit')} form={form} onClose={onClose}>
      <Text color="softText">{t('resolve.text')}</Text>
      <Column role="radiogroup">
        {resolutionFormSchema.shape.outcome.options.map((outcome) => (
          <RadioCard
            key={outcome}
            label={t(`resolve.${outcome}`)}
            isSelected={outcomeField.value === outcome}
            onSelect={() => outcomeField.onChange(outcome)}
          />
        ))}
      </Column>
      <FieldError message={outcomeField.error} />
      <TextField lineCount={2} label={t('resolve.note')} {...form.bindField('resolutionNote')} />
    </FormSheet>
  );
}
