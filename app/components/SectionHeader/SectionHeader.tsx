import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

import { Text } from '../Text';

export interface SectionHeaderProps {
  title: string;
  size?: 'small' | 'large';
  /** Small buttons, on the right of a large header. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  size = 'small',
  children,
}: SectionHeaderProps): ReactNode {
  if (size === 'small') {
    return (
      <Text
        role="heading"
        variant="subtitle"
        color="secondaryText"
        style={styles.small}
      >
        {title}
      </Text>
    );
  }
  return (
    <View style={styles.large}>
      <Text role="heading" variant="heading" style={styles.largeTitle}>
        {title}
      </Text>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  small: {
    marginHorizontal: metrics.margin * 2,
    marginBottom: 8,
    textTransform: 'uppercase',
  },
  large: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 42,
    paddingBottom: 10,
    marginHorizontal: metrics.margin,
  },
  largeTitle: { marginLeft: 4, flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
});
