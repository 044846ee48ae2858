import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@app/theme';

export interface PageDotsProps {
  count: number;
  activeIndex: number;
}

export function PageDots({ count, activeIndex }: PageDotsProps): ReactNode {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <View
      key={index}
      style={[styles.dot, index !== activeIndex && styles.inactiveDot]}
    />
  ));
}

const useStyles = createStylesHook(colors => ({
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.text },
  inactiveDot: { opacity: 0.45 },
}));
