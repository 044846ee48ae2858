/** The same requests against the Go server and the in-memory one, so that the two stay in agreement. */
import { test as baseTest } from '@playwright/test';
import sharp from 'sharp';

import {
  draftCountStep,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import { generateId } from '@data/ids';
import { startTestBackend } from '@dev/backend';
import { startFakeServer } from '@dev/fakeServer';

import {
  addMember,
  expect,
  inviteByEmail,
  pushDrafts,
  seedCollection,
  signIn,
  signUpVerified,
  uploadPhotos,
} from './support';

const SEED = {
  name: 'Freezer',
  fields: [{ label: 'Portions', type: 'number' }],
  items: [
    {
      name: 'Soup',
      containerPath: ['Kitchen', 'Drawer'],
      values: { Portions: 4 },
    },
  ],
};

function createAccount(server, name) {
  return signUpVerified(server.url, server.mail, {
    displayName: name,
    email: `${name}@example.com`,
    password: 'correct horse',
  });
}

async function pullChanges(account, id, since = 0) {
  const { data } = await account.api.GET('/collections/{id}/changes', {
    params: { path: { id }, query: { since } },
  });
  return data;
}

function createRename(freezer, name, timestamp) {
  return {
    id: generateId(),
    collectionId: freezer.id,
    entityType: 'item',
    entityId: freezer.getItemId('Soup'),
    operation: 'update',
    changes: { name: { value: name, timestamp } },
  };
}

for (const [serverName, startServer] of Object.entries({
  'Go server': startTestBackend,
  'in-memory server': startFakeServer,
})) {
  const test = baseTest.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async server({}, provide) {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    ana: async ({ server }, provide) =>
      provide(await createAccount(server, 'ana')),
    ben: async ({ server }, provide) =>
      provide(await createAccount(server, 'ben')),
    freezer: async ({ ana }, provide) =>
      provide(await seedCollection(ana, SEED)),
  });

  test.describe(serverName, () => {
    test('refuses a wrong password', async ({ server, ana }) => {
      await expect(
        signIn(server.url, { ...ana, password: 'wrong horse' }),
      ).rejects.toThrow(/401.*invalid_credentials/);
    });

    test('ends the session on sign-out', async ({ ana }) => {
      await ana.api.POST('/auth/signout');

      await expect(ana.api.GET('/collections')).rejects.toThrow(
        /401.*session_expired/,
      );
    });

    test('lists a collection with its role and item count', async ({
      ana,
      freezer,
    }) => {
      const { data } = await ana.api.GET('/collections');

      expect(data.collections).toMatchObject([
        { id: freezer.id, role: 'OWNER', itemCount: 1 },
      ]);
    });

    test('hides a private collection from a non-member, also in Explore', async ({
      ben,
      freezer,
    }) => {
      await expect(pullChanges(ben, freezer.id)).rejects.toThrow(
        /404.*not_found/,
      );
      expect((await ben.api.GET('/explore')).data.collections).toEqual([]);
    });

    test('pulls a deleted item as a tombstone', async ({ ana, freezer }) => {
      const { version } = await pullChanges(ana, freezer.id);
      const id = freezer.getItemId('Soup');

      await pushDrafts(ana, freezer.id, draftItemDelete(id));

      expect((await pullChanges(ana, freezer.id, version)).items).toEqual([
        { id, deleted: true },
      ]);
    });

    test('keeps the later of two writes', async ({ ana, freezer }) => {
      const edits = [
        createRename(freezer, 'Later', 2000),
        createRename(freezer, 'Earlier', 1000),
      ];

      await ana.api.POST('/sync', { body: { edits } });

      expect((await pullChanges(ana, freezer.id)).items[0].name).toBe('Later');
    });

    test('counts both of two steps', async ({ ana, freezer }) => {
      const [field] = (await pullChanges(ana, freezer.id)).fields;
      const step = draftCountStep(freezer.getItemId('Soup'), field.id, -1);

      await pushDrafts(ana, freezer.id, [...step, ...step]);

      expect(
        (await pullChanges(ana, freezer.id)).items[0].values[field.id],
      ).toBe(2);
    });

    test('rejects a move that forms a cycle', async ({ ana, freezer }) => {
      const move = draftUpdate('container', freezer.getContainerId('Kitchen'), {
        parentId: freezer.getContainerId('Drawer'),
      });

      await expect(pushDrafts(ana, freezer.id, move)).rejects.toThrow(
        'container_cycle',
      );
    });

    test("rejects a reader's edit", async ({ ana, ben, freezer }) => {
      await addMember(ana, freezer.id, ben, 'READ');

      await expect(
        pushDrafts(ben, freezer.id, draftItemDelete(freezer.getItemId('Soup'))),
      ).rejects.toThrow('forbidden');
    });

    test('refuses to invite a member', async ({ ana, freezer }) => {
      await expect(
        inviteByEmail(ana, freezer.id, ' Ana@Example.com'),
      ).rejects.toThrow(/409.*already_member/);
    });

    test('serves an uploaded photo', async ({ ana, freezer }) => {
      const image = sharp({
        create: { width: 40, height: 30, channels: 3, background: 'gold' },
      });
      await uploadPhotos(ana, freezer.getItemId('Soup'), [
        await image.jpeg().toBuffer(),
      ]);
      const [{ publicId }] = (await pullChanges(ana, freezer.id)).items[0]
        .photos;

      const { data } = await ana.api.GET('/media/{publicId}', {
        params: { path: { publicId } },
        parseAs: 'arrayBuffer',
      });

      expect(await sharp(data).metadata()).toMatchObject({
        width: 40,
        height: 30,
      });
    });
  });
}
