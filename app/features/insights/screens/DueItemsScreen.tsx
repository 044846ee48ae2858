import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  CardCell,
  EmptyState,
  ListScreen,
  SectionHeader,
} from '@app/components';
import { ItemRow } from '@app/features/browse/components/ItemRow';
import { useItemActions } from '@app/features/browse/hooks/useItemActions';
import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import { useToday } from '@app/hooks/useToday';
import type { ScreenProps, StackNavigation } from '@app/navigation/types';
import { metrics } from '@app/theme';
import { DUE_SOON_DAY_COUNT, type DueItem, listDueItems } from '@data/dueDates';
import type { CollectionContent, Item } from '@data/model';
import { formatPath } from '@data/paths';
import { hasRole } from '@data/roles';

const SECTION_TITLES: Record<DueItem['status'], string> = {
  overdue: 'Overdue',
  dueSoon: 'Due soon',
};

const TITLE = 'Due';

export function DueItemsScreen({ route }: ScreenProps<'DueItems'>): ReactNode {
  return (
    <CollectionGate collectionId={route.params.collectionId} title={TITLE}>
      {content => <DueItemList content={content} />}
    </CollectionGate>
  );
}

function DueItemList({ content }: { content: CollectionContent }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const collectionId = content.collection.id;
  const today = useToday();
  const { actions, overlay } = useItemActions(collectionId);
  const dueItems = useMemo(
    () => listDueItems(content, today),
    [content, today],
  );
  const canEdit = hasRole(content.collection.role, 'WRITE');
  const openItem = useCallback(
    (item: Item) =>
      navigation.navigate('ItemDetail', { collectionId, itemId: item.id }),
    [collectionId, navigation],
  );

  function renderDueItem({ item, status }: DueItem, index: number): ReactNode {
    const isFirst = dueItems[index - 1]?.status !== status;
    const isLast = dueItems[index + 1]?.status !== status;
    return (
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
    );
  }

  return (
    <>
      <ListScreen
        title={TITLE}
        titleMode="large"
        list={{
          data: dueItems,
          keyExtractor: ({ item }) => item.id,
          renderItem: ({ item, index }) => <>{renderDueItem(item, index)}</>,
          ListEmptyComponent: (
            <EmptyState
              icon="calendar-check-outline"
              tint="green"
              title="Nothing is due"
              message={`Items show up here ${DUE_SOON_DAY_COUNT} days before their due date.`}
            />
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
