import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import type { Schemas } from '@app/api/types';
import type { Role } from '@data/model';
import type { FakeServices } from '@dev/fakes';
import { pressControl } from '@dev/testing/interactions';
import type { TestScreen } from '@dev/testing/render';
import { renderScreen } from '@dev/testing/render';
import { buildContent } from '@dev/testing/rows';
import { createScreenServices } from '@dev/testing/screenServices';

type TrashEntry = Schemas['TrashEntry'];

const ROUTE = 'GET /collections/collection/trash';

function createServices(entries: Partial<TrashEntry>[]): FakeServices {
  const services = createScreenServices();
  const now = services.clock.now();
  const page: Schemas['TrashPage'] = {
    nextCursor: null,
    entries: entries.map(entry => ({
      type: 'container',
      id: 'france',
      name: 'France',
      deletedAt: new Date(now).toISOString(),
      expiresAt: addDays(now, 30).toISOString(),
      deletedByDisplayName: 'Ben',
      parentName: 'Europe',
      itemCount: 12,
      containerCount: 1,
      ...entry,
    })),
  };
  services.transport.stubRoute(ROUTE, { body: page });
  return services;
}

function renderTrash(
  services: FakeServices,
  role: Role = 'WRITE',
): Promise<TestScreen> {
  const content = buildContent({});
  return renderScreen(
    'Trash',
    { collectionId: 'collection' },
    {
      services,
      collections: [
        { ...content, collection: { ...content.collection, role } },
      ],
    },
  );
}

test('shows what a container holds, who deleted it and the days left', async () => {
  await renderTrash(createServices([{}]));

  expect(
    await screen.findByText('12 items · 1 container · From Europe'),
  ).toBeOnTheScreen();
  expect(screen.getByText('30 days left · By Ben')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('Restore sends the edit and removes the row', async () => {
  const app = await renderTrash(createServices([{}]));

  await pressControl('Restore France');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
  await waitFor(() =>
    expect(app.listPushedEdits()).toMatchObject([
      { entityType: 'container', entityId: 'france', operation: 'restore' },
    ]),
  );
});

test('keeps the row when the restoration cannot be stored', async () => {
  const app = await renderTrash(createServices([{}]));
  app.services.keyValueStorage.failures.failNext('setMany');

  await pressControl('Restore France');

  expect(screen.getByText('France')).toBeOnTheScreen();
  expect(app.listPushedEdits()).toEqual([]);
});

test('a reader has no Restore button', async () => {
  await renderTrash(createServices([{}]), 'READ');

  expect(await screen.findByText('France')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore France' })).toBeNull();
});

test('Retry loads the list after a failure', async () => {
  const services = createScreenServices();
  await renderTrash(services);
  await screen.findByText(/Can't reach server/);
  services.transport.stubRoute(ROUTE, {
    body: { entries: [], nextCursor: null },
  });

  await pressControl('Retry');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});
