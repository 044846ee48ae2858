import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@app/theme';

import { ModalSnackbarContext } from '../Snackbar';

/** The bottom of a modal screen: its footer, if any, and the snackbar above it. Both stay above the keyboard. */
export function ModalFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const snackbar = useContext(ModalSnackbarContext);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      {children ? <View style={styles.footer}>{children}</View> : null}
      {/* The snackbar adds the bottom inset, which a footer already covers. */}
      <View style={[styles.snackbarAnchor, { top: children ? bottom : 0 }]}>
        {snackbar}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: { backgroundColor: colors.background },
  snackbarAnchor: { position: 'absolute', left: 0, right: 0 },
}));
