import { fireEvent, screen } from '@testing-library/react-native';

import type { StubResponse } from '@dev/fakes/transport';
import { renderScreen } from '@dev/testing/render';
import { createScreenServices } from '@dev/testing/screenServices';

function buildPage(name: string, nextCursor: string | null): StubResponse {
  const collection = {
    id: name,
    name,
    description: '',
    icon: 'archive',
    color: 'blue',
    itemCount: 5214,
    ownerDisplayName: 'Ben',
    coverPhotoIds: [],
  };
  return { body: { collections: [collection], nextCursor } };
}

it('shows the owner and the item count', async () => {
  const services = createScreenServices();
  services.transport.stubRoute('GET /explore', buildPage('Coins', null));

  await renderScreen('Explore', undefined, { services });

  expect(await screen.findByText('Ben · 5,214 items')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const services = createScreenServices();
  services.transport.stubRoute('GET /explore', ({ query }) =>
    query.cursor ? buildPage('Stamps', null) : buildPage('Coins', 'next'),
  );
  await renderScreen('Explore', undefined, { services });

  fireEvent(await screen.findByText('Coins'), 'endReached');

  expect(await screen.findByText('Stamps')).toBeOnTheScreen();
});

it('keeps the loaded pages when the next page fails', async () => {
  const services = createScreenServices();
  services.transport.stubRoute('GET /explore', ({ query }) =>
    query.cursor ? { status: 503 } : buildPage('Coins', 'next'),
  );
  await renderScreen('Explore', undefined, { services });

  fireEvent(await screen.findByText('Coins'), 'endReached');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Coins')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const { services } = await renderScreen('Explore', undefined);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  services.transport.stubRoute('GET /explore', buildPage('Coins', null));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Coins')).toBeOnTheScreen();
});
