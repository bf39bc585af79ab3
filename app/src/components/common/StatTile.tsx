import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StatTileProps {
  icon: IconName;
  value: string | number;
  label: string;
  tone: Tone;
  onPress?: () => void;
}

export function StatTile({ icon, value, label, tone, onPress }: StatTileProps) {
  const style = [styles.tile, { backgroundColor: useColors()[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Text variant="figure">{value}</Text>
      <Text variant="smallStrong" color={tone}>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

/** Lays tiles out in equal widths, wrapping when one would be narrower than `minTileWidth`. */
export function TileGrid({ children, minTileWidth = 88 }: { children: ReactNode; minTileWidth?: number }) {
  const flexBasis = minTileWidth * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="sm" align="stretch">
      {Children.map(children, (tile) => (tile ? <View style={[styles.cell, { flexBasis }]}>{tile}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADII.card, gap: 2 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
