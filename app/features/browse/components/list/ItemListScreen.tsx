import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useMemo,
} from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BarButton,
  CardCell,
  ListScreen,
  type ScreenOptions,
} from '@app/components';
import { useRefresh, useViewPreferences } from '@app/features/sync/hooks';
import { metrics } from '@app/theme';
import type { CollectionContent, Container, Item } from '@data/model';
import { formatPath } from '@data/paths';
import { hasRole } from '@data/roles';
import { createItemSorter } from '@data/sorting';

import { GRID_GAP, useGridMetrics } from '../../hooks/useGridMetrics';
import { useItemActions } from '../../hooks/useItemActions';
import type { Selection } from '../../hooks/useSelection';
import { ItemRow, type ItemRowProps } from '../ItemRow';
import { SelectionToolbar } from '../selection/SelectionToolbar';
import { ItemTile } from './ItemTile';
import { buildListEntries, type ListEntry } from './listEntries';

interface ItemListScreenProps {
  content: CollectionContent;
  screen: ScreenOptions;
  header: ReactNode;
  containers: readonly Container[];
  renderContainer: (container: Container) => ReactNode;
  itemHeader: ReactNode;
  /** In any order. The list applies the remembered sort. */
  items: readonly Item[];
  listFooter?: ReactNode;
  selection: Selection;
  /** Whether the rows name their containers. */
  hasPaths?: boolean;
  terms?: readonly string[];
  listRef?: Ref<FlashListRef<ListEntry>>;
  onItemHeaderVisibilityChange?: (isVisible: boolean) => void;
}

const VIEWABILITY = { itemVisiblePercentThreshold: 50, minimumViewTime: 0 };

const ItemCell = memo(function ItemCell({
  isFirst,
  isLast,
  ...rowProps
}: ItemRowProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  return (
    <CardCell isFirst={isFirst} isLast={isLast}>
      <ItemRow {...rowProps} />
    </CardCell>
  );
});

/** Containers and items in one virtualised list, with the remembered sort and layout, and selection mode. */
export function ItemListScreen({
  content,
  screen,
  header,
  containers,
  renderContainer,
  itemHeader,
  items,
  listFooter,
  selection: { selectedIds, actions: selectionActions },
  hasPaths = false,
  terms,
  listRef,
  onItemHeaderVisibilityChange,
}: ItemListScreenProps): ReactNode {
  const navigation = useNavigation();
  const { collection, fields } = content;
  const collectionId = collection.id;
  const canEdit = hasRole(collection.role, 'WRITE');
  const [{ sort, layout }] = useViewPreferences(collectionId);
  const { isRefreshing, refresh } = useRefresh();
  const { actions: itemActions, overlay } = useItemActions(collectionId);
  const grid = useGridMetrics();
  const columnCount = layout === 'grid' ? grid.columnCount : undefined;
  const isSelecting = canEdit && selectedIds !== undefined;

  const sortItems = useMemo(
    () => createItemSorter(sort, fields),
    [fields, sort],
  );
  const sortedItems = useMemo(() => sortItems(items), [items, sortItems]);
  const entries = useMemo(
    () => buildListEntries(containers, sortedItems, columnCount),
    [columnCount, containers, sortedItems],
  );

  const openItem = useCallback(
    (item: Item) =>
      navigation.navigate('ItemDetail', { collectionId, itemId: item.id }),
    [collectionId, navigation],
  );
  const showItemMenu = useCallback(
    (item: Item) =>
      itemActions.showItemMenu(item, () =>
        selectionActions.selectItems([item]),
      ),
    [itemActions, selectionActions],
  );

  function getItemProps(item: Item): ItemRowProps {
    return {
      item,
      fields,
      terms,
      isSelected: isSelecting ? selectedIds.has(item.id) : undefined,
      onPress: isSelecting ? selectionActions.toggleItem : openItem,
      onLongPress: canEdit && !isSelecting ? showItemMenu : undefined,
    };
  }

  function renderEntry(entry: ListEntry, index: number): ReactElement {
    switch (entry.type) {
      case 'container': {
        const isLast = index === containers.length - 1;
        return (
          <View style={isLast && styles.lastContainer}>
            <CardCell isFirst={index === 0} isLast={isLast}>
              {renderContainer(entry.container)}
            </CardCell>
          </View>
        );
      }
      case 'itemHeader':
        return <View>{itemHeader}</View>;
      case 'gridRow':
        return (
          <View style={styles.gridRow}>
            {entry.items.map((item, columnIndex) => (
              <ItemTile
                key={columnIndex}
                {...getItemProps(item)}
                size={grid.tileSize}
              />
            ))}
          </View>
        );
      default:
        return (
          <ItemCell
            {...getItemProps(entry)}
            isFirst={entry === sortedItems[0]}
            isLast={index === entries.length - 1}
            editableCollectionId={canEdit ? collectionId : undefined}
            path={hasPaths ? formatPath(content, entry.containerId) : undefined}
          />
        );
    }
  }

  function getSelectionOptions(): Partial<ScreenOptions> {
    const selectedItems = sortedItems.filter(({ id }) => selectedIds?.has(id));
    const isAllSelected =
      items.length > 0 && selectedItems.length === items.length;
    return {
      leading: (
        <BarButton
          title={isAllSelected ? 'Deselect all' : 'Select all'}
          onPress={() =>
            selectionActions.selectItems(isAllSelected ? [] : items)
          }
        />
      ),
      actions: (
        <BarButton
          isPrimary
          title="Done"
          onPress={selectionActions.endSelection}
        />
      ),
      footer: (
        <SelectionToolbar
          content={content}
          items={selectedItems}
          itemActions={itemActions}
          onFinished={selectionActions.endSelection}
        />
      ),
    };
  }

  return (
    <>
      <ListScreen
        {...screen}
        {...(isSelecting && getSelectionOptions())}
        listRef={listRef}
        header={
          <>
            {header}
            <View onLayout={grid.onLayout} style={styles.gridWidthProbe} />
          </>
        }
        list={{
          data: entries,
          keyExtractor: entry => entry.id,
          getItemType: entry => entry.type ?? 'item',
          renderItem: ({ item: entry, index }) => renderEntry(entry, index),
          ListFooterComponent: <>{listFooter}</>,
          refreshing: isRefreshing,
          onRefresh: () => void refresh(),
          viewabilityConfig: VIEWABILITY,
          onViewableItemsChanged: ({ viewableItems }) =>
            onItemHeaderVisibilityChange?.(
              viewableItems.some(({ item }) => item.type === 'itemHeader'),
            ),
        }}
      />
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  lastContainer: { marginBottom: metrics.cardGap },
  gridRow: {
    flexDirection: 'row',
    gap: GRID_GAP,
    marginHorizontal: metrics.margin,
    marginBottom: GRID_GAP,
  },
  gridWidthProbe: { marginHorizontal: metrics.margin },
});
