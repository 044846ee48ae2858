import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Container } from '@data/model';
import { listChildren } from '@data/tree';
import { pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContainer, buildContent } from '@dev/testing/rows';

function openOrder(containers: Container[]) {
  const content = buildContent({ containers });
  return renderScreen(
    'ContainerOrder',
    { collectionId: content.collection.id, parentId: null },
    { collections: [content] },
  );
}

function listNames(app: TestScreen): string[] {
  return listChildren(app.getContent()!.containers, null).map(
    ({ name }) => name,
  );
}

test('a moved container keeps its new position', async () => {
  const app = await openOrder([
    buildContainer('Attic'),
    buildContainer('Garage'),
  ]);

  // `userEvent.press` holds for a real interval, which on a slow machine starts a drag.
  fireEvent.press(await screen.findByLabelText('Reorder Garage'));
  await pressControl('Move to top');

  await waitFor(() => expect(listNames(app)).toEqual(['Garage', 'Attic']));
});

test('"A to Z" restores the order by name', async () => {
  const app = await openOrder([
    buildContainer('Attic', null, { sortIndex: 2 }),
    buildContainer('Garage', null, { sortIndex: 1 }),
  ]);

  await pressControl('A to Z');

  await waitFor(() => expect(listNames(app)).toEqual(['Attic', 'Garage']));
});

test('a failed save shows on the screen', async () => {
  const app = await openOrder([
    buildContainer('Attic', null, { sortIndex: 1 }),
  ]);
  await screen.findByText('Attic');
  app.services.keyValueStorage.failures.failNext('setMany');

  await pressControl('A to Z');

  expect(
    await screen.findByText(/Couldn't save on this device/),
  ).toBeOnTheScreen();
});
