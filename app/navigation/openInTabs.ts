import type { NavigationAction } from '@react-navigation/native';

import {
  getFocusedTab,
  type NavigatorState,
  pushOnTab,
  showTabRoot,
  type StateRoute,
} from '@app/navigation/navigationState';
import { findRoute } from '@app/navigation/routes';
import { TABS } from '@app/navigation/tabs';

/**
 * An action bubbles only to parent navigators, so a modal cannot reach a tab's
 * stack, nor one tab another's first screen. This completes such an action,
 * and returns `root` for any other.
 */
export function openInTabs(
  root: NavigatorState,
  { payload }: NavigationAction,
): NavigatorState {
  const { name = '', params } = (payload ?? {}) as Partial<StateRoute>;
  const tab = TABS.find(({ rootName }) => rootName === name);
  if (tab) {
    return showTabRoot(root, tab);
  }
  return findRoute(name)?.presentation === 'push'
    ? pushOnTab(root, getFocusedTab(root), { name, params })
    : root;
}
