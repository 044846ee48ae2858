import { useEffect, useEffectEvent, useState } from 'react';

import { useSessionExpiredListener } from '@app/features/session/hooks';
import type { NavigatorState } from '@app/navigation/navigationState';
import { addRouteDrafts } from '@app/navigation/routeDrafts';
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
 * system may kill it, and when the session expires. Loads it for the same user.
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

  function saveState(): void {
    const root = navigationRef.current?.getRootState();
    if (root) {
      void saveNavigationState(services, userId, addRouteDrafts(root));
    }
  }

  const handleAppStateChange = useEffectEvent((isForeground: boolean) => {
    if (isForeground) {
      void clearNavigationState(services, userId);
    } else {
      saveState();
    }
  });
  useEffect(
    () =>
      services.appState.subscribe(isForeground =>
        handleAppStateChange(isForeground),
      ),
    [services],
  );
  useSessionExpiredListener(saveState);

  return result;
}
