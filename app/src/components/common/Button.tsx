import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { GRADIENTS, type ColorName } from '../../theme/colors';
import { createStyles, useColors } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { PrimaryFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  secondary: 'brand',
  outline: 'brand',
  text: 'brand',
  accent: 'navy',
  good: 'white',
  danger: 'white',
  dangerOutline: 'danger',
  glass: 'white',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. A rejection shows as a toast. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points tall, for buttons inside cards and rows. */
  compact?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  grow,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={runAction}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning}
      style={[styles.button, styles[variant], compact && styles.compact, grow && styles.grow, style]}
    >
      {variant === 'primary' && <PrimaryFill />}
      <View style={[styles.content, isRunning && styles.hidden]}>
        {icon && <Icon name={icon} color={color} size={compact ? 18 : 20} />}
        <Text variant={compact ? 'label' : 'button'} color={color} align="center">
          {label}
        </Text>
      </View>
      {isRunning && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled'> {
  icon: IconName;
}

/** A round 44-point button. `label` is read by screen readers. */
export function IconButton({ icon, label, onPress, variant = 'text', disabled }: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const { runAction, isRunning } = useAsyncAction(onPress);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable onPress={runAction} disabled={disabled} aria-label={label} style={[styles.round, styles[variant]]}>
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={21} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md + 2, borderRadius: RADII.field },
  round: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  hidden: { opacity: 0 },
  primary: { backgroundColor: GRADIENTS.button[0] },
  secondary: { backgroundColor: colors.brandTint },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  dangerOutline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  text: {},
  accent: { backgroundColor: colors.amber },
  good: { backgroundColor: colors.goodFill },
  danger: { backgroundColor: colors.dangerFill },
  glass: { backgroundColor: colors.glass },
}));
