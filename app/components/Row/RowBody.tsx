import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { createStylesHook, metrics } from '@app/theme';

export interface RowBodyProps {
  /** Whether the body has its own left margin. False beside a leading tile. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The part of a row from its text to the card's right edge, with the separator above it. */
export function RowBody({
  inset = true,
  style,
  children,
}: RowBodyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.body, inset && styles.inset, style]}>{children}</View>
  );
}

const useStyles = createStylesHook(colors => ({
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.rowHeight,
    paddingRight: metrics.margin,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  inset: { marginLeft: metrics.margin },
}));
