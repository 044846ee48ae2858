import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  label: string;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

const FADE_IN = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 150,
};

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
      <Animated.View style={[styles.content, FADE_IN]}>
        {children}
      </Animated.View>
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
