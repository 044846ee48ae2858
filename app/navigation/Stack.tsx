import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import type { Route } from '@app/navigation/types';

export const Stack = createNativeStackNavigator();

/** Screens draw their own bars. */
export const STACK_OPTIONS = { headerShown: false } as const;

export function renderScreens(routes: readonly Route[]): ReactNode {
  return routes.map(({ name, component }) => (
    // `Route` has already matched each component's props to its name.
    <Stack.Screen
      key={name}
      name={name}
      component={component as ComponentType}
    />
  ));
}
