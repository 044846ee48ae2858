import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';

import { useServices } from '@app/services';
import { resolveIcon } from '@data/appearance';
import { countItemsWithin } from '@data/itemIndex';
import type { CollectionContent } from '@data/model';
import { formatCount } from '@data/numbers';
import { formatPath } from '@data/paths';
import { searchContainers } from '@data/search';
import { flattenTree } from '@data/tree';

import { CONTAINER_ICON } from '../../containerIcon';
import { useTreeExpansion } from '../../hooks/useTreeExpansion';
import { TreeNodeRow } from './TreeNodeRow';

interface ContainerTreeProps extends Pick<
  FlashListProps<unknown>,
  'contentContainerStyle' | 'ListEmptyComponent'
> {
  content: CollectionContent;
  /** `null` selects the root, and `undefined` nothing. */
  selectedId: string | null | undefined;
  /** When not blank, the matching containers replace the tree. */
  query?: string;
  isInitiallyExpanded?: boolean;
  onSelect: (containerId: string | null) => void;
}

/** The number of rows that fit above the selected one without scrolling, on the shortest screen. */
const LEADING_ROW_COUNT = 6;
const UNANCHORED = { disabled: true };

/** The collection's root and its containers, as one virtualised list. */
export function ContainerTree({
  content,
  selectedId,
  query = '',
  isInitiallyExpanded = false,
  onSelect,
  ...listProps
}: ContainerTreeProps): ReactNode {
  const { locale } = useServices();
  const { collection, containers } = content;
  const { isExpanded, toggleExpansion } = useTreeExpansion(
    containers,
    selectedId ?? null,
    isInitiallyExpanded,
  );
  const isSearching = query.trim() !== '';
  const rows = useMemo(
    () =>
      isSearching
        ? searchContainers(containers, query).map(container => ({
            container,
            depth: 0,
            hasChildren: false,
          }))
        : flattenTree(containers, null, isExpanded),
    [containers, isExpanded, isSearching, query],
  );
  const scrollIndex =
    rows.findIndex(row => row.container.id === selectedId) - LEADING_ROW_COUNT;

  const getNodeProps = (containerId: string | null) =>
    ({
      containerId,
      tint: collection.color,
      countText: formatCount(countItemsWithin(content, containerId), locale),
      isSelected: containerId === selectedId,
      onSelect,
      onToggle: toggleExpansion,
    }) as const;

  return (
    <FlashList
      {...listProps}
      key={isSearching ? 'matches' : 'tree'}
      data={rows}
      keyExtractor={row => row.container.id}
      initialScrollIndex={!isSearching && scrollIndex > 0 ? scrollIndex : null}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={UNANCHORED}
      ListHeaderComponent={
        isSearching ? null : (
          <TreeNodeRow
            {...getNodeProps(null)}
            name={collection.name}
            icon={resolveIcon(collection.icon)}
            depth={0}
          />
        )
      }
      renderItem={({ item: { container, depth, hasChildren } }) => (
        <TreeNodeRow
          {...getNodeProps(container.id)}
          name={container.name}
          subtitle={
            isSearching ? formatPath(content, container.parentId) : undefined
          }
          icon={CONTAINER_ICON}
          depth={depth}
          isExpanded={hasChildren ? isExpanded(container.id) : undefined}
        />
      )}
    />
  );
}
