import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, color = 'softText' }: { name: IconName; size?: number; color?: ColorName }) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon in a tinted square. */
export function IconTile({ name, tone = 'brand', size = 42 }: { name: IconName; tone?: Tone; size?: number }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.29, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
