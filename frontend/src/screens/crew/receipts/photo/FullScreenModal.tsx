import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface FullScreenModalProps {
  label: string;
  /** Called by Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** On Android a modal lies outside the app's gesture root, so it has one of its own. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}
