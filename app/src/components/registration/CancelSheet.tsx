import { cancellationSchema } from '@bunkbell/core/registration/inputs';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { Button, Column, Sheet, showToast, Text, TextField } from '../common';

interface CancelSheetProps {
  title: string;
  /** Selects the wording about who is told. */
  side: 'family' | 'office';
  count?: number;
  onConfirm: (reason: string | undefined) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms the cancellation of `count` registrations, with an optional reason. */
export function CancelSheet({ title, side, count = 1, onConfirm, onClose }: CancelSheetProps) {
  const t = useStrings('registration');
  const form = useForm({
    schema: cancellationSchema,
    initialValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await onConfirm(reason);
      onClose();
      showToast(t('cancel.done', { count }));
    },
  });
  const buttons = (
    <Column grow gap="sm">
      <Button variant="danger" label={t('cancel.confirm', { count })} onPress={form.submitForm} />
      <Button variant="outline" label={t('cancel.keep', { count })} onPress={onClose} />
    </Column>
  );
  return (
    <Sheet title={title} onClose={onClose} hasUnsavedChanges={form.isDirty} footer={buttons}>
      <Text color="softText">{t('cancel.text', { count })}</Text>
      <TextField
        optional
        lineCount={2}
        label={t('cancel.reason')}
        hint={t(`cancel.reasonHint.${side}`)}
        {...form.bindField('reason')}
      />
    </Sheet>
  );
}
