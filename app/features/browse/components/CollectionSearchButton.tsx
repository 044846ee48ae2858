import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { SearchButton } from '@app/components';
import type { Collection } from '@data/model';

import { useScanSearch } from '../hooks/useScanSearch';

export function CollectionSearchButton({
  collection,
}: {
  collection: Collection;
}): ReactNode {
  const navigation = useNavigation();
  const [scanner, scanCode] = useScanSearch();

  function openSearch(query?: string): void {
    navigation.navigate('Search', { collectionId: collection.id, query });
  }

  return (
    <>
      <SearchButton
        placeholder={`Search ${collection.name}`}
        onPress={openSearch}
        onScan={() => scanCode(openSearch)}
      />
      {scanner}
    </>
  );
}
