import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays, toCalendarDate } from '@data/dates';
import type { Field, Item, Role } from '@data/model';
import { withRole } from '@dev/testing/browse';
import { pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';

const PORTIONS = buildField('Portions', { type: 'number', isCount: true });

function renderDetail(
  fields: Field[],
  values: Item['values'],
  role: Role = 'OWNER',
): Promise<TestScreen> {
  const content = buildContent({
    fields,
    items: [buildItem('Soup', { values, tags: ['homemade'] })],
  });
  return renderScreen(
    'ItemDetail',
    { collectionId: 'collection', itemId: 'Soup' },
    {
      collections: [withRole(content, role)],
    },
  );
}

it("shows a value in its field's format", async () => {
  await renderDetail(
    [buildField('Value', { type: 'number' }, { prefix: '€', decimals: 2 })],
    { Value: 1234.5 },
  );

  expect(screen.getByText('€1,234.50')).toBeOnTheScreen();
});

it('marks an item that lacks a mandatory value', async () => {
  await renderDetail([buildField('Grade', { mandatory: true })], {});

  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
  expect(screen.getByText('Missing')).toBeOnTheScreen();
});

it('marks an overdue item', async () => {
  await renderDetail(
    [buildField('Use by', { type: 'date', isDueDate: true })],
    { 'Use by': addDays(toCalendarDate(Date.now()), -30) },
  );

  expect(screen.getByText(/days overdue/)).toBeOnTheScreen();
});

it('sends a step of an incomplete item as an increment', async () => {
  const app = await renderDetail(
    [PORTIONS, buildField('Grade', { mandatory: true })],
    { Portions: 4 },
  );

  await pressControl(/^Decrease Portions/);

  await waitFor(() =>
    expect(app.listPushedEdits()).toMatchObject([{ operation: 'increment' }]),
  );
});

it('shows that an offline change is pending', async () => {
  const app = await renderDetail([PORTIONS], { Portions: 4 });
  await act(async () => app.services.network.setOnline(false));

  await pressControl(/^Decrease Portions/);

  expect(await screen.findByText('1 pending')).toBeOnTheScreen();
});

it('searches for a tag', async () => {
  const app = await renderDetail([], {});

  await pressControl('Find items tagged homemade');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Search',
    params: { tags: ['homemade'] },
  });
});

it('goes back after deleting the item', async () => {
  const app = await renderDetail([], {});

  await pressControl('More actions');
  await pressControl('Delete');

  await waitFor(() =>
    expect(app.listPushedEdits()).toMatchObject([
      { operation: 'delete', entityId: 'Soup' },
    ]),
  );
  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

it('shows a reader no edit control', async () => {
  await renderDetail([PORTIONS], { Portions: 4 }, 'READ');
  expect(screen.queryByRole('button', { name: /Edit|Decrease/ })).toBeNull();

  await pressControl('More actions');

  expect(
    screen.queryByRole('button', { name: /Duplicate|Move|Delete/ }),
  ).toBeNull();
});

it('says so when the item does not exist', async () => {
  await renderScreen(
    'ItemDetail',
    { collectionId: 'collection', itemId: 'deleted' },
    { collections: [buildContent({})] },
  );

  expect(screen.getByText('This item is gone')).toBeOnTheScreen();
});
