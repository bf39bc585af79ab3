import { Modal, View } from 'react-native';
import { useColors } from '../../theme/theme';
import type { ModalWindowProps } from './ModalWindow';

// react-native-modal registers a BackHandler, which react-native-web rejects with a console error.
export function ModalWindow({ label, isOpen, onDismiss, children }: ModalWindowProps) {
  const backgroundColor = useColors().backdrop;
  if (!isOpen) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <View style={{ flex: 1, backgroundColor }}>{children}</View>
    </Modal>
  );
}
