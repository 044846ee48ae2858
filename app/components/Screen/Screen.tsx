import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenFrame, type ScreenOptions } from './ScreenFrame';

interface ScrollScreenProps extends ScreenOptions {
  refreshing?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => void;
  children: ReactNode;
}

/** Leaves room under the focused input for its suggestions or its error. */
const KEYBOARD_GAP = 72;
/** A modal screen's footer, one large button high, sits on top of the keyboard. */
const KEYBOARD_GAP_WITH_FOOTER = KEYBOARD_GAP + 66;

/** A screen with scrolling content that keeps the focused input above the keyboard. */
export function Screen({
  refreshing = false,
  onRefresh,
  children,
  ...options
}: ScrollScreenProps): ReactNode {
  return (
    <ScreenFrame {...options}>
      {({ largeTitle, contentContainerStyle, onScroll }) => (
        <KeyboardAwareScrollView
          contentContainerStyle={contentContainerStyle}
          onScroll={onScroll}
          bottomOffset={
            options.footer ? KEYBOARD_GAP_WITH_FOOTER : KEYBOARD_GAP
          }
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refreshing} onRefresh={onRefresh} />
            )
          }
        >
          {largeTitle}
          {children}
        </KeyboardAwareScrollView>
      )}
    </ScreenFrame>
  );
}
