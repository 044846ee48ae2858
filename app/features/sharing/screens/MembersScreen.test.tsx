import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Role } from '@data/model';
import type { FakeServices } from '@dev/fakes';
import { renderScreen } from '@dev/testing/render';
import { buildContent } from '@dev/testing/rows';
import { TEST_USER } from '@dev/testing/runtime';
import { createScreenServices } from '@dev/testing/screenServices';

const addedAt = '2020-01-01T00:00:00Z';

async function renderMembers(role: Role): Promise<FakeServices> {
  const content = buildContent({});
  const services = createScreenServices();
  const members = [
    {
      userId: 'ben',
      displayName: 'Ben',
      email: 'ben@example.com',
      role: role === 'OWNER' ? 'ADMIN' : 'OWNER',
      addedAt,
    },
    {
      userId: TEST_USER.id,
      displayName: 'Ana',
      email: TEST_USER.email,
      role,
      addedAt,
    },
    {
      userId: 'cleo',
      displayName: 'Cleo',
      email: 'cleo@example.com',
      role: 'READ',
      addedAt,
    },
  ];
  services.transport.stubRoute('GET /collections/collection/members', {
    body: { members },
  });
  services.transport.stubRoute('GET /collections/collection/invites', {
    body: { invites: [] },
  });
  const collections = [
    { ...content, collection: { ...content.collection, role } },
  ];
  await renderScreen(
    'Members',
    { collectionId: 'collection' },
    { collections, services },
  );
  await screen.findByText('Cleo');
  return services;
}

it('shows a writer no member controls', async () => {
  await renderMembers('WRITE');

  expect(
    screen.queryByRole('button', { name: /Invite by email|Cleo/ }),
  ).not.toBeOnTheScreen();
});

it('does not let an admin change the owner', async () => {
  await renderMembers('ADMIN');

  expect(screen.queryByRole('button', { name: /Ben/ })).not.toBeOnTheScreen();
});

it('does not offer an admin a transfer of ownership', async () => {
  await renderMembers('ADMIN');

  fireEvent.press(screen.getByRole('button', { name: /Cleo/ }));

  await screen.findByText('Remove from collection');
  expect(screen.queryByText('Transfer ownership')).not.toBeOnTheScreen();
});

it('says that changes need a connection', async () => {
  const services = await renderMembers('OWNER');

  await act(async () => services.network.setOnline(false));

  expect(
    screen.getByText(/Changing members needs a connection/),
  ).toBeOnTheScreen();
});
