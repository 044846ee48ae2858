import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextColor } from '../Text';
import { RowBody } from './RowBody';

export interface ValueRowProps {
  label: string;
  value: string;
  /** Puts the label above the value, for long text. */
  stacked?: boolean;
  valueColor?: TextColor;
  /** Follows the value, such as a badge. */
  trailing?: ReactNode;
}

/** A label with a read-only value that can be selected and copied. */
export function ValueRow({
  label,
  value,
  stacked = false,
  valueColor,
  trailing,
}: ValueRowProps): ReactNode {
  if (stacked) {
    return (
      <RowBody style={styles.stacked}>
        <Text variant="caption" color="secondaryText" weight="500">
          {label}
        </Text>
        <Text
          selectable
          variant="form"
          color={valueColor}
          style={styles.paragraph}
        >
          {value}
        </Text>
      </RowBody>
    );
  }
  return (
    <RowBody style={styles.inline}>
      <Text variant="form" style={styles.shrinking}>
        {label}
      </Text>
      <View style={styles.value}>
        {trailing}
        <Text
          selectable
          variant="form"
          color={valueColor}
          style={styles.shrinking}
        >
          {value}
        </Text>
      </View>
    </RowBody>
  );
}

const styles = StyleSheet.create({
  stacked: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 2,
    paddingVertical: 9,
  },
  paragraph: { lineHeight: 23 },
  inline: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 2,
    columnGap: 16,
    paddingVertical: 9,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 8,
    marginLeft: 'auto',
  },
  shrinking: { flexShrink: 1 },
});
