import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

interface ProgressBarProps {
  value: number;
  total: number;
  /** Read by screen readers. */
  label: string;
  /** Amber on a translucent track, for headers. */
  onGradient?: boolean;
  fillColor?: string;
}

export function ProgressBar({ value, total, label, onGradient, fillColor }: ProgressBarProps) {
  const colors = useColors();
  const percent = total > 0 ? Math.max(0, Math.min(100, (value / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[styles.bar, { backgroundColor: onGradient ? colors.glassLine : colors.line }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: fillColor ?? (onGradient ? colors.amber : colors.progress) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.round, overflow: 'hidden' } });
