import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { metrics } from '@app/theme';

import { MAX_FONT_SCALE } from '../Text';

export interface SnackbarProps {
  message: string;
  action?: { title: string; onPress: () => void };
  /** The distance to keep above the bottom safe area, such as the tab bar's height. */
  bottomOffset?: number;
  /** Called after the timeout, and after the action. */
  onDismiss: () => void;
}

const TIMEOUT_MS = 5000;
const TIMEOUT_WITH_ACTION_MS = 8000;

/** Visible while mounted. Give each message its own `key` to restart the timeout. */
export function Snackbar({
  message,
  action,
  bottomOffset = 0,
  onDismiss,
}: SnackbarProps): ReactNode {
  useAnnouncement(message);
  return (
    <PaperSnackbar
      visible
      duration={action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS}
      action={
        action && {
          label: action.title,
          onPress: action.onPress,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
        }
      }
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset }]}
      style={styles.snackbar}
    >
      {message}
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 520, alignSelf: 'center' },
  snackbar: {
    marginHorizontal: metrics.margin,
    borderRadius: metrics.cardRadius,
  },
});
