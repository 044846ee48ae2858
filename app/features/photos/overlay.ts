import type { PhotoQueue } from '@app/features/photos/slice';
import { comparePhotos } from '@data/edits/apply';
import type { CollectionContent, Item } from '@data/model';
import { getItem, updateShards } from '@data/shards';

/**
 * Returns `content` with each queued photo among its item's photos, or
 * `content` itself when `queue` adds none. Apply it after the queued edits,
 * which may create the item.
 */
export function applyQueuedPhotos(
  content: CollectionContent,
  queue: PhotoQueue,
): CollectionContent {
  const changedItems = new Map<string, Item>();
  queue.forEach(({ collectionId, itemId, publicId, width, height, order }) => {
    const item = changedItems.get(itemId) ?? getItem(content, itemId);
    if (
      collectionId === content.collection.id &&
      item?.photos.every(photo => photo.publicId !== publicId)
    ) {
      const photos = [...item.photos, { publicId, width, height, order }];
      changedItems.set(itemId, { ...item, photos: photos.sort(comparePhotos) });
    }
  });
  if (changedItems.size === 0) {
    return content;
  }
  return {
    ...content,
    itemShards: updateShards(
      content.itemShards,
      [...changedItems.values()],
      [],
    ),
  };
}
