import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useStrings } from '../../i18n/useStrings';
import { useColors } from '../../theme/theme';
import { Button } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { PickerTrigger } from './PickerTrigger';
import type { Option } from './Segmented';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  /** A value that is not among `options`, such as an empty string, shows "Choose…". */
  value: string | null;
  onChange: (value: NoInfer<Value>) => void;
  icon?: IconName;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  icon,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const t = useStrings('common');
  const styles = useFieldStyles();
  const colors = useColors();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // The iOS picker is a tall wheel, so it opens in a sheet. Elsewhere the picker is the field itself.
  const isWheel = Platform.OS === 'ios';

  function selectValue(selectedValue: string): void {
    const option = options.find((candidate) => candidate.value === selectedValue);
    if (option) onChange(option.value);
  }

  const picker = (
    <Picker<string>
      aria-label={fieldProps.label}
      accessibilityLabel={fieldProps.label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={selectValue}
      style={!isWheel && styles.input}
      {...Platform.select({
        ios: { itemStyle: { color: colors.text } },
        android: { dropdownIconColor: colors.softText },
      })}
    >
      {!selectedOption && <Picker.Item value="" label={t('choose')} />}
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <Field {...fieldProps}>
        <View style={[styles.box, Boolean(fieldProps.error) && styles.invalid]}>
          {icon && <Icon name={icon} />}
          {picker}
        </View>
      </Field>
    );
  }
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <Field {...fieldProps}>
      <PickerTrigger
        {...fieldProps}
        icon={icon}
        valueText={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        title={fieldProps.label}
        isOpen={isSheetOpen}
        onClose={closeSheet}
        footer={<Button grow label={t('done')} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </Field>
  );
}
