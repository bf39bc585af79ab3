import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerTriggerProps {
  label: string;
  valueText: string | undefined;
  error?: string;
  icon?: IconName;
  button?: ReactNode;
  onPress: () => void;
}

/** A field-shaped button that opens one of the phone's pickers. */
export function PickerTrigger({ label, valueText, error, icon, button, onPress }: PickerTriggerProps) {
  const t = useStrings('common');
  const fieldStyles = useFieldStyles();
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Row gap="xs">
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        onPress={openPicker}
        style={[fieldStyles.box, styles.grow, Boolean(error) && fieldStyles.invalid]}
      >
        {icon && <Icon name={icon} />}
        <Text variant="input" color={valueText ? 'text' : 'softText'} style={styles.grow}>
          {valueText ?? t('choose')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {button}
    </Row>
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
