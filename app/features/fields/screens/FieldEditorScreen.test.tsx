import { screen, waitFor } from '@testing-library/react-native';

import type { Field, Item } from '@data/model';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';

const VALUE = buildField('Value', { type: 'number' });
const STRUCK = buildField('Struck', { type: 'date' });

function renderEditor(field?: Field, items: Item[] = []): Promise<TestScreen> {
  return renderScreen(
    'FieldEditor',
    { collectionId: 'collection', fieldId: field?.id },
    { collections: [buildContent({ fields: field && [field], items })] },
  );
}

async function saveField(app: TestScreen): Promise<Field | undefined> {
  await pressControl('Save');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
  return Object.values(app.getContent()?.fields ?? {})[0];
}

it('makes a new field searchable by default', async () => {
  const app = await renderEditor();

  await enterText('Label', 'Grade');

  expect(await saveField(app)).toMatchObject({
    label: 'Grade',
    type: 'string',
    searchable: true,
  });
});

it('requires a label', async () => {
  await renderEditor();

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Label is required.',
  );
});

it('previews the format as it changes', async () => {
  await renderEditor(VALUE);

  await enterText('Prefix', '€');
  await pressControl('Increase Decimals');
  await pressControl('Increase Decimals');

  expect(screen.getByText('€1,234.50')).toBeOnTheScreen();
});

it('sends only the changed option', async () => {
  const app = await renderEditor(VALUE);

  await pressControl('Count', 'switch');
  await saveField(app);

  await waitFor(() =>
    expect(
      app.listPushedEdits().map(edit => Object.keys(edit.changes ?? {})),
    ).toEqual([['isCount']]),
  );
});

it('stores the date pattern that the user meant', async () => {
  const app = await renderEditor(STRUCK);

  await enterText('Date pattern', 'DD/MM/YYYY');

  expect((await saveField(app))?.format.datePattern).toBe('dd/MM/yyyy');
});

it('refuses a date pattern that means nothing', async () => {
  await renderEditor(STRUCK);

  await enterText('Date pattern', "what's this");
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Date pattern can use d, M and y/,
  );
});

it('offers common date patterns', async () => {
  await renderEditor(STRUCK);

  await pressControl(/^Date style/);
  await pressControl(/^Mar 2024/, 'radio');

  expect(screen.getByLabelText('Date pattern')).toHaveDisplayValue('MMM yyyy');
});

it('deletes a field after saying how many values go with it', async () => {
  const app = await renderEditor(VALUE, [
    buildItem('Écu', { values: { Value: 0 } }),
    buildItem('Sou'),
  ]);

  await pressControl('Delete field');
  expect(screen.getByText(/removes its value from 1 item,/)).toBeOnTheScreen();
  await pressControl('Delete');

  await waitFor(() => expect(app.getContent()?.fields).toEqual({}));
});
