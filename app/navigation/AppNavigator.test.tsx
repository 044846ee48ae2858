import { act, screen } from '@testing-library/react-native';

import { noticeShown } from '@app/features/sync/state/notices';
import { buildLink } from '@data/links';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp, type TestApp } from '@dev/testing/render';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';
import { TEST_TOKEN, TEST_USER } from '@dev/testing/runtime';
import { stubLostCollection } from '@dev/testing/stubSyncRoutes';

const collectionId = '00000000-0000-4000-8000-000000000001';
const containerId = '00000000-0000-4000-8000-000000000002';
const itemId = '00000000-0000-4000-8000-000000000003';

const rows = buildContent({
  containers: [buildContainer(containerId, null, { name: 'Europe' })],
  items: [
    buildItem(itemId, {
      name: 'Ducat',
      description: 'From Venice',
      containerId,
    }),
  ],
});
const collections = [
  { ...rows, collection: { ...rows.collection, id: collectionId } },
];

const containerLink = buildLink({
  type: 'container',
  collectionId,
  containerId,
});

async function openLink(app: TestApp, url: string): Promise<void> {
  await act(async () => app.services.links.openUrl(url));
}

async function loseAccess({ services, runtime }: TestApp): Promise<void> {
  stubLostCollection(services.transport, collectionId);
  await act(() => runtime.syncLoop.refresh());
}

test('a signed-out user sees Sign in and no tabs', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Explore')).toBeNull();
});

test('a user without a display name is asked for one before the tabs', async () => {
  await renderApp({ user: { displayName: '' } });

  expect(screen.getByLabelText(/name/i)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Explore')).toBeNull();
});

test('a container link opens that container offline', async () => {
  const app = await renderApp({ collections });
  await act(async () => app.services.network.setOnline(false));

  await openLink(app, containerLink);

  expect(await screen.findByText('Ducat')).toBeOnTheScreen();
});

test('an item link opens that item', async () => {
  const app = await renderApp({ collections });

  await openLink(app, buildLink({ type: 'item', collectionId, itemId }));

  expect(await screen.findByText('From Venice')).toBeOnTheScreen();
});

test('a link that arrives while signed out opens after sign-in', async () => {
  const app = await renderApp({ collections, user: null });
  await openLink(app, containerLink);

  await act(() =>
    app.runtime.session.startSession({ token: TEST_TOKEN, user: TEST_USER }),
  );

  expect(await screen.findByText('Ducat')).toBeOnTheScreen();
});

test('a link to a private collection shows none of it', async () => {
  const app = await renderApp();
  await loseAccess(app);

  await openLink(app, containerLink);

  expect(await screen.findByText('Collection not available')).toBeOnTheScreen();
});

test('losing a collection closes its screens, also an editor with unsaved text', async () => {
  const app = await renderApp({ collections });
  await openLink(app, containerLink);
  await pressControl('Add container');
  await enterText('Name', 'France');

  await loseAccess(app);

  expect(await screen.findByText('No collections yet')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});

test('a notice shows once, over an open modal', async () => {
  const app = await renderApp({ collections });
  await openLink(app, containerLink);
  await pressControl('Add container');

  await act(async () =>
    app.runtime.store.dispatch(noticeShown({ text: 'Ducat was deleted.' })),
  );

  expect(screen.getByText('Ducat was deleted.')).toBeOnTheScreen();
  expect(
    screen.getAllByText('Ducat was deleted.', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('the open screens return after a kill in the background', async () => {
  const app = await renderApp({ collections });
  await openLink(app, containerLink);
  await act(async () => app.services.appState.setForeground(false));
  screen.unmount();

  await renderApp({ collections, services: app.services });

  expect(await screen.findByText('Ducat')).toBeOnTheScreen();
});
