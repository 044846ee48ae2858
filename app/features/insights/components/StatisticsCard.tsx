import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@app/components';

export interface Statistic {
  key: string;
  label: string;
  text: string;
}

export function StatisticsCard({
  statistics,
}: {
  statistics: readonly Statistic[];
}): ReactNode {
  return (
    <Card padded>
      <View style={styles.grid}>
        {statistics.map(({ key, label, text }) => (
          <View key={key} accessible style={styles.statistic}>
            <Text variant="caption" color="secondaryText" weight="500">
              {label}
            </Text>
            <Text variant="title" tabular>
              {text}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, rowGap: 12 },
  statistic: { flexGrow: 1, gap: 2, maxWidth: '100%' },
});
