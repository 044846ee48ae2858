import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Field, Item } from '@data/model';
import { listItems } from '@data/shards';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';
import { createScreenServices } from '@dev/testing/screenServices';

import type { ItemParams } from '../routes';

interface EditorOptions extends Omit<ItemParams['ItemEditor'], 'collectionId'> {
  fields?: Field[];
  items?: Item[];
  locale?: string;
}

const VALUE = buildField('Value', { type: 'number', mandatory: true });
const STRUCK = buildField('Struck', { type: 'date' });
const GRADE = buildField('Grade');

function renderEditor({
  fields,
  items,
  locale,
  ...params
}: EditorOptions = {}): Promise<TestScreen> {
  return renderScreen(
    'ItemEditor',
    { collectionId: 'collection', ...params },
    {
      collections: [
        buildContent({ fields, items, containers: [buildContainer('Tray')] }),
      ],
      services: createScreenServices({ locale }),
    },
  );
}

function listStoredItems(app: TestScreen): readonly Item[] {
  return listItems(app.getContent() ?? { itemShards: [] });
}

async function saveAndClose(app: TestScreen): Promise<void> {
  await pressControl('Save');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
}

describe('validation', () => {
  it.each([
    ['spaces only', '   ', 'Name is required.'],
    ['121 letters', 'a'.repeat(121), 'Name can have up to 120 characters.'],
  ])('refuses a name of %s, and keeps it', async (_, name, message) => {
    await renderEditor();

    await enterText('Name', name);
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Name').props.value).toBe(name);
  });

  it.each(['я', '🪙'])('accepts a name of 120 × %s', async character => {
    const app = await renderEditor();

    await enterText('Name', character.repeat(120));
    await saveAndClose(app);

    expect(listStoredItems(app)).toMatchObject([
      { name: character.repeat(120) },
    ]);
  });

  it.each([
    { field: VALUE, text: '', message: /Value is required/ },
    { field: VALUE, text: '1,2,3', message: /Value must be a number/ },
    {
      field: STRUCK,
      text: '2023-02-29',
      message: /Struck must be a real date/,
    },
    {
      field: { ...GRADE, mandatory: true },
      text: '  ',
      message: /Grade is required/,
    },
  ])('refuses "$text" in $field.label', async ({ field, text, message }) => {
    const app = await renderEditor({ fields: [field] });

    await enterText('Name', 'Écu');
    await enterText(field.label, text);
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(listStoredItems(app)).toEqual([]);
  });

  it.each([
    { field: VALUE, text: '0', locale: 'en-US', expected: 0 },
    { field: VALUE, text: '12,50', locale: 'de-DE', expected: 12.5 },
    {
      field: STRUCK,
      text: '1794-10-15',
      locale: 'en-US',
      expected: '1794-10-15',
    },
  ])(
    'stores "$text" in $locale as $expected',
    async ({ field, text, locale, expected }) => {
      const app = await renderEditor({ fields: [field], locale });

      await enterText('Name', 'Écu');
      await enterText(field.label, text);
      await saveAndClose(app);

      expect(listStoredItems(app)[0]?.values).toEqual({ [field.id]: expected });
    },
  );

  it('demands the missing value of an incomplete item', async () => {
    await renderEditor({
      fields: [VALUE],
      items: [buildItem('Écu')],
      itemId: 'Écu',
    });

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Value is required.',
    );
  });
});

describe('inputs', () => {
  it('takes a date from the calendar', async () => {
    await renderEditor({ fields: [STRUCK] });

    await pressControl('Struck, Choose a date');
    await enterText('Calendar', '2024-03-01');

    expect(
      screen.getByRole('button', { name: 'Struck, 01 Mar 2024' }),
    ).toBeOnTheScreen();
  });

  it('suggests the earlier values of a text field', async () => {
    await renderEditor({
      fields: [GRADE],
      items: [buildItem('Écu', { values: { Grade: 'Very fine' } })],
    });

    fireEvent(screen.getByLabelText('Grade'), 'focus');
    await enterText('Grade', 'ver');
    await pressControl('Very fine');

    expect(screen.getByLabelText('Grade')).toHaveDisplayValue('Very fine');
  });

  it('scans a barcode into a text field', async () => {
    const { services } = await renderEditor({ fields: [buildField('ISBN')] });

    await pressControl('Scan a barcode into ISBN');
    await screen.findByTestId('scanner');
    await act(async () => services.scanner.codes.emit('9780140449136'));

    expect(screen.getByLabelText('ISBN')).toHaveDisplayValue('9780140449136');
  });

  it("completes a tag from the collection's tags", async () => {
    await renderEditor({
      items: [buildItem('Stew', { tags: ['beef', 'homemade'] })],
    });

    await enterText('Add a tag', 'be');
    expect(screen.queryByRole('button', { name: 'homemade' })).toBeNull();
    await pressControl('beef');

    expect(
      screen.getByRole('button', { name: 'Remove beef' }),
    ).toBeOnTheScreen();
  });

  it('saves typed tags in lower case, once each, the unfinished one included', async () => {
    const app = await renderEditor();

    await enterText('Name', 'Écu');
    await enterText('Add a tag', 'Rare, rare, Silver');
    await saveAndClose(app);

    expect(listStoredItems(app)[0]?.tags).toEqual(['rare', 'silver']);
  });

  it('keeps a tag that is too long in the input, with an error', async () => {
    await renderEditor();

    await enterText('Add a tag', 'a'.repeat(31));
    fireEvent(screen.getByLabelText('Add a tag'), 'submitEditing');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A tag can have up to 30 characters.',
    );
    expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue(
      'a'.repeat(31),
    );
  });
});

describe('saving', () => {
  it('sends only the changed fields', async () => {
    const item = buildItem('Écu', {
      description: 'Worn',
      values: { Value: 3, Struck: '2024-03-01' },
      tags: ['rare'],
    });
    const app = await renderEditor({
      fields: [VALUE, STRUCK],
      items: [item],
      itemId: item.id,
    });

    await enterText('Value', '4');
    await saveAndClose(app);

    await waitFor(() =>
      expect(
        app.listPushedEdits().map(edit => Object.keys(edit.changes ?? {})),
      ).toEqual([['values.Value']]),
    );
  });

  it('creates one item for a double tap', async () => {
    const app = await renderEditor();
    await enterText('Name', 'Écu');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitFor(() => expect(app.listPushedEdits()).toHaveLength(1));
  });

  it('keeps the form when the device cannot store the edit', async () => {
    const app = await renderEditor();
    await enterText('Name', 'Écu');
    app.services.keyValueStorage.failures.failNext('setMany');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Couldn't save on this device/,
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Écu');
  });

  it('starts the next item blank, in the same container', async () => {
    const app = await renderEditor({ containerId: 'Tray' });

    await enterText('Name', 'Écu');
    await pressControl('Save and add another');
    await screen.findByText('Saved “Écu”.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    await enterText('Name', 'Sou');
    await saveAndClose(app);

    expect(listStoredItems(app).map(item => item.containerId)).toEqual([
      'Tray',
      'Tray',
    ]);
  });

  it('saves a duplicate as a new item with the same values', async () => {
    const original = buildItem('Écu', {
      containerId: 'Tray',
      values: { Value: 3 },
      tags: ['rare'],
    });
    const app = await renderEditor({
      fields: [VALUE],
      items: [original],
      duplicatedItemId: original.id,
    });

    await saveAndClose(app);

    const copy = listStoredItems(app).find(item => item.id !== original.id);
    expect(copy).toEqual({ ...original, id: expect.any(String) });
  });
});
