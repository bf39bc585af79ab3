import { useState } from 'react';
import { View } from 'react-native';
import { useColors, useThemeName } from '../../theme/theme';
import { SIZES, TEXT_VARIANTS } from '../../theme/tokens';
import type { DateFieldProps } from './DateField';
import { useFieldStyles } from './Field';

const INPUT_STYLE = {
  ...TEXT_VARIANTS.input,
  flex: 1,
  minWidth: 0,
  height: SIZES.field - 2,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
};
// Without a maximum, browsers accept a six-digit year.
const DEFAULT_MAX_DATE = '2199-12-31';

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  error,
  minDate,
  maxDate = DEFAULT_MAX_DATE,
}: DateFieldProps & { mode: 'date' | 'time' }) {
  const styles = useFieldStyles();
  const colors = useColors();
  const colorScheme = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        {...(mode === 'date' && { min: minDate, max: maxDate })}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...INPUT_STYLE, color: colors.text, colorScheme }}
      />
    </View>
  );
}
