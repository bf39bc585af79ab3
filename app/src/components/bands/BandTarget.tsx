import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { Icon, type IconName } from '../common';
import { PrimaryFill } from '../common/Gradient';

const FILL_COLORS = { good: 'goodFill', danger: 'dangerFill', warning: 'amber' } as const;

export interface BandTargetProps {
  icon?: IconName;
  tone?: Exclude<Tone, 'info'>;
  size?: number;
}

/** The large round emblem of a tap on a band. */
export function BandTarget({ icon = 'watch', tone = 'brand', size = 184 }: BandTargetProps) {
  const colors = useColors();
  const backgroundColor = tone === 'brand' ? undefined : colors[FILL_COLORS[tone]];
  return (
    <View style={[styles.circle, { width: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.circle, styles.core, { backgroundColor }]}>
        {tone === 'brand' && <PrimaryFill />}
        <Icon name={icon} size={size * 0.35} color={tone === 'warning' ? 'navy' : 'white'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { aspectRatio: 1, borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
  core: { width: '72%', overflow: 'hidden' },
});
