import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Banner,
  CardCell,
  ListScreen,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@app/components';
import { RequestErrorState } from '@app/features/sync/components/RequestErrorState';
import { useIsOnline } from '@app/features/sync/hooks';
import { usePullToRefresh } from '@app/hooks/usePullToRefresh';
import { useToday } from '@app/hooks/useToday';
import { metrics } from '@app/theme';

import { describeDay, getLocalDate } from '../times';

/** The part of an infinite query's result that the screen uses. */
interface PagedQuery {
  error?: unknown;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): Promise<unknown>;
}

interface TimelineScreenProps<Entry> {
  title: string;
  /** Shown above the entries. */
  introduction?: string;
  query: PagedQuery;
  /** Most recent first; `undefined` until the first page has loaded. */
  entries: readonly Entry[] | undefined;
  getTime: (entry: Entry) => string;
  renderEntry: (entry: Entry) => ReactNode;
  emptyState: ReactNode;
  offlineMessage: string;
}

/** A paged list of server entries, with one card for each day. */
export function TimelineScreen<Entry extends { id: string }>({
  title,
  introduction,
  query,
  entries,
  getTime,
  renderEntry,
  emptyState,
  offlineMessage,
}: TimelineScreenProps<Entry>): ReactNode {
  const today = useToday();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(query.refetch);
  const dates = entries?.map(entry => getLocalDate(getTime(entry))) ?? [];
  const isStale = Boolean(query.error) || !isOnline;

  function renderHeader(): ReactNode {
    return (
      <>
        {introduction !== undefined && (
          <Text
            variant="callout"
            color="secondaryText"
            style={styles.introduction}
          >
            {introduction}
          </Text>
        )}
        {isStale && (
          <Banner
            icon="cloud-off-outline"
            message="This list may be out of date."
            action={{
              title: 'Retry',
              isBusy: refreshProps.refreshing,
              onPress: refreshProps.onRefresh,
            }}
          />
        )}
      </>
    );
  }

  function renderEmptyList(): ReactNode {
    if (query.error) {
      return (
        <RequestErrorState
          error={query.error}
          offlineMessage={offlineMessage}
          onRetry={query.refetch}
        />
      );
    }
    return entries ? emptyState : <SkeletonRows />;
  }

  function renderCell(entry: Entry, index: number): ReactNode {
    const date = dates[index] ?? today;
    const isFirst = date !== dates[index - 1];
    const isLast = date !== dates[index + 1];
    return (
      <View style={isLast && styles.lastCell}>
        {isFirst && <SectionHeader title={describeDay(date, today)} />}
        <CardCell isFirst={isFirst} isLast={isLast}>
          {renderEntry(entry)}
        </CardCell>
      </View>
    );
  }

  return (
    <ListScreen
      title={title}
      titleMode="large"
      header={dates.length > 0 && renderHeader()}
      list={{
        ...refreshProps,
        data: entries,
        keyExtractor: entry => entry.id,
        renderItem: ({ item, index }) => <>{renderCell(item, index)}</>,
        onEndReached: query.hasNextPage
          ? () => query.fetchNextPage()
          : undefined,
        ListEmptyComponent: <>{renderEmptyList()}</>,
        ListFooterComponent: query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" />
        ) : null,
      }}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { marginHorizontal: metrics.margin, marginBottom: 20 },
  lastCell: { paddingBottom: metrics.cardGap },
});
