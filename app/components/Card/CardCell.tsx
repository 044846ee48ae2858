import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

export interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, for virtualised lists. It has no bottom margin. */
export function CardCell({
  isFirst,
  isLast,
  children,
}: CardCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      <View style={isFirst && styles.clippedSeparator}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    marginHorizontal: metrics.margin,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  first: {
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
  },
  last: {
    borderBottomLeftRadius: metrics.cardRadius,
    borderBottomRightRadius: metrics.cardRadius,
  },
  // Every row draws a separator along its top edge; this clips the first row's.
  // A margin would change the height, by too little for FlashList to move the next row.
  clippedSeparator: { top: -StyleSheet.hairlineWidth },
}));
