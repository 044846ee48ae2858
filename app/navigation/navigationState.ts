/**
 * Pure transformations of the root navigation state, which nests three levels:
 * the root stack (the tabs, then modals), the tabs, and one stack per tab.
 * Route keys are preserved, so a screen that remains open keeps its component state.
 */
import {
  COLLECTIONS_TAB,
  type Tab,
  TABS,
  TABS_ROUTE_NAME,
} from '@app/navigation/tabs';

export interface StateRoute {
  key?: string;
  name: string;
  params?: object;
  state?: NavigatorState;
}

export interface NavigatorState {
  index?: number;
  routes: StateRoute[];
}

function getTabsRoute(root: NavigatorState): StateRoute {
  return root.routes[0] ?? { name: TABS_ROUTE_NAME };
}

function getTabRoute(root: NavigatorState, tab: Tab): StateRoute {
  const tabRoutes = getTabsRoute(root).state?.routes;
  return (
    tabRoutes?.find(route => route.name === tab.name) ?? { name: tab.name }
  );
}

/** A tab that was never focused has no state yet. */
function getTabStack(root: NavigatorState, tab: Tab): StateRoute[] {
  return getTabRoute(root, tab).state?.routes ?? [{ name: tab.rootName }];
}

function buildStack(routes: StateRoute[]): NavigatorState {
  return { index: routes.length - 1, routes };
}

function buildRootState(
  root: NavigatorState,
  focusedTab: Tab,
  getStack: (tab: Tab) => StateRoute[],
  modals: StateRoute[],
): NavigatorState {
  const tabsState = {
    index: TABS.indexOf(focusedTab),
    routes: TABS.map(tab => ({
      ...getTabRoute(root, tab),
      state: buildStack(getStack(tab)),
    })),
  };
  return buildStack([{ ...getTabsRoute(root), state: tabsState }, ...modals]);
}

export function getFocusedTab(root: NavigatorState): Tab {
  const tabsState = getTabsRoute(root).state;
  const name = tabsState?.routes[tabsState.index ?? 0]?.name;
  return TABS.find(tab => tab.name === name) ?? COLLECTIONS_TAB;
}

/** Closes the modals, focuses `tab` and pushes `route` on its stack. */
export function pushOnTab(
  root: NavigatorState,
  tab: Tab,
  route: StateRoute,
): NavigatorState {
  const getStack = (otherTab: Tab): StateRoute[] => {
    const stack = getTabStack(root, otherTab);
    return otherTab === tab ? [...stack, route] : stack;
  };
  return buildRootState(root, tab, getStack, []);
}

/** Closes the modals, focuses `tab` and pops its stack to the first screen. */
export function showTabRoot(root: NavigatorState, tab: Tab): NavigatorState {
  const getStack = (otherTab: Tab): StateRoute[] => {
    const stack = getTabStack(root, otherTab);
    return otherTab === tab ? stack.slice(0, 1) : stack;
  };
  return buildRootState(root, tab, getStack, []);
}

/** Removes the modals and pushed screens for which `shouldRemove` returns true. */
export function removeRoutes(
  root: NavigatorState,
  shouldRemove: (route: StateRoute) => boolean,
): NavigatorState {
  const filterRoutes = (routes: StateRoute[]): StateRoute[] =>
    routes.filter(route => !shouldRemove(route));
  return buildRootState(
    root,
    getFocusedTab(root),
    tab => filterRoutes(getTabStack(root, tab)),
    filterRoutes(root.routes.slice(1)),
  );
}

/**
 * Closes every screen of `collectionId`. If the focused tab or a modal showed
 * one, the user returns to Collections. Returns `root` when none is open.
 */
export function closeCollectionScreens(
  root: NavigatorState,
  collectionId: string,
): NavigatorState {
  const isCollectionRoute = ({ params = {} }: StateRoute): boolean =>
    'collectionId' in params && params.collectionId === collectionId;

  const foregroundRoutes = [
    ...getTabStack(root, getFocusedTab(root)),
    ...root.routes,
  ];
  if (foregroundRoutes.some(isCollectionRoute)) {
    return showTabRoot(removeRoutes(root, isCollectionRoute), COLLECTIONS_TAB);
  }
  const isOpen = TABS.some(tab =>
    getTabStack(root, tab).some(isCollectionRoute),
  );
  return isOpen ? removeRoutes(root, isCollectionRoute) : root;
}
