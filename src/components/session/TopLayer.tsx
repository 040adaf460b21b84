import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface TopLayerProps {
  children: ReactNode;
  /** Called for Android's back button. */
  onRequestClose(): void;
}

/** Covers the whole app, including any open bottom sheet. */
export function TopLayer({ children, onRequestClose }: TopLayerProps) {
  // iOS does not present a modal while a sibling modal is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
