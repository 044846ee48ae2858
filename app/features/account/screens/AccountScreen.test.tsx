import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveEdits } from '@app/features/sync/editCommands';
import { draftItemCreate } from '@data/edits/drafts';
import { renderScreen } from '@dev/testing/render';
import { buildContent } from '@dev/testing/rows';
import { TEST_USER } from '@dev/testing/runtime';

it('changes the display name', async () => {
  const { services } = await renderScreen('Account', undefined);
  services.transport.stubRoute('PATCH /account', ({ body }) => ({
    body: { ...TEST_USER, ...body },
  }));

  fireEvent.press(screen.getByRole('button', { name: /^Name/ }));
  fireEvent.changeText(screen.getByDisplayValue('Ana'), ' Ana Silva ');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(
    await screen.findByRole('button', { name: /Ana Silva/ }),
  ).toBeOnTheScreen();
});

it('signs out without asking when everything is synced', async () => {
  const { services } = await renderScreen('Account', undefined);

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  await waitFor(async () =>
    expect(await services.keychain.getToken()).toBeNull(),
  );
});

it('asks before signing out with a pending edit', async () => {
  const { runtime, services } = await renderScreen('Account', undefined, {
    collections: [buildContent({})],
  });
  await act(async () => {
    services.network.setOnline(false);
    await saveEdits(
      runtime,
      'collection',
      draftItemCreate('coin', { name: 'Coin' }),
    );
  });

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(
    await screen.findByText(/has 1 change that didn't sync/),
  ).toBeOnTheScreen();
});
