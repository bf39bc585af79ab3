import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/theme';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** With `onPress` the whole card is one button, so it must contain no other control. */
export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** A card of rows, with a line between them. */
export function CardList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

/** The translucent card in a header, which holds the screen's one big number. */
export function GlassCard({ style, ...props }: ViewProps) {
  return <View style={[useStyles().glass, style]} {...props} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.lg,
    boxShadow: SHADOWS.card,
  },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.md },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  glass: {
    backgroundColor: colors.glass,
    borderColor: colors.glassLine,
    borderWidth: 1,
    borderRadius: RADII.glass,
    padding: SPACING.lg,
    gap: SPACING.sm,
  },
}));
