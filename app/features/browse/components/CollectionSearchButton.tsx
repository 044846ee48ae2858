import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SearchButton } from '@app/components';
import type { Collection } from '@data/model';

export function CollectionSearchButton({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <SearchButton
      placeholder={`Search ${collection.name}`}
      onPress={() =>
        navigation.navigate('Search', { collectionId: collection.id })
      }
    />
  );
}
