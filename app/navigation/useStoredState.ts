import { useEffect, useState } from 'react';

import type { NavigatorState } from '@app/navigation/navigationState';
import {
  clearNavigationState,
  loadNavigationState,
  saveNavigationState,
} from '@app/navigation/storedState';
import type { RootNavigationRef } from '@app/navigation/types';
import { useServices } from '@app/services';

interface StoredStateResult {
  isLoaded: boolean;
  initialState?: NavigatorState;
}

/**
 * Stores the navigation state while the app is in the background, where the
 * system may kill it, and loads the state that such a kill left behind.
 */
export function useStoredState(
  navigationRef: RootNavigationRef,
  userId: string,
): StoredStateResult {
  const services = useServices();
  const [result, setResult] = useState<StoredStateResult>({ isLoaded: false });

  useEffect(() => {
    void loadNavigationState(services, userId).then(initialState => {
      setResult({ isLoaded: true, initialState });
      // The state is restored once, so a screen that crashes cannot reopen in a loop.
      return initialState && clearNavigationState(services, userId);
    });
  }, [services, userId]);

  useEffect(
    () =>
      services.appState.subscribe(isForeground => {
        const state = navigationRef.current?.getRootState();
        if (isForeground) {
          void clearNavigationState(services, userId);
        } else if (state) {
          void saveNavigationState(services, userId, state);
        }
      }),
    [navigationRef, services, userId],
  );

  return result;
}
