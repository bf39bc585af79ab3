import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for amounts in a column and counts that change. */
  tabular?: boolean;
}

const LARGE_VARIANTS: TextVariant[] = ['display', 'title', 'figure'];

export function Text({
  variant = 'body',
  color = 'text',
  align,
  tabular = variant === 'display',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      style={[
        styles.text,
        styles[variant],
        tabular && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
});
