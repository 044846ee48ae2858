import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';

const params = { collectionId: 'collection', containerId: null };
const content = buildContent({
  containers: [buildContainer('Europe'), buildContainer('France', 'Europe')],
  fields: [
    buildField('Value', { type: 'number', showTotal: true }, { prefix: '€' }),
  ],
  items: [
    buildItem('a', { containerId: 'Europe', values: { Value: 1000 } }),
    buildItem('b', { containerId: 'France', values: { Value: 500 } }),
  ],
});

it('charts the chosen field by container', async () => {
  await renderScreen('Summary', params, { collections: [content] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Value' }));

  expect(
    screen.getByRole('button', { name: 'Europe, €1,500' }),
  ).toBeOnTheScreen();
});

it("opens a container's own summary from its bar", async () => {
  await renderScreen('Summary', params, { collections: [content] });

  fireEvent.press(screen.getByRole('button', { name: 'Europe, 2' }));

  expect(await screen.findByText('Everything in Europe')).toBeOnTheScreen();
});

it('says when the collection cannot be loaded', async () => {
  await renderScreen('Summary', params);

  expect(await screen.findByText(/load this collection/)).toBeOnTheScreen();
});
