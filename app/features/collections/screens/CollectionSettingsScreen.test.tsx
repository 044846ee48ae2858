import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Role } from '@data/model';
import { withRole } from '@dev/testing/browse';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildField } from '@dev/testing/rows';
import { TEST_USER } from '@dev/testing/runtime';

const CONTENT = buildContent({
  fields: [
    buildField('Grade'),
    buildField('Price paid', { membersOnly: true }),
  ],
});

function renderSettings(role: Role): Promise<TestScreen> {
  return renderScreen(
    'CollectionSettings',
    { collectionId: 'collection' },
    {
      collections: [withRole(CONTENT, role)],
    },
  );
}

function listRequests({ services }: TestScreen, method: string): unknown[] {
  return services.transport.requests.filter(
    request => request.method === method,
  );
}

describe('roles', () => {
  it('shows a writer no admin control', async () => {
    await renderSettings('WRITE');

    expect(
      screen.queryByRole('button', { name: /Fields|Backup|Coins/ }),
    ).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('lets an admin leave but not delete', async () => {
    await renderSettings('ADMIN');

    expect(
      screen.getByRole('button', { name: 'Leave collection' }),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Delete collection' }),
    ).toBeNull();
  });
});

describe('going public', () => {
  it('first says which fields will be visible', async () => {
    const app = await renderSettings('ADMIN');

    await pressControl('Public', 'switch');

    expect(
      screen.getByText(/will see: .*Grade\. They won't see: .*Price paid/),
    ).toBeOnTheScreen();
    expect(listRequests(app, 'PATCH')).toEqual([]);
  });

  it('sends the change once confirmed', async () => {
    const app = await renderSettings('ADMIN');

    await pressControl('Public', 'switch');
    await pressControl('Make public');

    await waitFor(() =>
      expect(listRequests(app, 'PATCH')).toMatchObject([
        { body: { isPublic: true } },
      ]),
    );
  });

  it('shows a failure and stays private', async () => {
    await renderSettings('ADMIN');

    await pressControl('Public', 'switch');
    await pressControl('Make public');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /Can't reach server/,
    );
    expect(screen.getByRole('switch', { name: 'Public' })).not.toBeChecked();
  });
});

describe('deleting', () => {
  it('names no items for an empty collection', async () => {
    await renderSettings('OWNER');

    await pressControl('Delete collection');

    expect(
      screen.getByText(/^This deletes it for every member/),
    ).toBeOnTheScreen();
  });

  it('refuses another name', async () => {
    const app = await renderSettings('OWNER');

    await pressControl('Delete collection');
    await enterText('Collection name', 'Coin');
    await pressControl('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn't match/);
    expect(listRequests(app, 'DELETE')).toEqual([]);
  });

  it('removes the collection once its name is typed', async () => {
    const app = await renderSettings('OWNER');
    app.services.transport.stubRoute('DELETE /collections/collection', {
      status: 204,
      body: '',
    });

    await pressControl('Delete collection');
    await enterText('Collection name', 'Coins');
    app.services.transport.stubRoute('GET /collections', {
      body: { collections: [] },
    });
    await pressControl('Delete');

    await waitFor(() => expect(app.getContent()).toBeUndefined());
    expect(listRequests(app, 'DELETE')).toHaveLength(1);
  });
});

it("leaves by removing the user's own membership", async () => {
  const app = await renderSettings('READ');

  await pressControl('Leave collection');
  await pressControl('Leave');

  await waitFor(() =>
    expect(listRequests(app, 'DELETE')).toMatchObject([
      { path: `/collections/collection/members/${TEST_USER.id}` },
    ]),
  );
});

it('says which actions need a connection when offline', async () => {
  const app = await renderSettings('OWNER');

  await act(async () => app.services.network.setOnline(false));

  expect(screen.getAllByText(/needs a connection/)).toHaveLength(2);
  expect(screen.getByRole('switch', { name: 'Public' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Delete collection' }),
  ).toBeDisabled();
});

it("shows the collection's new name on the Back button", async () => {
  await renderScreen(
    'Container',
    { collectionId: 'collection', containerId: null },
    { collections: [CONTENT] },
  );
  await pressControl('More actions');
  await pressControl('Settings');

  await pressControl(/Edit details/);
  await enterText('Name', 'Medals');
  await pressControl('Save');

  const backButton = await screen.findByRole('button', { name: 'Back' });
  // Android's Back button is an arrow without a title.
  expect(within(backButton).queryAllByText('Medals')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
