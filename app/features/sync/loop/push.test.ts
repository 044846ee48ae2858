import type { Schemas } from '@app/api/types';
import {
  selectCollections,
  selectRejectedEdits,
} from '@app/features/sync/selectors';
import { draftCollectionCreate } from '@data/edits/drafts';
import { countItems } from '@data/shards';
import { buildContent } from '@dev/testing/rows';
import {
  COLLECTION_ID,
  createErrorResponse,
  draftNewItems,
  draftRename,
  PEAS_ID,
  SERVER_TIME,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

describe('pushing', () => {
  test('sends a saved edit in the wire format', async () => {
    const device = await TestDevice.start();

    await device.save(draftRename(PEAS_ID, 'Green peas'));

    expect(device.listPushes()).toEqual([
      [
        {
          id: expect.any(String),
          collectionId: COLLECTION_ID,
          entityType: 'item',
          entityId: PEAS_ID,
          operation: 'update',
          changes: {
            name: { value: 'Green peas', timestamp: SERVER_TIME + 1 },
          },
        },
      ],
    ]);
  });

  test('empties the queue once the replica holds the edit', async () => {
    const device = await TestDevice.start();

    await device.save(TAKE_PORTION);

    expect(device.listQueuedEdits()).toEqual([]);
    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  });

  test('gives the edits of one action a shared batch ID', async () => {
    const device = await TestDevice.start();

    await device.save(draftNewItems(3));

    const batchIds = device
      .listPushes()
      .flat()
      .map(edit => edit.batchId);
    expect([...new Set(batchIds)]).toEqual([expect.any(String)]);
  });

  test('sends at most 1,000 edits a request', async () => {
    const device = await TestDevice.start();

    await device.save(draftNewItems(1001));

    expect(device.listPushes().map(edits => edits.length)).toEqual([1000, 1]);
  });

  test("keeps a request under the server's 8 MB", async () => {
    const device = await TestDevice.start();

    await device.save(draftNewItems(800, '宝'.repeat(4000)));

    const sizes = device
      .listPushes()
      .map(edits => Buffer.byteLength(JSON.stringify(edits)));
    expect(Math.max(...sizes)).toBeLessThan(8_000_000);
    expect(countItems(device.server.content)).toBe(802);
  });

  test('sends smaller requests when a proxy answers 413', async () => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute('POST /sync', ({ body }) => {
      const request = body as Schemas['PushRequest'];
      return request.edits.length > 2
        ? { status: 413, body: '<html>' }
        : { body: device.server.push(request) };
    });

    await device.save(draftNewItems(7));

    expect(countItems(device.server.content)).toBe(9);
  });

  test('repeats an edit with the same ID after a lost response', async () => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute('POST /sync', ({ body }) => {
      device.server.push(body as Schemas['PushRequest']);
      throw new Error('Connection reset');
    });
    await device.save(TAKE_PORTION);
    device.server.resetRoutes();

    await device.restart();

    expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
    expect(device.listQueuedEdits()).toEqual([]);
  });

  test('does not pull while a sent edit has no result', async () => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute(
      'POST /sync',
      createErrorResponse(500, 'internal_error'),
    );

    await device.save(TAKE_PORTION);
    await device.sync();

    expect(device.listPulledCursors()).toEqual([0]);
  });

  test.each([
    ['a 403 for the whole request', createErrorResponse(403, 'forbidden')],
    [
      'a 400 for the whole request',
      createErrorResponse(400, 'validation_failed'),
    ],
    ["a captive portal's page", { body: '<html>Sign in to Wi-Fi</html>' }],
    [
      'a response without its result',
      { body: { results: [], epoch: 'first-epoch', serverTime: 1 } },
    ],
  ])('keeps an edit pending after %s', async (_, response) => {
    const device = await TestDevice.start();
    device.services.transport.stubRoute('POST /sync', response);

    await device.save(TAKE_PORTION);

    expect(device.listQueuedEdits()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a new collection', () => {
  const creation = draftCollectionCreate(COLLECTION_ID, { name: 'Coins' });

  async function createOffline(): Promise<TestDevice> {
    const device = new TestDevice(buildContent({}));
    await device.setOnline(false);
    await device.signIn();
    await device.save([...creation, ...draftNewItems(1)]);
    device.services.transport.requests.length = 0;
    return device;
  }

  test('is listed with its items after an offline restart', async () => {
    const device = await createOffline();

    await device.restart();

    expect(selectCollections(device.state)).toMatchObject([
      { name: 'Coins', role: 'OWNER', itemCount: 1 },
    ]);
  });

  test('is created before its edits are pushed and before it is pulled', async () => {
    const device = await createOffline();
    const { transport } = device.services;
    transport.stubRoute('POST /collections', {
      body: { id: COLLECTION_ID, version: 1 },
    });

    await device.setOnline(true);

    expect(
      transport.requests.map(({ method, path }) => `${method} ${path}`),
    ).toEqual([
      'POST /collections',
      'POST /sync',
      'GET /collections',
      device.server.changesRoute,
    ]);
  });

  test('counts its items once between its listing and its first pull', async () => {
    const device = await createOffline();
    const { transport } = device.services;
    transport.stubRoute('POST /collections', {
      body: { id: COLLECTION_ID, version: 1 },
    });
    transport.stubRoute(device.server.changesRoute, { status: 502 });

    await device.setOnline(true);

    expect(device.content?.collection.itemCount).toBe(1);
  });

  test('is not pulled while its creation fails', async () => {
    const device = await createOffline();
    device.services.transport.stubRoute(
      'POST /collections',
      createErrorResponse(500, 'internal_error'),
    );

    await device.setOnline(true);

    expect(device.listPulledCursors()).toEqual([]);
    expect(device.content?.collection.name).toBe('Coins');
  });

  test('is listed as not saved when the server refuses it', async () => {
    const device = await createOffline();
    device.services.transport.stubRoute(
      'POST /collections',
      createErrorResponse(400, 'validation_failed'),
    );

    await device.setOnline(true);

    expect(selectRejectedEdits(device.state)).toMatchObject([
      { labels: { entityName: 'Coins' } },
    ]);
  });
});
