import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BarButton,
  Card,
  Chip,
  ChipGroup,
  MoreButton,
  Screen,
  Text,
  useDialogs,
  ValueRow,
} from '@app/components';
import { Breadcrumb } from '@app/features/browse/components/Breadcrumb';
import { ItemBadges } from '@app/features/browse/components/ItemBadges';
import { useItemActions } from '@app/features/browse/hooks/useItemActions';
import { PhotoCarousel } from '@app/features/photos/components';
import { SyncBadge } from '@app/features/sync/components';
import { useSyncStatus } from '@app/features/sync/hooks';
import type { ScreenProps } from '@app/navigation/types';
import { metrics } from '@app/theme';
import type { CollectionContent, Item } from '@data/model';
import { hasRole } from '@data/roles';

import { ItemValuesCard } from './ItemValuesCard';

interface ItemDetailProps extends Pick<
  ScreenProps<'ItemDetail'>,
  'navigation'
> {
  content: CollectionContent;
  item: Item;
}

export function ItemDetail({
  navigation,
  content,
  item,
}: ItemDetailProps): ReactNode {
  const { id: collectionId, role } = content.collection;
  const { showMenu } = useDialogs();
  const { actions, overlay } = useItemActions(collectionId);
  const canEdit = hasRole(role, 'WRITE');
  const { pendingCount, notSavedCount } = useSyncStatus(collectionId);

  async function deleteItem(): Promise<void> {
    if (await actions.deleteItems([item])) {
      navigation.goBack();
    }
  }

  function showItemMenu(): void {
    showMenu({
      title: item.name,
      actions: [
        canEdit && {
          title: 'Duplicate',
          icon: 'content-copy',
          onPress: () =>
            navigation.navigate('ItemEditor', {
              collectionId,
              duplicatedItemId: item.id,
            }),
        },
        canEdit && {
          title: 'Move',
          icon: 'folder-move-outline',
          onPress: () => actions.moveItems([item]),
        },
        {
          title: 'Print label',
          icon: 'qrcode',
          onPress: () =>
            navigation.navigate('Labels', {
              collectionId,
              containerId: item.containerId,
              itemIds: [item.id],
            }),
        },
        {
          title: 'Activity',
          icon: 'history',
          onPress: () =>
            navigation.navigate('Activity', { collectionId, itemId: item.id }),
        },
        canEdit && {
          title: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => void deleteItem(),
        },
      ],
    });
  }

  return (
    <Screen
      title={item.name}
      titleMode="onScroll"
      actions={
        <>
          {pendingCount + notSavedCount > 0 && (
            <SyncBadge collectionId={collectionId} />
          )}
          {canEdit && (
            <BarButton
              title="Edit"
              onPress={() =>
                navigation.navigate('ItemEditor', {
                  collectionId,
                  itemId: item.id,
                })
              }
            />
          )}
          {hasRole(role, 'READ') && <MoreButton onPress={showItemMenu} />}
        </>
      }
    >
      <PhotoCarousel collectionId={collectionId} item={item} />
      <Text
        selectable
        role="heading"
        variant="title"
        maxFontSizeMultiplier={1.5}
        style={styles.name}
      >
        {item.name}
      </Text>
      <Breadcrumb content={content} containerId={item.containerId} />
      <View style={styles.marks}>
        <ItemBadges item={item} fields={content.fields} />
        {item.tags.length > 0 && (
          <ChipGroup>
            {item.tags.map(tag => (
              <Chip
                key={tag}
                label={tag}
                aria-label={`Find items tagged ${tag}`}
                onPress={() =>
                  navigation.push('Search', { collectionId, tags: [tag] })
                }
              />
            ))}
          </ChipGroup>
        )}
      </View>
      {item.description !== '' && (
        <Card>
          <ValueRow stacked label="Description" value={item.description} />
        </Card>
      )}
      <ItemValuesCard
        content={content}
        item={item}
        onRemoved={() => navigation.goBack()}
      />
      {overlay}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginHorizontal: metrics.margin, marginBottom: 4 },
  marks: { gap: 2, marginHorizontal: metrics.margin, marginBottom: 10 },
});
