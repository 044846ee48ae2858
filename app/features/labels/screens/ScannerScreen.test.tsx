import { act, screen } from '@testing-library/react-native';

import { generateId } from '@data/ids';
import { buildLink } from '@data/links';
import { renderScreen } from '@dev/testing/render';
import { createScreenServices } from '@dev/testing/screenServices';

async function scanCode(code) {
  const app = await renderScreen('Scanner', undefined);
  await screen.findByTestId('scanner');
  await act(async () => app.services.scanner.codes.emit(code));
  return app;
}

it('opens the item of a label', async () => {
  const params = { collectionId: generateId(), itemId: generateId() };

  const app = await scanCode(buildLink({ type: 'item', ...params }));

  expect(app.getCurrentRoute()).toMatchObject({ name: 'ItemDetail', params });
});

it('says that another code is not a label', async () => {
  await scanCode('9780140449136');

  expect(screen.getByText(/isn't a Stowbook label/)).toBeOnTheScreen();
});

it('offers the settings when the camera is denied', async () => {
  const services = createScreenServices();
  services.permissions.camera = 'denied';

  await renderScreen('Scanner', undefined, { services });

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});
