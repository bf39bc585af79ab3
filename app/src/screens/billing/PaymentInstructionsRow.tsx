import { paymentInstructionsSchema } from '@bunkbell/core/billing/inputs';
import { ledgerRoutes } from '@bunkbell/core/billing/ledger-routes';
import { useState } from 'react';
import { FormSheet } from '../../components/accounts/FormSheet';
import { CardList, ListRow, TextField } from '../../components/common';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { useApiMutation } from '../../services/api-hooks';
import { usePaymentInstructions } from '../../services/billing';

function InstructionsSheet({ paymentInstructions, onClose }: { paymentInstructions: string; onClose: () => void }) {
  const t = useStrings('billing');
  const saveInstructions = useApiMutation(ledgerRoutes.setPaymentInstructions);
  const form = useForm({
    schema: paymentInstructionsSchema,
    initialValues: { paymentInstructions },
    onSubmit: (input) => saveInstructions(input).then(onClose),
  });
  return (
    <FormSheet title={t('instructions.edit')} submitLabel={t('common:save')} form={form} onClose={onClose}>
      <TextField
        lineCount={6}
        label={t('instructions.title')}
        hint={t('instructions.hint')}
        {...form.bindField('paymentInstructions')}
      />
    </FormSheet>
  );
}

export function PaymentInstructionsRow() {
  const t = useStrings('billing');
  const [isEditing, setIsEditing] = useState(false);
  const { data } = usePaymentInstructions();
  if (!data) return null;
  return (
    <>
      <CardList>
        <ListRow
          icon="document-text"
          title={t('instructions.edit')}
          subtitle={data.paymentInstructions || t('instructions.none')}
          onPress={() => setIsEditing(true)}
        />
      </CardList>
      {isEditing && <InstructionsSheet {...data} onClose={() => setIsEditing(false)} />}
    </>
  );
}
