import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Text } from '@app/components';
import { useServices } from '@app/services';
import { formatCount, formatQuantity } from '@data/numbers';

import type { LoadState } from '../hooks';

/** The progress of a collection's first download. Renders nothing without `progress`. */
export function PullProgress({
  progress,
}: Pick<LoadState, 'progress'>): ReactNode {
  const { locale } = useServices();
  if (!progress) {
    return null;
  }
  const totalCount = Math.max(progress.totalCount, 1);
  const loadedCount = Math.min(progress.loadedCount, totalCount);
  const loadedText = formatCount(loadedCount, locale);
  const totalText = formatQuantity(totalCount, 'item', locale);
  return (
    <Card padded>
      <View style={styles.content}>
        <Text variant="caption" color="secondaryText" tabular>
          {`Downloading ${loadedText} of ${totalText}`}
        </Text>
        <ProgressBar label="Downloading" progress={loadedCount / totalCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: 8 } });
