import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldBinding } from '../../hooks/useForm';
import { createStyles } from '../../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceText {
  label: string;
  description?: string | null;
}

function ChoiceLabel({ label, description }: ChoiceText) {
  return (
    <Column grow gap="none">
      <Text variant="strong">{label}</Text>
      {description ? (
        <Text variant="small" color="softText">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}

interface CheckboxProps extends FieldBinding<boolean>, ChoiceText {
  trailing?: ReactNode;
  /** Shows the box alone. `label` is still read by screen readers. */
  hidesLabel?: boolean;
  disabled?: boolean;
}

export function Checkbox({
  value,
  onChange,
  error,
  label,
  description,
  trailing,
  hidesLabel,
  disabled,
}: CheckboxProps) {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-label={hidesLabel ? label : undefined}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'brand' : 'softText'} />
        {!hidesLabel && <ChoiceLabel label={label} description={description} />}
        {trailing}
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

interface RadioCardProps extends ChoiceText {
  isSelected: boolean;
  onSelect: () => void;
  /** With `leading`, such as an avatar, the radio mark moves to the end. */
  leading?: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function RadioCard({ isSelected, onSelect, label, description, leading, trailing, disabled }: RadioCardProps) {
  const styles = useStyles();
  const mark = (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      size={24}
      color={isSelected ? 'brand' : 'softText'}
    />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.radioCard, isSelected && styles.selectedCard]}
    >
      {leading ?? mark}
      <ChoiceLabel label={label} description={description} />
      {trailing}
      {leading ? mark : null}
    </Touchable>
  );
}

/** A quick pick that toggles. Put several in a wrapping `Row`. */
export function Chip({ label, isSelected, onPress }: { label: string; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {isSelected && <Icon name="checkmark" size={16} color="brand" />}
      <Text variant="label" color="brand">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingVertical: SPACING.sm + 2,
  },
  radioCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md + 2,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selectedCard: { borderColor: colors.brand },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selectedChip: { backgroundColor: colors.brandTint, borderColor: colors.brand },
}));
