import { screen, userEvent } from '@testing-library/react-native';

import { draftUpdate } from '@data/edits/drafts';
import { renderScreen, type TestApp } from '@dev/testing/render';
import { FREEZER, SOUP_ID } from '@dev/testing/sync';
import { rejectPushes, saveInApp } from '@dev/testing/sync/screens';

async function renderWithRejectedEdit(): Promise<TestApp> {
  const app = await renderScreen('NotSaved', undefined, {
    collections: [FREEZER],
  });
  rejectPushes(app, 'forbidden');
  await saveInApp(
    app,
    draftUpdate('item', SOUP_ID, { description: 'Leek and potato' }),
  );
  return app;
}

test('shows the reason and what was typed', async () => {
  await renderWithRejectedEdit();

  expect(
    screen.getByText("You don't have permission to make this change."),
  ).toBeOnTheScreen();
  expect(screen.getByText('Leek and potato')).toBeOnTheScreen();
});

test('discards a change after asking', async () => {
  await renderWithRejectedEdit();

  await userEvent.press(screen.getByRole('button', { name: 'Discard Soup' }));
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('keeps a change when the user cancels', async () => {
  await renderWithRejectedEdit();

  await userEvent.press(screen.getByRole('button', { name: 'Discard Soup' }));
  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText('Leek and potato')).toBeOnTheScreen();
});

test('dismisses the notice that leads to it', async () => {
  const { runtime } = await renderWithRejectedEdit();

  expect(runtime.store.getState().notices).toEqual([]);
});
