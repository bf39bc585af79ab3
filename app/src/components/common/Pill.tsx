import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Pill({ label, tone = 'brand', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    // The outer row keeps the pill from stretching in a column, without overriding a row's alignment.
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <Text variant="caption" color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm + 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});
