/**
 * Keeps the open screens across a process death. Storage failures are reported
 * and otherwise ignored, because the fallback is to start at Collections.
 */
import {
  type NavigatorState,
  removeRoutes,
  type StateRoute,
} from '@app/navigation/navigationState';
import type { Services } from '@app/services/types';
import { getDocumentKey } from '@app/storage/keys';

/** After a longer absence, the user expects a fresh start. */
export const MAXIMUM_STATE_AGE_MS = 30 * 60 * 1000;

type StateServices = Pick<
  Services,
  'appVersion' | 'clock' | 'crashReporter' | 'keyValueStorage'
>;

interface StoredState {
  /** Route names and parameters can differ between versions. */
  appVersion: string;
  savedAt: number;
  state: NavigatorState;
}

function getStorageKey(userId: string): string {
  return getDocumentKey(userId, 'navigation');
}

/** A list of item IDs can exceed the storage's size limit for one value. */
function hasItemIds({ params = {} }: StateRoute): boolean {
  return 'itemIds' in params && params.itemIds !== undefined;
}

function reportError(services: StateServices, error: unknown): void {
  services.crashReporter.captureError(error, { source: 'navigationState' });
}

export async function loadNavigationState(
  services: StateServices,
  userId: string,
): Promise<NavigatorState | undefined> {
  const key = getStorageKey(userId);
  try {
    const json = (await services.keyValueStorage.getMany([key]))[key];
    const stored = json ? (JSON.parse(json) as StoredState) : undefined;
    const isCurrent =
      stored?.appVersion === services.appVersion &&
      services.clock.now() - stored.savedAt <= MAXIMUM_STATE_AGE_MS;
    return isCurrent ? stored.state : undefined;
  } catch (error) {
    reportError(services, error);
    return undefined;
  }
}

export async function saveNavigationState(
  services: StateServices,
  userId: string,
  state: NavigatorState,
): Promise<void> {
  const stored: StoredState = {
    appVersion: services.appVersion,
    savedAt: services.clock.now(),
    state: removeRoutes(state, hasItemIds),
  };
  await services.keyValueStorage
    .setMany({ [getStorageKey(userId)]: JSON.stringify(stored) })
    .catch(error => reportError(services, error));
}

export async function clearNavigationState(
  services: StateServices,
  userId: string,
): Promise<void> {
  await services.keyValueStorage
    .removeMany([getStorageKey(userId)])
    .catch(error => reportError(services, error));
}
