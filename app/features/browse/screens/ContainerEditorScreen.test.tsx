import { screen, waitFor } from '@testing-library/react-native';

import type { RouteParams } from '@app/navigation/types';
import { listChildren } from '@data/tree';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContainer, buildContent } from '@dev/testing/rows';

const content = buildContent({ containers: [buildContainer('Garage')] });

function openEditor(params: Partial<RouteParams['ContainerEditor']>) {
  return renderScreen(
    'ContainerEditor',
    { collectionId: content.collection.id, ...params },
    { collections: [content] },
  );
}

async function saveAndClose(app: TestScreen): Promise<void> {
  await pressControl('Save');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
}

function listGarageChildren(app: TestScreen) {
  return listChildren(app.getContent()!.containers, 'Garage');
}

test('a container is added to its parent, with a note', async () => {
  const app = await openEditor({ parentId: 'Garage' });

  await enterText('Name', 'Shelf');
  await enterText('Note', 'By the door');
  await saveAndClose(app);

  expect(listGarageChildren(app)).toMatchObject([
    { name: 'Shelf', note: 'By the door' },
  ]);
});

test('a blank name gets an inline error', async () => {
  await openEditor({ parentId: null });

  await enterText('Name', '  ');
  await pressControl('Save');

  expect(await screen.findByText('Name is required.')).toBeOnTheScreen();
});

test('"Box 1" to "Box 40" are created in one step', async () => {
  const app = await openEditor({ parentId: 'Garage' });

  await enterText('Name', 'Box');
  await pressControl('Numbered series', 'switch');
  await enterText('To', '40');
  await saveAndClose(app);

  expect(listGarageChildren(app).map(({ name }) => name)).toEqual(
    Array.from({ length: 40 }, (_, index) => `Box ${index + 1}`),
  );
});

test('a series that ends before it starts gets an inline error', async () => {
  await openEditor({ parentId: null });

  await enterText('Name', 'Box');
  await pressControl('Numbered series', 'switch');
  await enterText('From', '20');
  await pressControl('Save');

  expect(
    await screen.findByText("To can't be less than From."),
  ).toBeOnTheScreen();
});

test('a rename sends only the name', async () => {
  const app = await openEditor({ containerId: 'Garage' });

  await enterText('Name', 'Shed');
  await saveAndClose(app);

  await waitFor(() => expect(app.listPushedEdits()).toHaveLength(1));
  expect(Object.keys(app.listPushedEdits()[0]!.changes!)).toEqual(['name']);
});
