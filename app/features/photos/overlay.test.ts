import { applyQueuedPhotos } from '@app/features/photos/overlay';
import type { QueuedPhoto } from '@app/features/photos/slice';
import { getItem } from '@data/shards';
import { buildPhoto } from '@dev/testing/photos';
import { buildContent, buildItem } from '@dev/testing/rows';

const CONTENT = buildContent({
  items: [buildItem('coin', { photos: [buildPhoto('pulled', 1)] })],
});

function buildRecord(overrides: Partial<QueuedPhoto>): QueuedPhoto {
  return {
    ...buildPhoto('queued', 0),
    collectionId: CONTENT.collection.id,
    itemId: 'coin',
    path: 'photos/queued.jpg',
    upload: { status: 'pending' },
    ...overrides,
  };
}

test('queued photos are sorted among the pulled ones', () => {
  const queue = [buildRecord({ publicId: 'last', order: 2 }), buildRecord({})];

  expect(getItem(applyQueuedPhotos(CONTENT, queue), 'coin')?.photos).toEqual([
    buildPhoto('queued', 0),
    buildPhoto('pulled', 1),
    buildPhoto('last', 2),
  ]);
});

test.each([
  ['that a pull has brought', { publicId: 'pulled' }],
  ['of a deleted item', { itemId: 'deleted' }],
  ['of another collection', { collectionId: 'other' }],
])('a photo %s leaves the content unchanged', (_, overrides) => {
  expect(applyQueuedPhotos(CONTENT, [buildRecord(overrides)])).toBe(CONTENT);
});
