import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@app/components';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import type { CollectionContent, Item } from '@data/model';
import { formatQuantity } from '@data/numbers';

import { describeTotals } from '../../itemText';
import { SortButton } from '../list/SortButton';

interface ResultsHeaderProps {
  content: CollectionContent;
  items: readonly Item[];
  noun: 'item' | 'result';
}

/** The count and totals of a list that spans containers, beside its sort button. */
export function ResultsHeader({
  content,
  items,
  noun,
}: ResultsHeaderProps): ReactNode {
  const { locale } = useServices();
  const totalsText = useMemo(
    () => describeTotals(items, content.fields, locale).join(' · '),
    [content.fields, items, locale],
  );
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text
          role="heading"
          aria-live="polite"
          variant="callout"
          weight="600"
          tabular
        >
          {formatQuantity(items.length, noun, locale)}
        </Text>
        {totalsText !== '' && (
          <Text variant="subtitle" color="secondaryText" tabular>
            {totalsText}
          </Text>
        )}
      </View>
      <SortButton content={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: metrics.margin,
    paddingTop: 4,
    paddingBottom: 10,
  },
  texts: { flex: 1, gap: 1, marginLeft: 4 },
});
