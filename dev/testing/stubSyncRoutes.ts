import type { Schemas } from '@app/api/types';
import type { CollectionContent } from '@data/model';
import { listItems } from '@data/shards';
import type { FakeTransport } from '@dev/fakes/transport';

const PULLED_VERSION = 1;
const CREATED_AT = '2025-01-01T00:00:00Z';
const EPOCH = 'test-epoch';

function toWireCollection({
  collection,
}: CollectionContent): Schemas['Collection'] {
  return {
    ...collection,
    version: PULLED_VERSION,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

function stubChanges(
  transport: FakeTransport,
  content: CollectionContent,
): void {
  const route = `GET /collections/${content.collection.id}/changes`;
  transport.stubRoute(route, ({ query }) => {
    const isFirstPull = Number(query.since) === 0;
    return {
      body: {
        collection: toWireCollection(content),
        containers: isFirstPull ? Object.values(content.containers) : [],
        fields: isFirstPull ? Object.values(content.fields) : [],
        items: isFirstPull ? listItems(content) : [],
        version: PULLED_VERSION,
        hasMore: false,
        epoch: EPOCH,
        serverTime: Date.now(),
      },
    };
  });
}

/**
 * Serves `contents` and accepts every push. No pull reaches the version of a
 * pushed edit, so the device keeps showing it from its queue.
 */
export function stubSyncRoutes(
  transport: FakeTransport,
  contents: readonly CollectionContent[],
): void {
  const collections = contents
    .filter(content => content.collection.role !== null)
    .map(toWireCollection);
  transport.stubRoute('GET /collections', { body: { collections } });
  contents.forEach(content => stubChanges(transport, content));
  transport.stubRoute('POST /sync', ({ body }) => ({
    body: {
      results: (body as Schemas['PushRequest']).edits.map(({ id }) => ({
        id,
        status: 'applied',
        version: PULLED_VERSION + 1,
      })),
      epoch: EPOCH,
      serverTime: Date.now(),
    },
  }));
}

/** Answers as the server does after the user's only collection is deleted. */
export function stubLostCollection(
  transport: FakeTransport,
  collectionId: string,
): void {
  transport.stubRoute('GET /collections', { body: { collections: [] } });
  transport.stubRoute(`GET /collections/${collectionId}/changes`, {
    status: 404,
    body: { code: 'not_found', message: 'collection not found' },
  });
}

/** Returns the edits that the device has pushed, oldest first. */
export function listPushedEdits(transport: FakeTransport): Schemas['Edit'][] {
  return transport.requests
    .filter(({ path }) => path === '/sync')
    .flatMap(({ body }) => (body as Schemas['PushRequest']).edits);
}
