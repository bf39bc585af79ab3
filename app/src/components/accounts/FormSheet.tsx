import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { Button, Sheet } from '../common';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: Pick<Form<object>, 'isDirty' | 'submitForm'>;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that holds one form, with its submit button fixed below. */
export function FormSheet({ submitLabel, form, ...sheetProps }: FormSheetProps) {
  return (
    <Sheet
      hasUnsavedChanges={form.isDirty}
      footer={<Button grow label={submitLabel} onPress={form.submitForm} />}
      {...sheetProps}
    />
  );
}
