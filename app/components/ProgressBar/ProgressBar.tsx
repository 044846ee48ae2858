import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@app/theme';

export interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.separator,
  },
  indicator: {
    height: '100%',
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
