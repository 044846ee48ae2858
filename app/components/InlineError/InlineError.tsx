import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';

import { Icon } from '../Icon';
import { Text } from '../Text';

/** Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <Icon
        allowFontScaling
        name="alert-circle"
        size={16}
        color="destructive"
      />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        color="destructive"
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 5,
    marginTop: 8,
  },
  message: { flex: 1 },
});
