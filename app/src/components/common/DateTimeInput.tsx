import { parseCalendarDate, toCalendarDate } from '@bunkbell/core/common/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useStrings } from '../../i18n/useStrings';
import { useThemeName } from '../../theme/theme';
import { Button, IconButton } from './Button';
import type { DateFieldProps } from './DateField';
import { Column } from './Layout';
import { PickerTrigger } from './PickerTrigger';
import { Sheet } from './Sheet';

const CONVERTERS = {
  date: { parse: parseCalendarDate, serialise: toCalendarDate },
  // A fixed date without a clock change, so that every time of day exists.
  time: {
    parse: (time: string) => parseISO(`2001-01-15T${time}`),
    serialise: (date: Date) => lightFormat(date, 'HH:mm'),
  },
};

function clampDate(date: Date, { minimumDate, maximumDate }: { minimumDate?: Date; maximumDate?: Date }): Date {
  if (minimumDate && date < minimumDate) return minimumDate;
  return maximumDate && date > maximumDate ? maximumDate : date;
}

export function DateTimeInput({
  mode,
  value,
  onChange,
  label,
  error,
  optional,
  minDate,
  maxDate,
  startDate,
}: DateFieldProps & { mode: 'date' | 'time' }) {
  const t = useStrings('common');
  const themeName = useThemeName();
  const { formatDate } = useFormatters();
  const [wheelDate, setWheelDate] = useState(() => new Date());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const converter = CONVERTERS[mode];
  const pickerProps = {
    mode,
    minimumDate: minDate ? parseCalendarDate(minDate) : undefined,
    maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
  };

  function confirmDate(date: Date): void {
    setIsSheetOpen(false);
    onChange(converter.serialise(date));
  }

  function openPicker(): void {
    const initialValue = value || startDate;
    const preferredDate = initialValue ? converter.parse(initialValue) : new Date();
    // The iOS wheel shows the nearest allowed date without reporting it.
    const initialDate = clampDate(preferredDate, pickerProps);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerProps,
        value: initialDate,
        is24Hour: true,
        startOnYearSelection: value === '' && startDate !== undefined,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setWheelDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  const valueText = value && mode === 'date' ? formatDate(value, 'medium') : value;
  return (
    <>
      <PickerTrigger
        label={label}
        error={error}
        valueText={valueText || undefined}
        onPress={openPicker}
        button={optional && value !== '' && <IconButton icon="close" label={t('clear')} onPress={() => onChange('')} />}
      />
      <Sheet
        title={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        footer={<Button grow label={t('done')} onPress={() => confirmDate(wheelDate)} />}
      >
        <Column align="center">
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            themeVariant={themeName}
            value={wheelDate}
            onValueChange={(_event, date) => setWheelDate(date)}
          />
        </Column>
      </Sheet>
    </>
  );
}
