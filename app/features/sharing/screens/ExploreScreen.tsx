import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardCell,
  EmptyState,
  ListScreen,
  Row,
  SearchField,
  SkeletonRows,
  Text,
} from '@app/components';
import { CoverTile } from '@app/features/photos/components';
import { RequestErrorState } from '@app/features/sync/components/RequestErrorState';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import type { ScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services';
import { metrics } from '@app/theme';
import { resolveIcon } from '@data/appearance';
import { LIMITS } from '@data/limits';
import { formatQuantity } from '@data/numbers';

import { useExploreCollectionsInfiniteQuery } from '../api';

const SEARCH_DELAY_MS = 200;
const COVER_SIZE = 64;

export function ExploreScreen({
  navigation,
}: ScreenProps<'Explore'>): ReactNode {
  const { locale } = useServices();
  const isFocused = useIsFocused();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim(), SEARCH_DELAY_MS);
  // Subscribing on focus refetches the list, so that a collection that went private disappears.
  const { data, error, hasNextPage, fetchNextPage, refetch } =
    useExploreCollectionsInfiniteQuery(query, { skip: !isFocused });
  const refreshProps = usePullToRefresh(refetch);
  const collections =
    (!error && data?.pages.flatMap(page => page.collections)) || [];

  function renderEmptyList(): ReactNode {
    if (error) {
      return (
        <RequestErrorState
          error={error}
          offlineMessage="Public collections need a connection."
          onRetry={refetch}
        />
      );
    }
    if (!data) {
      return <SkeletonRows />;
    }
    return query ? (
      <EmptyState
        icon="magnify"
        title="No matches"
        message={`No public collection has “${query}” in its name.`}
      />
    ) : (
      <EmptyState
        icon="compass-outline"
        title="Nothing public yet"
        message="To show one of yours here, make it public in its settings."
      />
    );
  }

  return (
    <ListScreen
      title="Explore"
      titleMode="large"
      header={
        <SearchField
          placeholder="Search public collections"
          value={typedQuery}
          maxLength={2 * LIMITS.collectionNameLength}
          onChangeText={setTypedQuery}
          style={styles.searchField}
        />
      }
      list={{
        ...refreshProps,
        data: collections,
        keyExtractor: collection => collection.id,
        ListEmptyComponent: <>{renderEmptyList()}</>,
        onEndReached: hasNextPage ? () => void fetchNextPage() : undefined,
        renderItem: ({ item: collection, index }) => (
          <CardCell
            isFirst={index === 0}
            isLast={index === collections.length - 1}
          >
            <Row
              chevron
              leading={
                <CoverTile
                  photoIds={collection.coverPhotoIds}
                  icon={resolveIcon(collection.icon)}
                  tint={collection.color}
                  size={COVER_SIZE}
                />
              }
              title={collection.name}
              subtitle={`${collection.ownerDisplayName} · ${formatQuantity(collection.itemCount, 'item', locale)}`}
              onPress={() =>
                navigation.navigate('Container', {
                  collectionId: collection.id,
                  containerId: null,
                })
              }
            >
              {collection.description !== '' && (
                <Text
                  variant="subtitle"
                  color="secondaryText"
                  numberOfLines={2}
                >
                  {collection.description}
                </Text>
              )}
            </Row>
          </CardCell>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: metrics.margin },
});
