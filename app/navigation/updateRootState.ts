import type { NavigatorState } from '@app/navigation/navigationState';
import type { RootNavigationRef } from '@app/navigation/types';

/** Applies `transform` to every navigator in one action. Does nothing before the root navigator mounts. */
export function updateRootState(
  navigationRef: RootNavigationRef,
  transform: (root: NavigatorState) => NavigatorState,
): void {
  const root = navigationRef.getRootState();
  const nextRoot = root && transform(root);
  if (nextRoot && nextRoot !== root) {
    navigationRef.resetRoot(nextRoot);
  }
}
