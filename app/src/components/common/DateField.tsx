import type { FieldBinding } from '../../hooks/useForm';
import { DateTimeInput } from './DateTimeInput';
import { Field, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps, FieldBinding<string> {
  minDate?: string;
  maxDate?: string;
  /** Where a phone's picker starts while the field is empty, for a date far from today. Android then asks for the year first. */
  startDate?: string;
}

/** A calendar date as `YYYY-MM-DD`, or an empty string. */
export function DateField(props: DateFieldProps) {
  return (
    <Field {...props}>
      <DateTimeInput mode="date" {...props} />
    </Field>
  );
}

/** A wall-clock time as `HH:mm`, or an empty string. */
export function TimeField(props: FieldProps & FieldBinding<string>) {
  return (
    <Field {...props}>
      <DateTimeInput mode="time" {...props} />
    </Field>
  );
}
