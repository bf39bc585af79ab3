import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { FullWindowOverlay } from 'react-native-screens';
import { addSystemSheetListener } from '../../device/system-sheets';
import { useColors } from '../../theme/theme';

const ANIMATION_MS = 160;

export interface ModalWindowProps {
  label: string;
  isOpen: boolean;
  /** Called for Android's Back button, VoiceOver's escape gesture and the browser's Escape key. */
  onDismiss: () => void;
  slidesUp: boolean;
  children: ReactNode;
}

/**
 * Replaces the native modal on iOS. UIKit ignores a modal that is presented while another one or a system sheet is on
 * screen, which would hide an emergency alert, and it leaves a modal on screen that is dismissed below another.
 */
function IosOverlay({ onDismiss, children }: Pick<ModalWindowProps, 'onDismiss' | 'children'>) {
  useEffect(() => addSystemSheetListener(onDismiss), [onDismiss]);
  return (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

/** A full-screen modal layer with a dimmed backdrop. The one that opened last is on top. */
export function ModalWindow({ isOpen, onDismiss, slidesUp, children }: ModalWindowProps) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [isOnScreen, setIsOnScreen] = useState(false);
  const isIos = Platform.OS === 'ios';

  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen && !isOnScreen) return null;
  const modal = (
    <Modal
      isVisible={isOpen}
      coverScreen={!isIos}
      onModalWillShow={() => setIsOnScreen(true)}
      onModalHide={() => setIsOnScreen(false)}
      onBackButtonPress={onDismiss}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationIn={slidesUp ? 'slideInUp' : 'fadeIn'}
      animationOut={slidesUp ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionInTiming={ANIMATION_MS}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      style={styles.modal}
    >
      {children}
    </Modal>
  );
  return isIos ? <IosOverlay onDismiss={onDismiss}>{modal}</IosOverlay> : modal;
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
