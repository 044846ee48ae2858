import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';

import { CardCell, EmptyState, Row, Sheet } from '@app/components';
import { useServices } from '@app/services';
import { formatCount } from '@data/numbers';
import type { TagCount } from '@data/tags';
import { foldText } from '@data/text';

import { QueryField } from '../QueryField';

interface TagFilterSheetProps {
  tagCounts: readonly TagCount[];
  onSelect: (tag: string) => void;
  onClose: () => void;
}

/** Lists every tag, for when there are more than the chips show. */
export function TagFilterSheet({
  tagCounts,
  onSelect,
  onClose,
}: TagFilterSheetProps): ReactNode {
  const { locale } = useServices();
  const [query, setQuery] = useState('');
  const term = foldText(query.trim());
  const matches = tagCounts.filter(({ tag }) => foldText(tag).includes(term));

  return (
    <Sheet title="Filter by tag" size="full" onClose={onClose}>
      <QueryField placeholder="Find a tag" onQueryChange={setQuery} />
      <FlashList
        key={term}
        data={matches}
        keyExtractor={({ tag }) => tag}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="tag-outline"
            tint="gray"
            title="No tags found"
            message="Check the spelling, or clear the search to see them all."
          />
        }
        renderItem={({ item: { tag, itemCount }, index }) => (
          <CardCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <Row
              title={tag}
              value={formatCount(itemCount, locale)}
              onPress={() => {
                onClose();
                onSelect(tag);
              }}
            />
          </CardCell>
        )}
      />
    </Sheet>
  );
}
