import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import {
  MoreButton,
  type ScreenOptions,
  SectionHeader,
  useDialogs,
} from '@app/components';
import { SyncBadge } from '@app/features/sync/components';
import type { StackNavigation } from '@app/navigation/types';
import { filterItems } from '@data/filters';
import type { CollectionContent, Container, Item } from '@data/model';
import { formatPath } from '@data/paths';
import { parseQuery, searchContainers, searchItems } from '@data/search';
import { countTags, listTags } from '@data/tags';

import { useSelection } from '../../hooks/useSelection';
import { useViewActions } from '../../hooks/useViewActions';
import { ContainerRow } from '../list/ContainerRow';
import { ItemListScreen } from '../list/ItemListScreen';
import type { ListEntry } from '../list/listEntries';
import { type Criteria, FilterBar } from './FilterBar';
import { NoResults } from './NoResults';
import { ResultsHeader } from './ResultsHeader';

interface ResultsScreenProps {
  content: CollectionContent;
  screen: ScreenOptions;
  header?: ReactNode;
  query?: string;
  initialTags?: readonly string[];
  /** When given, it replaces the list until there is a query, a tag or a filter. */
  prompt?: ReactNode;
}

const NO_ITEMS: readonly Item[] = [];
const NO_CRITERIA: Criteria = { tags: [], filters: [] };

/** The items of the whole collection that match a query, tags and field filters. */
export function ResultsScreen({
  content,
  screen,
  header,
  query = '',
  initialTags = [],
  prompt,
}: ResultsScreenProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { showMenu } = useDialogs();
  const selection = useSelection();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [criteria, setCriteria] = useState<Criteria>({
    tags: initialTags,
    filters: [],
  });
  const { collection, containers, fields, itemShards } = content;
  const collectionId = collection.id;

  const terms = useMemo(() => parseQuery(query), [query]);
  const hasCriteria = criteria.tags.length + criteria.filters.length > 0;
  const isNarrowed = hasCriteria || terms.length > 0;
  const isPrompting = prompt !== undefined && !isNarrowed;
  const matchingItems = useMemo(
    () =>
      filterItems(
        searchItems({ fields, itemShards }, query, criteria.tags),
        criteria.filters,
        fields,
      ),
    [criteria, fields, itemShards, query],
  );
  // Containers have no tags or fields, so none passes a filter.
  const matchingContainers = useMemo(
    () => (hasCriteria ? [] : searchContainers(containers, query)),
    [containers, hasCriteria, query],
  );
  const items = isPrompting ? NO_ITEMS : matchingItems;
  const hasItems = items.length > 0;
  const { selectAction, layoutAction } = useViewActions(
    collection,
    selection,
    hasItems,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openContainer = useCallback(
    ({ id }: Container) =>
      navigation.push('Container', { collectionId, containerId: id }),
    [collectionId, navigation],
  );

  function showResultsMenu(): void {
    showMenu({
      title: screen.title,
      actions: [
        selectAction,
        layoutAction,
        collection.role !== null && {
          title: isNarrowed ? 'Export results' : 'Export',
          icon: 'export-variant',
          onPress: () =>
            navigation.navigate('Export', {
              collectionId,
              containerId: null,
              itemIds: isNarrowed ? items.map(item => item.id) : undefined,
            }),
        },
      ],
    });
  }

  const isEmpty = !hasItems && matchingContainers.length === 0;
  const emptyState = isPrompting ? (
    prompt
  ) : (
    <NoResults
      isNarrowed={isNarrowed}
      onClearFilters={hasCriteria ? () => setCriteria(NO_CRITERIA) : undefined}
    />
  );

  return (
    <ItemListScreen
      content={content}
      screen={{
        ...screen,
        actions: (
          <>
            {collection.role !== null && (
              <SyncBadge collectionId={collectionId} />
            )}
            {hasItems && <MoreButton onPress={showResultsMenu} />}
          </>
        ),
      }}
      header={
        <>
          {header}
          <FilterBar
            content={content}
            tagCounts={
              isNarrowed ? countTags(matchingItems) : listTags(content)
            }
            criteria={criteria}
            onChange={setCriteria}
          />
          {matchingContainers.length > 0 && (
            <SectionHeader title="Containers" />
          )}
        </>
      }
      containers={matchingContainers}
      renderContainer={container => (
        <ContainerRow
          content={content}
          container={container}
          path={formatPath(content, container.parentId)}
          terms={terms}
          onPress={openContainer}
        />
      )}
      itemHeader={
        hasItems && (
          <ResultsHeader
            content={content}
            items={items}
            noun={isNarrowed ? 'result' : 'item'}
          />
        )
      }
      items={items}
      listFooter={isEmpty && emptyState}
      selection={selection}
      hasPaths
      terms={terms}
      listRef={listRef}
    />
  );
}
