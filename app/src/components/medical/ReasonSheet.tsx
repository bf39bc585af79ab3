import { reasonFormSchema } from '@bunkbell/core/medical/orders';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { FormSheet } from '../accounts/FormSheet';
import { TextField } from '../common';

interface ReasonSheetProps {
  /** Also the label of the submit button. */
  title: string;
  hint: string;
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
}

export function ReasonSheet({ title, hint, onSubmit, onClose }: ReasonSheetProps) {
  const t = useStrings('medical');
  const form = useForm({
    schema: reasonFormSchema,
    initialValues: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  return (
    <FormSheet title={title} submitLabel={title} form={form} onClose={onClose}>
      <TextField lineCount={3} label={t('order.reason')} hint={hint} {...form.bindField('reason')} />
    </FormSheet>
  );
}
