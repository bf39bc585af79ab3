import { EMERGENCY_TYPES, type EmergencyType } from '@bunkbell/core/emergency/emergency';
import { Icon, IconTile, Row, Text, Touchable } from '../../../components/common';
import { TYPE_STYLES } from '../../../components/emergency/describe-emergency';
import type { FieldBinding } from '../../../hooks/useForm';
import { useStrings } from '../../../i18n/useStrings';
import { createStyles } from '../../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../../theme/tokens';

export function TypePicker({ value, onChange }: FieldBinding<EmergencyType>) {
  const t = useStrings('emergency');
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('form.type')} gap="sm" align="stretch">
      {EMERGENCY_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.card, type === value && styles.selected]}
        >
          <Row justify="space-between" align="flex-start" style={styles.icons}>
            <IconTile name={TYPE_STYLES[type].icon} tone={TYPE_STYLES[type].tone} />
            {type === value && <Icon name="checkmark-circle" size={22} color="danger" />}
          </Row>
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {t(`names.${type}`)}
          </Text>
          <Text variant="small" color="softText">
            {t(`form.typeHints.${type}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flex: 1,
    padding: SPACING.md + 2,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selected: { borderColor: colors.danger },
  icons: { marginBottom: SPACING.sm },
}));
