import { setTimeout as sleep } from 'node:timers/promises';

import { afterEach } from '@jest/globals';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';

import type { Schemas, User } from '@app/api/types';
import { AppProviders } from '@app/AppProviders';
import { selectCollectionContent } from '@app/features/sync/selectors';
import { AppNavigator } from '@app/navigation/AppNavigator';
import { routes } from '@app/navigation/routes';
import type { RouteName, RouteParams } from '@app/navigation/types';
import type { AppRuntime } from '@app/redux/runtime';
import { createAppRuntime } from '@app/redux/runtime';
import type { CollectionContent } from '@data/model';
import type { FakeServices } from '@dev/fakes';

import { TEST_TOKEN, TEST_USER } from './runtime';
import { createScreenServices } from './screenServices';
import { storeSession } from './storeSession';
import { listPushedEdits, stubSyncRoutes } from './stubSyncRoutes';

const STARTUP_ROUND_COUNT = 3;

export interface RenderOptions {
  /** Pulled before the first render. One without a role is public. */
  collections?: readonly CollectionContent[];
  /** Overrides `TEST_USER`; `null` starts signed out. */
  user?: Partial<User> | null;
  /** Pass them to stub routes or deny permissions before the first render. */
  services?: FakeServices;
}

export interface TestApp {
  services: FakeServices;
  runtime: AppRuntime;
  /** What the screens show. The default ID is that of the first collection. */
  getContent(collectionId?: string): CollectionContent | undefined;
  listPushedEdits(): Schemas['Edit'][];
}

export interface TestScreen extends TestApp {
  /** The top route. It is `Previous` after the screen under test goes back. */
  getCurrentRoute(): { name: string; params?: object } | undefined;
}

const startedRuntimes: AppRuntime[] = [];

// The screens unmount first, and stopping a runtime then cancels the timers that would keep Jest alive.
afterEach(async () => {
  await cleanupAsync();
  for (const runtime of startedRuntimes.splice(0)) {
    await runtime.stop();
  }
});

async function renderWithRuntime(
  element: ReactElement,
  {
    collections = [],
    user = {},
    services = createScreenServices(),
  }: RenderOptions,
): Promise<TestApp> {
  stubSyncRoutes(services.transport, collections);
  if (user) {
    const session = { token: TEST_TOKEN, user: { ...TEST_USER, ...user } };
    await storeSession(services, session);
  }
  const runtime = createAppRuntime(services);
  startedRuntimes.push(runtime);
  await runtime.start();
  await runtime.syncLoop.waitUntilIdle();

  render(
    <AppProviders services={services} runtime={runtime}>
      {element}
    </AppProviders>,
  );
  // The navigators mount only after reading the stored state and the initial
  // link, and each `act` applies one round of such updates.
  for (let round = 0; round < STARTUP_ROUND_COUNT; round++) {
    await act(async () => {
      await runtime.syncLoop.waitUntilIdle();
      await sleep(0);
    });
  }
  return {
    services,
    runtime,
    getContent: (collectionId = collections[0]?.collection.id ?? '') =>
      selectCollectionContent(runtime.store.getState(), collectionId),
    listPushedEdits: () => listPushedEdits(services.transport),
  };
}

/** Renders the whole app, with its tabs, on the real store and sync loop. */
export function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  return renderWithRuntime(<AppNavigator />, options);
}

const Stack = createNativeStackNavigator();

function BlankScreen(): null {
  return null;
}

async function renderInStack(
  route: { name: string; params?: object },
  screens: readonly { name: string; component: unknown }[],
  options: RenderOptions,
): Promise<TestScreen> {
  const navigationRef = createNavigationContainerRef();
  const app = await renderWithRuntime(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ index: 1, routes: [{ name: 'Previous' }, route] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous" component={BlankScreen} />
        {screens.map(({ name, component }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
    options,
  );
  return { ...app, getCurrentRoute: () => navigationRef.getCurrentRoute() };
}

/** Renders one registered screen, in a stack from which it can open the others. */
export function renderScreen<Name extends RouteName>(
  name: Name,
  params: RouteParams[Name],
  options: RenderOptions = {},
): Promise<TestScreen> {
  return renderInStack({ name, params }, routes, options);
}

/** Renders `element` as a screen, with all of the app's providers. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<TestScreen> {
  const ElementScreen = (): ReactElement => element;
  const testScreen = { name: 'Test', component: ElementScreen };
  return renderInStack({ name: 'Test' }, [testScreen, ...routes], options);
}
