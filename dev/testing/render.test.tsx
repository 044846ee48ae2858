import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useCollections } from '@app/features/sync/hooks';

import { renderApp, renderComponent } from './render';
import { buildContent } from './rows';

function CollectionNames() {
  return useCollections().map(({ id, name }) => <Text key={id}>{name}</Text>);
}

test('the given collections are pulled before the first render', async () => {
  await renderComponent(<CollectionNames />, {
    collections: [buildContent({})],
  });

  expect(screen.getByText('Coins')).toBeOnTheScreen();
});

test('the app starts signed out when there is no user', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the tabs have started when renderApp resolves', async () => {
  await renderApp({ collections: [buildContent({})] });

  expect(screen.getByText('Coins')).toBeOnTheScreen();
});
