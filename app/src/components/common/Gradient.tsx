import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GRADIENTS, type GradientName } from '../../theme/colors';
import { createStyles, useThemeName } from '../../theme/theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** The deep diagonal gradient with a faint circle, behind headers and the sidebar. */
export function GradientPanel({
  gradient = 'navy',
  style,
  children,
  ...props
}: ViewProps & { gradient?: GradientName }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { backgroundColor: GRADIENTS[gradient][1] }, style]} {...props}>
      <LinearGradient colors={GRADIENTS[gradient]} {...DIAGONAL} style={[StyleSheet.absoluteFill, styles.panel]}>
        <View style={styles.circle} />
      </LinearGradient>
      {children}
    </View>
  );
}

/** Fills its parent with the primary button's gradient. */
export function PrimaryFill() {
  const colors = GRADIENTS[useThemeName() === 'dark' ? 'darkButton' : 'button'];
  return <LinearGradient colors={colors} {...DIAGONAL} style={StyleSheet.absoluteFill} />;
}

const useStyles = createStyles((colors) => ({
  panel: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -90,
    right: -70,
    width: 240,
    height: 240,
    borderRadius: 120,
    backgroundColor: colors.glow,
  },
}));
