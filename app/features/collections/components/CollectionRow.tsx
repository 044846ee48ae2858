import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useMemo } from 'react';

import { RoleBadge, Row, Text } from '@app/components';
import { CoverTile } from '@app/features/photos/components';
import { getCoverPhotoIds } from '@app/features/photos/covers';
import { SyncIcon } from '@app/features/sync/components';
import { useSyncStatus } from '@app/features/sync/hooks';
import { useToday } from '@app/hooks/useToday';
import { useServices } from '@app/services';
import { resolveIcon } from '@data/appearance';
import { listDueItems } from '@data/dueDates';
import type { Collection } from '@data/model';
import { formatCount, formatQuantity } from '@data/numbers';

import { useDisplayedContent } from '../hooks/useDisplayedContent';

interface CollectionRowProps {
  collection: Collection;
}

function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

export const CollectionRow = memo(function CollectionRow({
  collection,
}: CollectionRowProps): ReactNode {
  const navigation = useNavigation();
  const { locale } = useServices();
  const today = useToday();
  const content = useDisplayedContent(collection.id);
  const { pendingCount } = useSyncStatus(collection.id);
  const dueItems = useMemo(
    () => (content ? listDueItems(content, today) : []),
    [content, today],
  );
  const overdueCount = dueItems.filter(
    ({ status }) => status === 'overdue',
  ).length;
  const notes = [
    { count: overdueCount, label: 'overdue', color: 'destructive' },
    {
      count: dueItems.length - overdueCount,
      label: 'due soon',
      color: 'warning',
    },
    { count: pendingCount, label: 'pending', color: 'warning' },
  ] as const;

  return (
    <Row
      chevron
      title={collection.name}
      leading={
        <CoverTile
          photoIds={content ? getCoverPhotoIds(content, null) : []}
          icon={resolveIcon(collection.icon)}
          tint={collection.color}
        />
      }
      subtitle={
        <>
          {formatQuantity(collection.itemCount, 'item', locale)}
          {collection.isPublic && ' · Public'}
          {notes
            .filter(({ count }) => count > 0)
            .map(({ count, label, color }) => (
              <Text key={label} variant="subtitle" color="secondaryText">
                {' · '}
                <Text variant="subtitle" color={color}>
                  {preventWrapping(`${formatCount(count, locale)} ${label}`)}
                </Text>
              </Text>
            ))}
        </>
      }
      trailing={
        <>
          {collection.role && <RoleBadge role={collection.role} />}
          <SyncIcon collectionId={collection.id} />
        </>
      }
      onPress={() =>
        navigation.navigate('Container', {
          collectionId: collection.id,
          containerId: null,
        })
      }
    />
  );
});
