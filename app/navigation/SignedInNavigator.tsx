import {
  type NavigationAction,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import type { PendingLink } from '@app/navigation/links';
import {
  getFocusedTab,
  pushOnTab,
  showTabRoot,
  type StateRoute,
} from '@app/navigation/navigationState';
import { findRoute, listRoutes } from '@app/navigation/routes';
import { renderScreens, Stack, STACK_OPTIONS } from '@app/navigation/Stack';
import { StartupScreen } from '@app/navigation/StartupScreen';
import { TabNavigator } from '@app/navigation/TabNavigator';
import { COLLECTIONS_TAB, TABS, TABS_ROUTE_NAME } from '@app/navigation/tabs';
import type { RootNavigationRef, RouteParams } from '@app/navigation/types';
import { updateRootState } from '@app/navigation/updateRootState';
import { useCloseRemovedCollections } from '@app/navigation/useCloseRemovedCollections';
import { useStoredState } from '@app/navigation/useStoredState';
import { useTheme } from '@app/theme';

interface SignedInNavigatorProps {
  userId: string;
  pendingLink: PendingLink;
}

/**
 * An action bubbles only to parent navigators, so a modal cannot reach a tab's
 * stack, nor one tab another's first screen. This completes those actions.
 */
function openInTabs(
  navigationRef: RootNavigationRef,
  { payload }: NavigationAction,
): void {
  const { name = '', params } = (payload ?? {}) as Partial<StateRoute>;
  const tab = TABS.find(({ rootName }) => rootName === name);
  if (tab) {
    updateRootState(navigationRef, root => showTabRoot(root, tab));
  } else if (findRoute(name)?.presentation === 'push') {
    updateRootState(navigationRef, root =>
      pushOnTab(root, getFocusedTab(root), { name, params }),
    );
  }
}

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
      onUnhandledAction={action => openInTabs(navigationRef, action)}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          {renderScreens(listRoutes('modal'))}
        </Stack.Group>
        <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
          {renderScreens(listRoutes('fullScreen'))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
