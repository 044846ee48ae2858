import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectCollections } from '@app/features/sync/selectors';
import type { CollectionContent, Role } from '@data/model';
import { listItems } from '@data/shards';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildField } from '@dev/testing/rows';
import { buildWorkbook, encodeFile } from '@dev/testing/spreadsheets';

const LINES = ['Title,Maker,Price', 'Lamp,Anglepoise,€12.50', 'Rug,Ikea,€30'];

function buildCoins(role: Role = 'OWNER'): CollectionContent {
  const content = buildContent({ fields: [buildField('Maker')] });
  return { ...content, collection: { ...content.collection, role } };
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openImport(
  file: string[] | Uint8Array,
  content?: CollectionContent,
): Promise<TestScreen> {
  const app = await renderScreen(
    'Import',
    { collectionId: content?.collection.id },
    { collections: content ? [content] : [] },
  );
  app.services.documentPicker.queueDocument({
    name: 'my_things.csv',
    bytes: encodeFile(file),
  });
  pressButton('Choose a file');
  return app;
}

async function confirmImport(
  app: TestScreen,
  itemCountText: string,
): Promise<void> {
  fireEvent.press(
    await screen.findByRole('button', {
      name: `Import ${itemCountText}`,
      disabled: false,
    }),
  );
  await waitFor(() => expect(app.getCurrentRoute()?.name).not.toBe('Import'));
}

function listNames(app: TestScreen): string[] {
  return listItems(app.getContent()!)
    .map(item => item.name)
    .sort();
}

describe('ImportScreen', () => {
  it('previews the items, and saves nothing before the confirmation', async () => {
    const app = await openImport(LINES, buildCoins());

    expect(await screen.findByText('Lamp')).toBeOnTheScreen();
    expect(listNames(app)).toEqual([]);
  });

  it('creates a collection that is named for the file', async () => {
    const app = await openImport(LINES);

    await confirmImport(app, '2 items');

    expect(selectCollections(app.runtime.store.getState())).toMatchObject([
      { name: 'My things', itemCount: 2 },
    ]);
  });

  it('requires a name for a new collection', async () => {
    await openImport(LINES);

    fireEvent.changeText(await screen.findByLabelText('Collection name'), ' ');
    fireEvent.press(
      await screen.findByRole('button', { name: 'Import 2 items' }),
    );

    expect(await screen.findByText('Name is required.')).toBeOnTheScreen();
  });

  it('imports with the mapping that the user chose', async () => {
    const app = await openImport(LINES, buildCoins());

    fireEvent.press(
      await screen.findByRole('button', { name: 'Maker, Maker' }),
    );
    fireEvent.press(screen.getByRole('radio', { name: /Name/ }));
    await confirmImport(app, '2 items');

    expect(listNames(app)).toEqual(['Anglepoise', 'Ikea']);
  });

  it('waits for the answer to an ambiguous date', async () => {
    const app = await openImport(
      ['Name,Bought', 'Lamp,03/04/2021'],
      buildCoins(),
    );

    expect(
      await screen.findByRole('button', { name: 'Import 1 item' }),
    ).toBeDisabled();
    fireEvent.press(screen.getByRole('radio', { name: '4 March 2021' }));
    await confirmImport(app, '1 item');

    expect(Object.values(listItems(app.getContent()!)[0].values)).toEqual([
      '2021-03-04',
    ]);
  });

  it('lists the rows that cannot be imported', async () => {
    await openImport([...LINES, ',Nobody,€1']);

    fireEvent.press(
      await screen.findByRole('button', { name: /1 row can't be imported/ }),
    );

    expect(await screen.findByText('Row 4 · Title')).toBeOnTheScreen();
    expect(screen.getByText('The name is empty.')).toBeOnTheScreen();
  });

  it('imports the sheet that the user chose', async () => {
    const workbook = await buildWorkbook({
      Coins: [['Name'], ['Sou']],
      Stamps: [['Name'], ['Penny Black']],
    });
    const app = await openImport(workbook, buildCoins());

    fireEvent.press(
      await screen.findByRole('button', { name: 'Sheet, Coins' }),
    );
    fireEvent.press(screen.getByRole('radio', { name: /Stamps/ }));
    await confirmImport(app, '1 item');

    expect(listNames(app)).toEqual(['Penny Black']);
  });

  it('keeps the first row when the user says that there are no headings', async () => {
    const app = await openImport(['Lamp,Brass', 'Rug,Wool'], buildCoins());

    fireEvent.press(
      await screen.findByRole('button', { name: 'Headings, Row 1' }),
    );
    fireEvent.press(screen.getByRole('radio', { name: /None/ }));
    await confirmImport(app, '2 items');

    expect(listNames(app)).toEqual(['Lamp', 'Rug']);
  });

  it('says why a file is refused', async () => {
    await openImport(['%PDF-1.7']);

    expect(await screen.findByText(/isn't a spreadsheet/)).toBeOnTheScreen();
  });

  it('keeps the mapping on screen when the save fails', async () => {
    const app = await openImport(LINES, buildCoins());
    const importButton = await screen.findByRole('button', {
      name: 'Import 2 items',
    });

    app.services.keyValueStorage.failures.failNext('setMany');
    fireEvent.press(importButton);

    expect(
      await screen.findByText(/Couldn't save on this device/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Price, Number' }),
    ).toBeOnTheScreen();
  });

  it('offers a writer no new field', async () => {
    await openImport(LINES, buildCoins('WRITE'));

    fireEvent.press(await screen.findByRole('button', { name: 'Price, Skip' }));

    expect(screen.getByRole('radio', { name: /Maker/ })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Number/ })).toBeNull();
  });

  it('offers a reader no import', async () => {
    await renderScreen(
      'Import',
      { collectionId: 'collection' },
      { collections: [buildCoins('READ')] },
    );

    expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
  });
});
