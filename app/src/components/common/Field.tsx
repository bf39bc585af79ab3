import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/useStrings';
import { createStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hidesLabel?: boolean;
  /** Adds "(optional)" to the label. */
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of its row. */
  grow?: boolean;
}

export function FieldError({ message }: { message?: string }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="smallStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error around any input. */
export function Field({
  label,
  hidesLabel,
  optional,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }) {
  const t = useStrings('common');
  return (
    <Column gap="sm" grow={grow}>
      {!hidesLabel && <Text variant="label">{optional ? t('optionalLabel', { label }) : label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="softText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm + 2,
    minHeight: SIZES.field,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger },
  withButton: { paddingRight: 2 },
  input: {
    ...TEXT_VARIANTS.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.field - 2,
    padding: 0,
    color: colors.text,
    backgroundColor: colors.card,
    borderWidth: 0,
  },
  // The box draws the focus ring for a text input.
  withoutOutline: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
