import { pressControl } from '@dev/testing/interactions';
import { renderScreen } from '@dev/testing/render';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';

const coins = buildContent({
  containers: [buildContainer('Europe'), buildContainer('France', 'Europe')],
  items: [buildItem('Ducat', { containerId: 'Europe' })],
});

test('a selection on a covered screen does not block the breadcrumb', async () => {
  const rootParams = { collectionId: coins.collection.id, containerId: null };
  const app = await renderScreen('Container', rootParams, {
    collections: [coins],
  });
  await pressControl(/^Europe/);
  await pressControl('More actions');
  await pressControl('Select items');
  await pressControl(/^France/);

  await pressControl(coins.collection.name, 'link');

  expect(app.getCurrentRoute()?.params).toEqual(rootParams);
});
