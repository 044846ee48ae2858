import { CommonActions, StackActions } from '@react-navigation/native';

import { pushOnTab, showTabRoot } from '@app/navigation/navigationState';
import { openInTabs } from '@app/navigation/openInTabs';
import { COLLECTIONS_TAB, TABS } from '@app/navigation/tabs';

const EXPLORE_TAB = TABS[1];
const tabs = showTabRoot({ routes: [{ name: 'Tabs' }] }, EXPLORE_TAB);
const tabsWithModal = { routes: [...tabs.routes, { name: 'Import' }] };

test('a pushed screen that a modal opens goes on the focused tab', () => {
  const params = { collectionId: 'coins' };

  const state = openInTabs(
    tabsWithModal,
    StackActions.replace('AllItems', params),
  );

  expect(state).toEqual(
    pushOnTab(tabs, EXPLORE_TAB, { name: 'AllItems', params }),
  );
});

test("another tab's first screen focuses that tab", () => {
  const state = openInTabs(tabsWithModal, StackActions.popTo('Collections'));

  expect(state).toEqual(showTabRoot(tabs, COLLECTIONS_TAB));
});

test('Back on the first screen changes nothing', () => {
  expect(openInTabs(tabs, CommonActions.goBack())).toBe(tabs);
});
