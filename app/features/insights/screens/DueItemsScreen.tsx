import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardCell,
  EmptyState,
  ListScreen,
  SectionHeader,
  SkeletonRows,
} from '@app/components';
import { ItemRow } from '@app/features/browse/components/ItemRow';
import { useItemActions } from '@app/features/browse/hooks/useItemActions';
import { useCollectionContent } from '@app/features/sync/hooks';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { DUE_SOON_DAY_COUNT, type DueItem, listDueItems } from '@data/dueDates';
import type { Item } from '@data/model';
import { formatPath } from '@data/paths';
import { hasRole } from '@data/roles';

const SECTION_TITLES: Record<DueItem['status'], string> = {
  overdue: 'Overdue',
  dueSoon: 'Due soon',
};

export function DueItemsScreen({
  navigation,
  route,
}: ScreenProps<'DueItems'>): ReactNode {
  const { collectionId } = route.params;
  const content = useCollectionContent(collectionId);
  const today = useToday();
  const { actions, overlay } = useItemActions(collectionId);
  const dueItems = useMemo(
    () => (content ? listDueItems(content, today) : []),
    [content, today],
  );
  const canEdit = hasRole(content?.collection.role, 'WRITE');
  const openItem = useCallback(
    (item: Item) =>
      navigation.navigate('ItemDetail', { collectionId, itemId: item.id }),
    [collectionId, navigation],
  );

  function renderDueItem({ item, status }: DueItem, index: number): ReactNode {
    const isFirst = dueItems[index - 1]?.status !== status;
    const isLast = dueItems[index + 1]?.status !== status;
    return (
      content && (
        <View style={isLast && styles.sectionEnd}>
          {isFirst && <SectionHeader title={SECTION_TITLES[status]} />}
          <CardCell isFirst={isFirst} isLast={isLast}>
            <ItemRow
              item={item}
              fields={content.fields}
              editableCollectionId={canEdit ? collectionId : undefined}
              path={formatPath(content, item.containerId)}
              onPress={openItem}
              onLongPress={canEdit ? actions.showItemMenu : undefined}
            />
          </CardCell>
        </View>
      )
    );
  }

  return (
    <>
      <ListScreen
        title="Due"
        titleMode="large"
        list={{
          data: dueItems,
          keyExtractor: ({ item }) => item.id,
          renderItem: ({ item, index }) => <>{renderDueItem(item, index)}</>,
          ListEmptyComponent: content ? (
            <EmptyState
              icon="calendar-check-outline"
              tint="green"
              title="Nothing is due"
              message={`Items show up here ${DUE_SOON_DAY_COUNT} days before their due date.`}
            />
          ) : (
            <SkeletonRows />
          ),
        }}
      />
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { paddingBottom: metrics.cardGap },
});
