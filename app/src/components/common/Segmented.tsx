import { ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** One choice among a few. It scrolls sideways when the labels do not fit. */
export function Segmented<Value extends string>({ options, value, onChange }: SegmentedProps<Value>) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={[styles.segment, option.value === value && styles.selected]}
          >
            <Text variant="smallStrong" color={option.value === value ? 'text' : 'softText'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { backgroundColor: colors.brandTint, borderRadius: RADII.button, overflow: 'hidden' },
  segments: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.card },
}));
