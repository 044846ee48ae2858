import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@app/theme';
import { highlightText, type TextSegment } from '@data/highlights';

/** Nest it in a `Text`, whose size and colour it inherits. */
export function TextSegments({
  segments,
}: {
  segments: readonly TextSegment[];
}): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** Marks the matches of `terms` in `text`. Nest it in a `Text`. */
export function HighlightedText({
  text,
  terms,
}: {
  text: string;
  terms?: readonly string[];
}): ReactNode {
  return terms?.length ? (
    <TextSegments segments={highlightText(text, terms)} />
  ) : (
    text
  );
}

const useStyles = createStylesHook(colors => ({
  match: {
    color: colors.text,
    backgroundColor: colors.highlight,
    fontWeight: '700',
  },
}));
