import { createContext, useCallback, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { createStore, useStore } from 'zustand';
import { useColors } from '../../theme/theme';

const ANIMATION_MS = 160;

function createPresentationLock() {
  return createStore<{ ownerId: string | null }>(() => ({ ownerId: null }));
}

const PresentationLockContext = createContext(createPresentationLock());

/** iOS ignores a modal that is presented while a sibling is still on screen, so siblings take turns. */
function usePresentationLock(isRequested: boolean) {
  const id = useId();
  const lock = useContext(PresentationLockContext);
  const ownerId = useStore(lock, (state) => state.ownerId);
  const releaseLock = useCallback(() => {
    if (lock.getState().ownerId === id) lock.setState({ ownerId: null });
  }, [lock, id]);

  useEffect(() => {
    if (isRequested && lock.getState().ownerId === null) lock.setState({ ownerId: id });
  }, [isRequested, ownerId, lock, id]);
  useEffect(() => releaseLock, [releaseLock]);
  return { isVisible: isRequested && ownerId === id, releaseLock };
}

export interface ModalWindowProps {
  label: string;
  isOpen: boolean;
  /** Called for Android's Back button and the browser's Escape key. */
  onDismiss: () => void;
  slidesUp: boolean;
  children: ReactNode;
}

/** A full-screen modal layer with a dimmed backdrop. */
export function ModalWindow({ isOpen, onDismiss, slidesUp, children }: ModalWindowProps) {
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const { isVisible, releaseLock } = usePresentationLock(isOpen);
  const [nestedLock] = useState(createPresentationLock);
  return (
    <Modal
      isVisible={isVisible}
      onModalHide={releaseLock}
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
      <PresentationLockContext value={nestedLock}>{children}</PresentationLockContext>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
