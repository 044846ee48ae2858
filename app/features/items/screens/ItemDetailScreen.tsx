import type { ReactNode } from 'react';

import { CollectionGate } from '@app/features/collections/components/CollectionGate';
import type { ScreenProps } from '@app/navigation/types';
import { getItem } from '@data/shards';

import { ItemDetail } from '../components/ItemDetail';
import { MissingItemScreen } from '../components/MissingItemScreen';

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItemDetail'>): ReactNode {
  const { collectionId, itemId } = route.params;
  return (
    <CollectionGate collectionId={collectionId} title="Item">
      {content => {
        const item = getItem(content, itemId);
        return item ? (
          <ItemDetail navigation={navigation} content={content} item={item} />
        ) : (
          <MissingItemScreen collection={content.collection} />
        );
      }}
    </CollectionGate>
  );
}
