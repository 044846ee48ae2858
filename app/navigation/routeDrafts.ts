/**
 * A screen's unsaved input, stored with the navigation state as the `draft`
 * parameter of its route. It is read only when the state is stored, so typing
 * causes no navigation update.
 */
import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import type { NavigatorState } from '@app/navigation/navigationState';

type GetDraft = () => object | undefined;

const draftGettersByRouteKey = new Map<string, GetDraft>();

/** For a modal screen. `getDraft` must be stable, and return a JSON value or `undefined`. */
export function useRouteDraft(getDraft: GetDraft): void {
  const { key } = useRoute();
  useEffect(() => {
    draftGettersByRouteKey.set(key, getDraft);
    return () => void draftGettersByRouteKey.delete(key);
  }, [getDraft, key]);
}

/** Returns `root` with the current draft in the parameters of each modal that has one. */
export function addRouteDrafts(root: NavigatorState): NavigatorState {
  const routes = root.routes.map(route => {
    const getDraft = draftGettersByRouteKey.get(route.key ?? '');
    return getDraft
      ? { ...route, params: { ...route.params, draft: getDraft() } }
      : route;
  });
  return { ...root, routes };
}
