import { act, screen, waitFor } from '@testing-library/react-native';

import { listFields } from '@data/fields';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp, type TestApp } from '@dev/testing/render';
import { buildContainer, buildContent } from '@dev/testing/rows';

const COINS = buildContent({ containers: [buildContainer('Album')] });

async function openCoins(): Promise<TestApp> {
  const app = await renderApp({ collections: [COINS] });
  await pressControl(/^Coins/);
  return app;
}

async function killAndRelaunch({ services }: TestApp): Promise<TestApp> {
  await act(async () => services.appState.setForeground(false));
  await screen.unmountAsync();
  return renderApp({ collections: [COINS], services });
}

async function saveForm(): Promise<void> {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
}

test('a new container keeps its note', async () => {
  const killedApp = await openCoins();
  await pressControl('Add container');
  await enterText('Note', 'Top shelf');

  await killAndRelaunch(killedApp);

  expect(await screen.findByDisplayValue('Top shelf')).toBeOnTheScreen();
});

test('a new field keeps its label and its format', async () => {
  const killedApp = await openCoins();
  await pressControl('More actions');
  await pressControl('Settings');
  await pressControl(/^Fields/);
  await pressControl('Add field');
  await enterText('Label', 'Grade');
  await enterText('Suffix', '/70');

  const app = await killAndRelaunch(killedApp);
  await saveForm();

  expect(listFields(app.getContent()?.fields ?? {})).toMatchObject([
    { label: 'Grade', format: { suffix: '/70' } },
  ]);
});

test('a new collection keeps its template', async () => {
  const killedApp = await renderApp({ collections: [COINS] });
  await pressControl('New collection');
  await pressControl(/^Template/);
  await pressControl(/^Freezer/, 'radio');

  await killAndRelaunch(killedApp);

  expect(await screen.findByLabelText('Template, Freezer')).toBeOnTheScreen();
});

test('only the changed values are stored', async () => {
  const { services } = await openCoins();
  await pressControl('Add container');
  await enterText('Note', 'Top shelf');
  const setMany = jest.spyOn(services.keyValueStorage, 'setMany');

  await act(async () => services.appState.setForeground(false));

  expect(Object.values(setMany.mock.calls[0][0])[0]).toContain(
    '"draft":{"note":"Top shelf"}',
  );
});

test('Cancel still asks before discarding a restored form', async () => {
  const killedApp = await openCoins();
  await pressControl('Add container');
  await enterText('Note', 'Top shelf');
  await killAndRelaunch(killedApp);

  await pressControl('Cancel');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a restored form survives a second kill', async () => {
  const killedApp = await openCoins();
  await pressControl('Add container');
  await enterText('Note', 'Top shelf');

  await killAndRelaunch(await killAndRelaunch(killedApp));

  expect(await screen.findByDisplayValue('Top shelf')).toBeOnTheScreen();
});
