import {
  closeCollectionScreens,
  getFocusedTab,
  type NavigatorState,
  pushOnTab,
  showTabRoot,
  type StateRoute,
} from '@app/navigation/navigationState';
import { COLLECTIONS_TAB, type Tab, TABS } from '@app/navigation/tabs';

const EXPLORE_TAB = TABS[1];
const initialState: NavigatorState = { routes: [{ name: 'Tabs' }] };
const coins = {
  key: 'a',
  name: 'Container',
  params: { collectionId: 'coins' },
};
const books = {
  key: 'b',
  name: 'Container',
  params: { collectionId: 'books' },
};
const coinEditor = { name: 'ItemEditor', params: { collectionId: 'coins' } };

function addModal(root: NavigatorState, modal: StateRoute): NavigatorState {
  return { routes: [...root.routes, modal] };
}

function listPushedRoutes(root: NavigatorState, tab: Tab): StateRoute[] {
  const tabRoute = root.routes[0]?.state?.routes[TABS.indexOf(tab)];
  return tabRoute?.state?.routes.slice(1) ?? [];
}

test('a screen is pushed on a tab that was never focused', () => {
  const state = pushOnTab(initialState, EXPLORE_TAB, coins);

  expect(getFocusedTab(state)).toBe(EXPLORE_TAB);
  expect(listPushedRoutes(state, EXPLORE_TAB)).toEqual([coins]);
});

test('pushing a screen closes the modals', () => {
  const state = pushOnTab(
    addModal(initialState, coinEditor),
    COLLECTIONS_TAB,
    coins,
  );

  expect(state.routes.map(route => route.name)).toEqual(['Tabs']);
});

test("showing a tab's root keeps the stacks of the other tabs", () => {
  const state = showTabRoot(
    pushOnTab(initialState, EXPLORE_TAB, books),
    COLLECTIONS_TAB,
  );

  expect(listPushedRoutes(state, EXPLORE_TAB)).toEqual([books]);
});

describe('closeCollectionScreens', () => {
  test("closes the collection's modals and pushed screens", () => {
    const open = addModal(
      pushOnTab(initialState, COLLECTIONS_TAB, coins),
      coinEditor,
    );

    const state = closeCollectionScreens(open, 'coins');

    expect(state.routes).toHaveLength(1);
    expect(listPushedRoutes(state, COLLECTIONS_TAB)).toEqual([]);
  });

  test('returns to Collections from the tab that showed the collection', () => {
    const open = pushOnTab(initialState, EXPLORE_TAB, coins);

    const state = closeCollectionScreens(open, 'coins');

    expect(getFocusedTab(state)).toBe(COLLECTIONS_TAB);
  });

  test('keeps the focus when only a background tab showed the collection', () => {
    const open = pushOnTab(
      pushOnTab(initialState, COLLECTIONS_TAB, coins),
      EXPLORE_TAB,
      books,
    );

    const state = closeCollectionScreens(open, 'coins');

    expect(getFocusedTab(state)).toBe(EXPLORE_TAB);
    expect(listPushedRoutes(state, COLLECTIONS_TAB)).toEqual([]);
  });

  test('returns the same state when the collection is not open', () => {
    const open = pushOnTab(initialState, COLLECTIONS_TAB, books);

    expect(closeCollectionScreens(open, 'coins')).toBe(open);
  });
});
