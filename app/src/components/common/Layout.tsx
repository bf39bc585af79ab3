import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Text } from './Text';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  grow?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, style, ...props }: LayoutProps) {
  const layout = { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, align = 'center', style, ...props }: LayoutProps & { wrap?: boolean }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

interface SectionProps {
  title: string;
  /** Sits at the end of the heading's row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column style={styles.section}>
      <Row justify="space-between">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  section: { marginTop: SPACING.xs },
});
