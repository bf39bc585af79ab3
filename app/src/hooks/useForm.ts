import { getFieldErrors } from '@bunkbell/core/common/fields';
import { getIn, useFormik, type FormikErrors } from 'formik';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import { ApiError, UserFacingError } from '../api/api-error';
import { hideErrorToast, showErrorToast } from '../components/common/toast';

/** Every dotted path into `Values`, such as `contacts.0.phone`. */
export type FieldPath<Values> = Values extends readonly (infer Item)[]
  ? `${number}` | `${number}.${FieldPath<Item>}`
  : Values extends object
    ? { [Key in keyof Values & string]: Key | `${Key}.${FieldPath<Values[Key]>}` }[keyof Values & string]
    : never;

type Property<Values, Key> = Key extends keyof Values
  ? Values[Key]
  : Values extends readonly (infer Item)[]
    ? Item
    : never;
type FieldValue<Values, Path> = Path extends `${infer Key}.${infer Rest}`
  ? FieldValue<Property<Values, Key>, Rest>
  : Property<Values, Path>;

/** The props that every field component takes. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface FormOptions<Values, Schema extends z.ZodType> {
  /** The schema from `core` that the server also applies. */
  schema: Schema;
  initialValues: Values;
  /** Converts the fields' values to the schema's input, where they differ. Keep the field names. */
  toInput?: (values: Values) => unknown;
  onSubmit: (input: z.output<Schema>) => unknown;
}

export interface Form<Values> {
  values: Values;
  isDirty: boolean;
  isSubmitting: boolean;
  /** Spread the result into a field component. */
  bindField: <Path extends FieldPath<Values>>(path: Path) => FieldBinding<FieldValue<Values, Path>>;
  setValues: (changes: Partial<Values>) => void;
  resetForm: (values?: Values) => void;
  /** Validates, then calls `onSubmit`. It shows every failure itself, and keeps what was typed. */
  submitForm: () => Promise<void>;
}

export function useForm<Values extends object, Schema extends z.ZodType>(
  options: FormOptions<Values, Schema>,
): Form<Values> {
  const { schema, initialValues, toInput = (values) => values, onSubmit } = options;
  const [serverErrors, setServerErrors] = useState<Record<string, string>>({});
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const isSubmittingRef = useRef(false);

  function validateValues(values: Values): Record<string, string> {
    const { error } = schema.safeParse(toInput(values));
    return error ? getFieldErrors(error) : {};
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => validateValues(values) as FormikErrors<Values>,
    validateOnChange: areErrorsVisible,
    onSubmit: async (values) => {
      await onSubmit(schema.parse(toInput(values)));
    },
  });
  const fieldErrors = { ...(areErrorsVisible && (formik.errors as Record<string, string>)), ...serverErrors };

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const hasErrors = Object.keys(validateValues(formik.values)).length > 0;
    setAreErrorsVisible(hasErrors);
    setServerErrors({});
    if (hasErrors) showErrorToast(new UserFacingError(t('errors.checkFields')));
    else hideErrorToast();
    try {
      await formik.submitForm();
    } catch (error) {
      if (error instanceof ApiError) setServerErrors(error.fields);
      showErrorToast(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting: formik.isSubmitting,
    bindField: (path) => ({
      value: getIn(formik.values, path) as never,
      error: fieldErrors[path],
      onChange: (value) => {
        setServerErrors({});
        void formik.setFieldValue(path, value);
      },
    }),
    setValues: (changes) => void formik.setValues((values) => ({ ...values, ...changes })),
    resetForm: (values) => {
      setAreErrorsVisible(false);
      setServerErrors({});
      formik.resetForm({ values });
    },
    submitForm,
  };
}

/** For `toInput`: a number field's text as a number, or null when it is blank. */
export function parseNumberField(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}
