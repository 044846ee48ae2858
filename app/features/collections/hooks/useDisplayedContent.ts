import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useGetCollectionContent } from '@app/features/sync/hooks';
import type { StackNavigation } from '@app/navigation/types';
import { useRuntime } from '@app/redux/RuntimeProvider';
import type { CollectionContent } from '@data/model';

/**
 * Like `useCollectionContent`, but a change does not re-render a screen that is
 * covered in its own stack. `freezeOnBlur` exempts the screen just below the top one.
 */
export function useDisplayedContent(
  collectionId: string,
): CollectionContent | undefined {
  const navigation = useNavigation<StackNavigation>();
  const routeKey = useRoute().key;
  const { store } = useRuntime();
  const getContent = useGetCollectionContent();

  const subscribe = useCallback(
    (onChange: () => void) => {
      function notifyUnlessCovered(): void {
        const { routes, index } = navigation.getState();
        if (routes[index]?.key === routeKey) {
          onChange();
        }
      }
      const unsubscribers = [
        store.subscribe(notifyUnlessCovered),
        navigation.addListener('state', notifyUnlessCovered),
        // A swipe back reveals the screen before the navigation state changes.
        navigation.addListener('transitionStart', onChange),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [navigation, routeKey, store],
  );

  return useSyncExternalStore(subscribe, () => getContent(collectionId));
}
