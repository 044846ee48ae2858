import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@app/components';
import { useIsOnline } from '@app/features/sync/hooks';
import { metrics } from '@app/theme';

/** Stands in for a large photo that did not load. */
export function PhotoUnavailable(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View style={styles.content}>
      <Icon
        name={isOnline ? 'image-off-outline' : 'cloud-off-outline'}
        size={32}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {isOnline
          ? "This photo couldn't be loaded."
          : "This photo will load when you're back online."}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 8, padding: metrics.margin },
});
