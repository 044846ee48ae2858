import { screen, waitFor } from '@testing-library/react-native';

import * as formatting from '@data/formatting';
import type { Role } from '@data/model';
import { listRowNames, withRole } from '@dev/testing/browse';
import { pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';

const freezer = buildContent({
  fields: [
    buildField('Portions', { type: 'number', isCount: true, showInList: true }),
    buildField('Frozen on', { type: 'date', mandatory: true }),
  ],
  items: [
    buildItem('Peas', { values: { Portions: 4 } }),
    buildItem('Soup', { values: { Portions: 1 } }),
  ],
});

function openFreezer(role: Role = 'WRITE') {
  return renderScreen(
    'Container',
    { collectionId: freezer.collection.id, containerId: null },
    { collections: [withRole(freezer, role)] },
  );
}

afterEach(() => jest.restoreAllMocks());

test('one tap on an incomplete item sends an increment of -1', async () => {
  const app = await openFreezer();

  await pressControl('Decrease Portions of Peas');

  await waitFor(() =>
    expect(app.listPushedEdits()).toMatchObject([
      {
        entityId: 'Peas',
        operation: 'increment',
        changes: { 'values.Portions': { value: -1 } },
      },
    ]),
  );
});

test("a step re-renders only its item's row", async () => {
  await openFreezer();
  const formatRowValues = jest.spyOn(formatting, 'formatRowValues');

  await pressControl('Decrease Portions of Peas');
  await screen.findByText('3');

  expect(formatRowValues.mock.calls.map(([item]) => item)).toMatchObject([
    { id: 'Peas' },
  ]);
});

test('the last portion offers to remove the item', async () => {
  await openFreezer();

  await pressControl('Decrease Portions of Soup');
  await pressControl('Remove');

  await waitFor(() => expect(listRowNames('item-row')).toEqual(['Peas']));
});

test('a declined removal keeps the item at zero', async () => {
  await openFreezer();

  await pressControl('Decrease Portions of Soup');
  await pressControl('Keep');

  expect(screen.getByLabelText('Decrease Portions of Soup')).toBeDisabled();
});

test('a step that cannot be stored leaves the count and shows a notice', async () => {
  const app = await openFreezer();
  app.services.keyValueStorage.failures.failNext('setMany');

  await pressControl('Decrease Portions of Peas');

  await waitFor(() =>
    expect(app.runtime.store.getState().notices).toMatchObject([
      { text: expect.stringMatching(/^Couldn't save/) },
    ]),
  );
  expect(screen.getByText('4')).toBeOnTheScreen();
});

test('a reader sees the labelled count and no stepper', async () => {
  await openFreezer('READ');

  expect(screen.getByRole('button', { name: /Peas/ })).toHaveTextContent(
    /4Portions/,
  );
  expect(screen.queryByLabelText(/^Decrease/)).toBeNull();
});
