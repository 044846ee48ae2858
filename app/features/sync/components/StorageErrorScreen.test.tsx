import { screen, userEvent } from '@testing-library/react-native';

import { getQueueManifestKey } from '@app/storage/keys';
import type { FakeServices } from '@dev/fakes';
import { renderApp } from '@dev/testing/render';
import { TEST_USER } from '@dev/testing/runtime';
import { createScreenServices } from '@dev/testing/screenServices';

const MANIFEST_KEY = getQueueManifestKey(TEST_USER.id);

async function renderWithDamagedQueue(): Promise<FakeServices> {
  const services = createScreenServices();
  await services.keyValueStorage.setMany({ [MANIFEST_KEY]: '{' });
  await renderApp({ services });
  return services;
}

test('opens the app when Retry can read the queue', async () => {
  const services = await renderWithDamagedQueue();
  await services.keyValueStorage.removeMany([MANIFEST_KEY]);

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
});

test('erases an unreadable queue once the user confirms', async () => {
  const services = await renderWithDamagedQueue();

  await userEvent.press(
    screen.getByRole('button', { name: 'Erase and sign out' }),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Erase' }));

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(await services.keyValueStorage.getAllKeys()).not.toContain(
    MANIFEST_KEY,
  );
});
