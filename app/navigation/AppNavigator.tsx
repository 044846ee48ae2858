import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useCurrentUser, useSessionStatus } from '@app/features/session/hooks';
import { StorageErrorScreen } from '@app/features/sync/components';
import { usePendingLink } from '@app/navigation/links';
import { listRoutes } from '@app/navigation/routes';
import { SignedInNavigator } from '@app/navigation/SignedInNavigator';
import { renderScreens, Stack, STACK_OPTIONS } from '@app/navigation/Stack';
import { StartupScreen } from '@app/navigation/StartupScreen';
import { useTheme } from '@app/theme';

/** Chooses the screens that the session allows. */
export function AppNavigator(): ReactNode {
  const status = useSessionStatus();
  const user = useCurrentUser();
  const pendingLink = usePendingLink();
  const { navigationTheme } = useTheme();

  if (status === 'starting') {
    return <StartupScreen />;
  }
  if (status === 'storageError') {
    return <StorageErrorScreen />;
  }
  if (status === 'signedIn' && user?.displayName) {
    return (
      <SignedInNavigator
        key={user.id}
        userId={user.id}
        pendingLink={pendingLink}
      />
    );
  }
  const presentation = status === 'signedIn' ? 'nameRequired' : 'signedOut';
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {renderScreens(listRoutes(presentation))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
