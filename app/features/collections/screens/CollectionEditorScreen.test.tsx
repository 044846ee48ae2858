import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import { buildContent } from '@dev/testing/rows';

async function chooseTemplate(name: RegExp): Promise<void> {
  await pressControl(/^Template/);
  await pressControl(name, 'radio');
}

it('requires a name', async () => {
  await renderScreen('CollectionEditor', {});

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Name is required.',
  );
});

it('takes its name and icon from a template', async () => {
  await renderScreen('CollectionEditor', { templateId: 'books' });

  await chooseTemplate(/^Freezer/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Freezer');
  expect(screen.getByRole('radio', { name: 'Snowflake' })).toBeChecked();
});

it('keeps a typed name when the template changes', async () => {
  await renderScreen('CollectionEditor', {});

  await enterText('Name', 'Garage');
  await chooseTemplate(/^Freezer/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garage');
});

it('sends only what changed in an existing collection', async () => {
  const app = await renderScreen(
    'CollectionEditor',
    { collectionId: 'collection' },
    { collections: [buildContent({})] },
  );

  await pressControl('teal', 'radio');
  await pressControl('Save');

  await waitFor(() =>
    expect(
      app.listPushedEdits().map(edit => Object.keys(edit.changes ?? {})),
    ).toEqual([['color']]),
  );
});

it("clears the name's error when a template fills it", async () => {
  await renderScreen('CollectionEditor', {});
  await pressControl('Save');
  await screen.findByRole('alert');

  await chooseTemplate(/^Freezer/);

  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});
