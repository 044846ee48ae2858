import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { useIsTablet } from '@app/hooks/useIsTablet';
import type { StackNavigation } from '@app/navigation/types';

/**
 * Returns a function that shows a container. On a phone it goes back to that
 * container when it is in the stack, and pushes it otherwise. On a tablet one
 * split view shows every container, so only its selection changes.
 */
export function useOpenContainer(
  collectionId: string,
): (containerId: string | null) => void {
  const navigation = useNavigation<StackNavigation>();
  const isTablet = useIsTablet();

  return useCallback(
    containerId => {
      const params = { collectionId, containerId };
      if (isTablet) {
        navigation.popTo('Container', params);
        return;
      }
      const { routes } = navigation.getState();
      const distance = [...routes]
        .reverse()
        .findIndex(
          route =>
            route.name === 'Container' && shallowEqual(route.params, params),
        );
      if (distance === -1) {
        navigation.push('Container', params);
      } else if (distance > 0) {
        navigation.pop(distance);
      }
    },
    [collectionId, isTablet, navigation],
  );
}
