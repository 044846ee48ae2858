import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { ModalSnackbarContext } from '@app/components';
import { FocusedSnackbar } from '@app/navigation/FocusedSnackbar';
import type { PendingLink } from '@app/navigation/links';
import { pushOnTab } from '@app/navigation/navigationState';
import { openInTabs } from '@app/navigation/openInTabs';
import { listRoutes } from '@app/navigation/routes';
import { renderScreens, Stack, STACK_OPTIONS } from '@app/navigation/Stack';
import { StartupScreen } from '@app/navigation/StartupScreen';
import { TabNavigator } from '@app/navigation/TabNavigator';
import { COLLECTIONS_TAB, TABS_ROUTE_NAME } from '@app/navigation/tabs';
import type { RouteParams } from '@app/navigation/types';
import { updateRootState } from '@app/navigation/updateRootState';
import { useCloseRemovedCollections } from '@app/navigation/useCloseRemovedCollections';
import { useStoredState } from '@app/navigation/useStoredState';
import { useTheme } from '@app/theme';

interface SignedInNavigatorProps {
  userId: string;
  pendingLink: PendingLink;
}

const MODAL_SNACKBAR = <FocusedSnackbar />;

/** The tabs, with the modal screens above them. */
export function SignedInNavigator({
  userId,
  pendingLink: { destination, clear: clearLink },
}: SignedInNavigatorProps): ReactNode {
  const { navigationTheme } = useTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const { isLoaded, initialState } = useStoredState(navigationRef, userId);
  const [isReady, setIsReady] = useState(false);
  useCloseRemovedCollections(navigationRef, isReady);

  useEffect(() => {
    if (isReady && destination) {
      updateRootState(navigationRef, root =>
        pushOnTab(root, COLLECTIONS_TAB, destination),
      );
      clearLink();
    }
  }, [clearLink, destination, isReady, navigationRef]);

  if (!isLoaded) {
    return <StartupScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={() => setIsReady(true)}
      onUnhandledAction={action =>
        updateRootState(navigationRef, root => openInTabs(root, action))
      }
    >
      <ModalSnackbarContext value={MODAL_SNACKBAR}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
          <Stack.Group screenOptions={{ presentation: 'modal' }}>
            {renderScreens(listRoutes('modal'))}
          </Stack.Group>
          <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
            {renderScreens(listRoutes('fullScreen'))}
          </Stack.Group>
        </Stack.Navigator>
      </ModalSnackbarContext>
    </NavigationContainer>
  );
}
