import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

import { Button, type ButtonProps } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface ActionFooterProps extends ButtonProps {
  /** Says why the button is disabled, or what is running. */
  message?: string | null;
  /** From 0 to 1. Shows a bar, which `message` labels. */
  progress?: number;
}

/** A screen's main action, for the `footer` of a modal screen. */
export function ActionFooter({
  message,
  progress,
  ...buttonProps
}: ActionFooterProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {message ? (
        <Text
          aria-live="polite"
          variant="caption"
          color="secondaryText"
          align="center"
        >
          {message}
        </Text>
      ) : null}
      {progress !== undefined && (
        <ProgressBar label={message ?? buttonProps.title} progress={progress} />
      )}
      <Button {...buttonProps} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    gap: 10,
    paddingHorizontal: metrics.margin,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
