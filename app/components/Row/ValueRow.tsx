import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@app/theme';

import { Text, type TextColor } from '../Text';
import { RowBody } from './RowBody';

export interface ValueRowProps {
  label: string;
  value: string;
  /** Puts the label above the value, which is the default for text too long to share a line. */
  stacked?: boolean;
  valueColor?: TextColor;
}

/** The characters of a label and its value that fit on one line of a phone. */
const MAX_INLINE_LENGTH = 34;
const MAX_LARGE_INLINE_LENGTH = 14;

/** A label with a read-only value that can be selected and copied. */
export function ValueRow({
  label,
  value,
  stacked,
  valueColor,
}: ValueRowProps): ReactNode {
  const maxInlineLength = useIsLargeText()
    ? MAX_LARGE_INLINE_LENGTH
    : MAX_INLINE_LENGTH;
  if (stacked ?? label.length + value.length > maxInlineLength) {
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
      <Text variant="form" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="form" color={valueColor} style={styles.value}>
        {value}
      </Text>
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
  value: { flexShrink: 1, marginLeft: 'auto' },
  label: { flexShrink: 1 },
});
