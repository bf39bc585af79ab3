import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStyles } from '../../theme/theme';
import { RADII, SHADOWS, SIZES, SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { replayRecentToast, type ToastAction, type ToastKind } from './toast';

const TOAST_ICONS = { success: 'checkmark-circle', warning: 'warning', error: 'alert-circle' } as const;

type ToastParams = ToastConfigParams<{ kind: ToastKind; action?: ToastAction }>;

function ToastMessage({ text1, isVisible, hide, props: { kind, action } }: ToastParams) {
  const styles = useStyles();
  // The library only moves a dismissed toast off screen, where screen readers would still find it.
  if (!isVisible) return null;
  function runAction() {
    hide();
    return action?.onPress();
  }
  return (
    <View role="alert" testID="toast" style={styles.toast}>
      <Icon name={TOAST_ICONS[kind]} color={kind === 'success' ? 'white' : 'amber'} />
      <Text color="white" style={styles.text}>
        {text1}
      </Text>
      {action && <Button compact variant="glass" label={action.label} onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG = { message: (params: ToastParams) => <ToastMessage {...params} />, success: () => null };

/** Shows toasts above the tab bar. A modal has its own host, at the top, because it covers the root one. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }) {
  const insets = useSafeAreaInsets();
  useEffect(() => replayRecentToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.lg}
      bottomOffset={insets.bottom + SIZES.tabBar + SPACING.xxl}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: SIZES.dialog,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.toast,
    boxShadow: SHADOWS.floating,
  },
  text: { flex: 1 },
}));
