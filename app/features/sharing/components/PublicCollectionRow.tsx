import type { ReactNode } from 'react';

import type { Schemas } from '@app/api/types';
import { Row, Text } from '@app/components';
import { CoverTile } from '@app/features/photos/components';
import { useServices } from '@app/services';
import { resolveIcon } from '@data/appearance';
import { formatQuantity } from '@data/numbers';

interface PublicCollectionRowProps {
  collection: Schemas['ExplorePage']['collections'][number];
  onPress: () => void;
}

const COVER_SIZE = 64;

export function PublicCollectionRow({
  collection,
  onPress,
}: PublicCollectionRowProps): ReactNode {
  const { locale } = useServices();
  return (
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
      onPress={onPress}
    >
      {collection.description !== '' && (
        <Text variant="subtitle" color="secondaryText" numberOfLines={2}>
          {collection.description}
        </Text>
      )}
    </Row>
  );
}
