/**
 * Keeps the open screens across a process death and an expired session. Storage failures
 * are reported and otherwise ignored, because the fallback is to start at Collections.
 */
import {
  type NavigatorState,
  removeRoutes,
  type StateRoute,
} from '@app/navigation/navigationState';
import type { Services } from '@app/services/types';
import { getDocumentKey } from '@app/storage/keys';
import { createMutex } from '@app/storage/mutex';

/** After a longer absence the user expects a fresh start, unless a screen holds a draft. */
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

/** The storage does not order concurrent calls, and a permission prompt causes a clear just before a save. */
const runExclusive = createMutex();

function getStorageKey(userId: string): string {
  return getDocumentKey(userId, 'navigation');
}

/** A list of item IDs can exceed the storage's size limit for one value. */
function hasItemIds({ params = {} }: StateRoute): boolean {
  return 'itemIds' in params && params.itemIds !== undefined;
}

function hasDraft({ params = {} }: StateRoute): boolean {
  return 'draft' in params && params.draft !== undefined;
}

function isRestorable(
  { appVersion, clock }: StateServices,
  stored: StoredState,
): boolean {
  const isRecent = clock.now() - stored.savedAt <= MAXIMUM_STATE_AGE_MS;
  return (
    stored.appVersion === appVersion &&
    (isRecent || stored.state.routes.some(hasDraft))
  );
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
    const { [key]: json } = await runExclusive(() =>
      services.keyValueStorage.getMany([key]),
    );
    const stored = json ? (JSON.parse(json) as StoredState) : undefined;
    return stored && isRestorable(services, stored) ? stored.state : undefined;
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
  const entries = { [getStorageKey(userId)]: JSON.stringify(stored) };
  await runExclusive(() => services.keyValueStorage.setMany(entries)).catch(
    error => reportError(services, error),
  );
}

export async function clearNavigationState(
  services: StateServices,
  userId: string,
): Promise<void> {
  const keys = [getStorageKey(userId)];
  await runExclusive(() => services.keyValueStorage.removeMany(keys)).catch(
    error => reportError(services, error),
  );
}
