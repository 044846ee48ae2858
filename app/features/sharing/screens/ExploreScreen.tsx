import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorText } from '@app/api/errors';
import {
  Banner,
  CardCell,
  EmptyState,
  ListScreen,
  SearchField,
  SkeletonRows,
} from '@app/components';
import { RequestErrorState } from '@app/features/sync/components/RequestErrorState';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { LIMITS } from '@data/limits';

import { useExploreCollectionsInfiniteQuery } from '../api';
import { PublicCollectionRow } from '../components/PublicCollectionRow';

const SEARCH_DELAY_MS = 200;

export function ExploreScreen({
  navigation,
}: ScreenProps<'Explore'>): ReactNode {
  const isFocused = useIsFocused();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDebouncedValue(typedQuery.trim(), SEARCH_DELAY_MS);
  // Subscribing on focus refetches the list, so that a collection that went private disappears.
  const {
    data,
    error,
    isFetchNextPageError,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useExploreCollectionsInfiniteQuery(query, { skip: !isFocused });
  const refreshProps = usePullToRefresh(refetch);
  const isListFailed = error !== undefined && !isFetchNextPageError;
  const pages = data && !isListFailed ? data.pages : [];
  const collections = pages.flatMap(page => page.collections);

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
        ListFooterComponent: isFetchNextPageError ? (
          <Banner
            icon="alert-circle"
            tone="destructive"
            message={getErrorText(error)}
            action={{ title: 'Retry', onPress: () => void fetchNextPage() }}
          />
        ) : null,
        ListFooterComponentStyle: styles.footer,
        onEndReached:
          hasNextPage && !error ? () => void fetchNextPage() : undefined,
        renderItem: ({ item: collection, index }) => (
          <CardCell
            isFirst={index === 0}
            isLast={index === collections.length - 1}
          >
            <PublicCollectionRow
              collection={collection}
              onPress={() =>
                navigation.navigate('Container', {
                  collectionId: collection.id,
                  containerId: null,
                })
              }
            />
          </CardCell>
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginBottom: metrics.margin },
  footer: { marginTop: metrics.margin },
});
