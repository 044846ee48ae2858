import { screen } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
} from '@dev/testing/rows';

it('lists only the due items, with their container', async () => {
  const content = buildContent({
    containers: [buildContainer('Top drawer')],
    fields: [buildField('useBy', { type: 'date', isDueDate: true })],
    items: [
      buildItem('Soup', {
        containerId: 'Top drawer',
        values: { useBy: '2000-01-01' },
      }),
      buildItem('Ice', { values: { useBy: '9999-01-01' } }),
    ],
  });

  await renderScreen(
    'DueItems',
    { collectionId: 'collection' },
    { collections: [content] },
  );

  expect(await screen.findByTestId('item-row')).toHaveTextContent(
    /Soup.*Top drawer/,
  );
});

it('says when the collection cannot be loaded', async () => {
  await renderScreen('DueItems', { collectionId: 'collection' });

  expect(await screen.findByText(/load this collection/)).toBeOnTheScreen();
});
