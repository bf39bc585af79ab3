import { inviteeSchema, type Invitee } from '@bunkbell/core/accounts/inputs';
import type { ReactNode } from 'react';
import { useForm } from '../../hooks/useForm';
import { useStrings } from '../../i18n/useStrings';
import { Text, TextField } from '../common';
import { FormSheet } from './FormSheet';

interface InviteeSheetProps {
  title: string;
  text: string;
  submitLabel: string;
  initialValues?: Invitee;
  onSubmit: (invitee: Invitee) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a name and an email, and closes once `onSubmit` has resolved. */
export function InviteeSheet({
  text,
  initialValues = { name: '', email: '' },
  onSubmit,
  children,
  ...sheetProps
}: InviteeSheetProps) {
  const t = useStrings('accounts');
  const form = useForm({
    schema: inviteeSchema,
    initialValues,
    onSubmit: async (invitee) => {
      await onSubmit(invitee);
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <Text color="softText">{text}</Text>
      <TextField kind="name" label={t('fields.name')} {...form.bindField('name')} />
      <TextField kind="email" label={t('fields.email')} onSubmit={form.submitForm} {...form.bindField('email')} />
      {children}
    </FormSheet>
  );
}
