import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../theme/theme';
import { RADII, SPACING } from '../../theme/tokens';
import { GradientPanel } from '../common';

/** A screen's own `header`: from edge to edge on a phone, and a rounded panel on a wide screen. */
export function HeroPanel({ children }: { children: ReactNode }) {
  const paddingTop = Math.max(useSafeAreaInsets().top + SPACING.md, SPACING.xxl);
  return <GradientPanel style={[styles.panel, useIsWide() ? styles.wide : { paddingTop }]}>{children}</GradientPanel>;
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.xl, gap: SPACING.lg },
  wide: { marginTop: SPACING.xxl, padding: SPACING.xxl, borderRadius: RADII.sheet },
});
