import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@app/theme';

/** Stacks large buttons with a card's margins. */
export function ButtonStack({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: {
    gap: 12,
    marginHorizontal: metrics.margin,
    marginBottom: metrics.cardGap,
  },
});
