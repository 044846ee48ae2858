import { act, screen } from '@testing-library/react-native';

import type { Schemas } from '@app/api/types';
import { pressControl } from '@dev/testing/interactions';
import type { TestScreen } from '@dev/testing/render';
import { renderScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';
import { createScreenServices } from '@dev/testing/screenServices';

const PATH = '/collections/collection/activity';

function buildCreation(name: string): Schemas['ActivityEntry'] {
  return {
    id: name,
    authorId: 'ben',
    authorDisplayName: 'Ben',
    createdAt: '2020-03-01T12:00:00Z',
    actions: [
      {
        entityType: 'item',
        operation: 'create',
        count: 1,
        subjects: [{ id: name, name }],
        changes: [],
      },
    ],
  };
}

/** Serves one page for each list of item names. Only the item "Écu" is live. */
function renderActivity(
  pages: string[][],
  itemId?: string,
): Promise<TestScreen> {
  const services = createScreenServices();
  services.transport.stubRoute(`GET ${PATH}`, ({ query }) => {
    const index = Number(query.cursor ?? 0);
    const body: Schemas['ActivityPage'] = {
      entries: (pages[index] ?? []).map(buildCreation),
      containerNames: {},
      nextCursor: index + 1 < pages.length ? String(index + 1) : null,
    };
    return { body };
  });
  return renderScreen(
    'Activity',
    { collectionId: 'collection', itemId },
    { services, collections: [buildContent({ items: [buildItem('Écu')] })] },
  );
}

test('an entry opens its item', async () => {
  const app = await renderActivity([['Écu']]);

  await pressControl(/Ben added “Écu”/);

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'ItemDetail',
    params: { itemId: 'Écu' },
  });
});

test('the entry of a deleted item is not a button', async () => {
  await renderActivity([['Franc']]);

  expect(await screen.findByText('Ben added “Franc”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Franc/ })).toBeNull();
});

test("requests only one item's history when opened from it", async () => {
  const app = await renderActivity([['Écu']], 'Écu');

  await screen.findByText('Ben added “Écu”');

  const request = app.services.transport.requests.find(
    ({ path }) => path === PATH,
  );
  expect(request?.query.itemId).toBe('Écu');
});

test('loads the next page at the end of the list', async () => {
  await renderActivity([['Écu'], ['Franc']]);

  expect(await screen.findByText('Ben added “Franc”')).toBeOnTheScreen();
});

test('says so when there is no activity', async () => {
  await renderActivity([[]]);

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('keeps the entries and warns when the connection is lost', async () => {
  const app = await renderActivity([['Écu']]);
  await screen.findByText('Ben added “Écu”');

  await act(async () => app.services.network.setOnline(false));

  expect(screen.getByText('This list may be out of date.')).toBeOnTheScreen();
  expect(screen.getByText('Ben added “Écu”')).toBeOnTheScreen();
});
