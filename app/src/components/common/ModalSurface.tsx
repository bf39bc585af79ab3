import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useDisplayStore } from '../../store/display-store';
import { createStyles, useIsWide } from '../../theme/theme';
import { RADII, SIZES, SPACING } from '../../theme/tokens';
import { ModalWindow } from './ModalWindow';
import { ToastHost } from './ToastHost';

interface ModalSurfaceProps {
  label: string;
  isOpen: boolean;
  onDismiss: () => void;
  /** Centres the surface on a phone too. Otherwise it rises from the bottom edge there. */
  centred?: boolean;
  children: ReactNode;
}

export function ModalSurface({ label, isOpen, onDismiss, centred, children }: ModalSurfaceProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Below an emergency bar a screen has no top inset, but its modals still cover the whole window.
  const topInset = useSafeAreaFrame().y + insets.top;
  const isCentred = useIsWide() || centred;
  const isSuspended = useDisplayStore((display) => display.areModalsSuspended);
  const isScreenFocused = useIsScreenFocused();
  const isVisible = isOpen && isScreenFocused && !isSuspended;

  return (
    <ModalWindow label={label} isOpen={isVisible} onDismiss={onDismiss} slidesUp={!isCentred}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, isCentred && styles.centredFrame, { paddingTop: topInset + SPACING.xxl }]}
      >
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View style={[styles.surface, isCentred ? styles.dialog : { paddingBottom: insets.bottom }]}>{children}</View>
      </KeyboardAvoidingView>
      {isVisible && <ToastHost position="top" />}
    </ModalWindow>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  centredFrame: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: SPACING.xl },
  surface: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.readable,
    backgroundColor: colors.ground,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  dialog: {
    maxWidth: SIZES.dialog,
    marginBottom: SPACING.xxl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
  },
}));
