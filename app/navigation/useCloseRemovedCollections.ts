import { useEffect, useState } from 'react';

import { useCollectionRemovedListener } from '@app/features/sync/hooks';
import { closeCollectionScreens } from '@app/navigation/navigationState';
import type { RootNavigationRef } from '@app/navigation/types';
import { updateRootState } from '@app/navigation/updateRootState';

/** Closes the screens of each collection that the user loses, leaves or deletes. */
export function useCloseRemovedCollections(
  navigationRef: RootNavigationRef,
  isReady: boolean,
): void {
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  useCollectionRemovedListener(collectionId =>
    setRemovedIds(current => [...current, collectionId]),
  );

  // An effect runs after the collection's editors have unmounted their forms, so none blocks the reset.
  useEffect(() => {
    if (!isReady || removedIds.length === 0) {
      return;
    }
    updateRootState(navigationRef, root =>
      removedIds.reduce(closeCollectionScreens, root),
    );
    setRemovedIds(current => current.slice(removedIds.length));
  }, [isReady, navigationRef, removedIds]);
}
