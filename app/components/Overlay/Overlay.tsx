import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  label: string;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A layer above every screen, visible while mounted. On iOS it is a window
 * overlay: a `Modal` cannot be presented while another one is being dismissed,
 * or from a view controller that already presents a modal screen.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const content = (
    <GestureHandlerRootView
      onAccessibilityEscape={onClose}
      style={styles.content}
    >
      {children}
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
