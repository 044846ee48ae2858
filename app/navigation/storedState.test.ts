import { setTimeout as sleep } from 'node:timers/promises';

import { pushOnTab } from '@app/navigation/navigationState';
import {
  clearNavigationState,
  loadNavigationState,
  MAXIMUM_STATE_AGE_MS,
  saveNavigationState,
} from '@app/navigation/storedState';
import { COLLECTIONS_TAB } from '@app/navigation/tabs';
import { createFakeServices, createManualClock } from '@dev/fakes';

const state = pushOnTab({ routes: [{ name: 'Tabs' }] }, COLLECTIONS_TAB, {
  name: 'AllItems',
  params: { collectionId: 'coins' },
});

async function createStoredState(storedState = state) {
  const clock = createManualClock();
  const services = createFakeServices({ clock });
  await saveNavigationState(services, 'ana', storedState);
  return { clock, services };
}

test('a recent state is restored', async () => {
  const { services } = await createStoredState();

  expect(await loadNavigationState(services, 'ana')).toEqual(state);
});

test('an expired state is ignored', async () => {
  const { clock, services } = await createStoredState();

  clock.advanceTime(MAXIMUM_STATE_AGE_MS + 1);

  expect(await loadNavigationState(services, 'ana')).toBeUndefined();
});

test('a state with a draft does not expire', async () => {
  const editorRoute = {
    name: 'ItemEditor',
    params: { draft: { name: 'Écu' } },
  };
  const { clock, services } = await createStoredState({
    routes: [...state.routes, editorRoute],
  });

  clock.advanceTime(MAXIMUM_STATE_AGE_MS + 1);

  expect((await loadNavigationState(services, 'ana'))?.routes).toContainEqual(
    editorRoute,
  );
});

test('a slow clear does not remove the state that is saved after it', async () => {
  const services = createFakeServices();
  const { removeMany } = services.keyValueStorage;
  services.keyValueStorage.removeMany = keys =>
    sleep(0).then(() => removeMany(keys));

  await Promise.all([
    clearNavigationState(services, 'ana'),
    saveNavigationState(services, 'ana', state),
  ]);

  expect(await loadNavigationState(services, 'ana')).toEqual(state);
});

test("another user's state is ignored", async () => {
  const { services } = await createStoredState();

  expect(await loadNavigationState(services, 'ben')).toBeUndefined();
});

test("another app version's state is ignored", async () => {
  const { services } = await createStoredState();

  const updatedServices = { ...services, appVersion: '99.0.0' };

  expect(await loadNavigationState(updatedServices, 'ana')).toBeUndefined();
});

test('a failed read gives no state', async () => {
  const { services } = await createStoredState();

  services.keyValueStorage.failures.failNext('getMany');

  expect(await loadNavigationState(services, 'ana')).toBeUndefined();
});

test('a route with a list of item IDs is not stored', async () => {
  const exportRoute = { name: 'Export', params: { itemIds: ['ducat'] } };
  const { services } = await createStoredState({
    routes: [...state.routes, exportRoute],
  });

  expect(await loadNavigationState(services, 'ana')).toEqual(state);
});
