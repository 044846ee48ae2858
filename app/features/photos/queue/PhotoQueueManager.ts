import type { PhotoChanges } from '@app/features/photos/draft';
import type { PhotoContext } from '@app/features/photos/queue/context';
import { PhotoQueueWriter } from '@app/features/photos/queue/PhotoQueueWriter';
import { PhotoUploader } from '@app/features/photos/queue/PhotoUploader';
import type {
  PhotoQueue,
  QueuedPhoto,
  UploadFailure,
  UploadState,
} from '@app/features/photos/slice';
import type { SessionTask } from '@app/features/session/SessionManager';
import { saveEdits } from '@app/features/sync/editCommands';
import { draftPhotoDelete, draftPhotoMove } from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';

interface ItemPhotoChanges {
  collectionId: string;
  itemId: string;
  changes: PhotoChanges;
}

export interface ItemSave extends ItemPhotoChanges {
  itemDrafts: readonly EditDraft[];
}

function amendRecords(
  queue: PhotoQueue,
  { moved, removedIds }: PhotoChanges,
): QueuedPhoto[] {
  return queue
    .filter(record => !removedIds.includes(record.publicId))
    .map(record => {
      const move = moved.find(photo => photo.publicId === record.publicId);
      return move ? { ...record, order: move.order } : record;
    });
}

/**
 * Pending photos get edits too, because the response to their upload may have
 * been lost. The server ignores an edit of a photo that it does not have.
 */
function draftPhotoEdits(
  queue: PhotoQueue,
  { itemId, changes: { moved, removedIds } }: ItemSave,
): EditDraft[] {
  const failedIds = queue
    .filter(record => record.upload.status === 'failed')
    .map(record => record.publicId);
  return [
    ...removedIds.flatMap(publicId => draftPhotoDelete(itemId, publicId)),
    ...moved.flatMap(({ publicId, order }) =>
      draftPhotoMove(itemId, publicId, order),
    ),
  ].filter(draft => !failedIds.includes(draft.entityId));
}

/** What a user can do to the photo queue, and its lifetime within a session. */
export class PhotoQueueManager implements SessionTask {
  private readonly context: PhotoContext;
  private readonly writer: PhotoQueueWriter;
  private readonly uploader: PhotoUploader;

  constructor(context: PhotoContext) {
    this.context = context;
    this.writer = new PhotoQueueWriter(context);
    this.uploader = new PhotoUploader(context, this.writer);
  }

  start(): void {
    void this.writer.runExclusive(() => this.writer.deleteUnusedFiles());
    this.uploader.start();
  }

  async stop(): Promise<void> {
    await this.uploader.stop();
    await this.writer.runExclusive(() => Promise.resolve());
  }

  async erase(userId: string): Promise<void> {
    await Promise.all([
      this.writer.deleteUserFiles(userId),
      this.context.services.images.clearCache(),
    ]);
  }

  /** Resolves once no upload is running. A scheduled retry does not count. */
  waitUntilIdle(): Promise<void> {
    return this.uploader.waitUntilIdle();
  }

  /** Stores an item's edits with the changes to its photos, or rejects and stores neither. */
  saveItem(save: ItemSave): Promise<void> {
    const { collectionId, itemDrafts, changes } = save;
    return this.changeQueue(async queue => {
      const nextQueue = [
        ...amendRecords(queue, changes),
        ...(await this.storeAddedPhotos(save, { status: 'pending' })),
      ];
      const drafts = [...itemDrafts, ...draftPhotoEdits(queue, save)];
      await this.writer.replaceQueue(nextQueue, () =>
        saveEdits(this.context, collectionId, drafts),
      );
    });
  }

  /** Keeps the new photos of an editor that can no longer save, so that the user can share them. */
  addFailedPhotos(
    item: ItemPhotoChanges,
    failure: UploadFailure,
  ): Promise<void> {
    return this.changeQueue(async queue => {
      const upload = { status: 'failed', failure } as const;
      const records = await this.storeAddedPhotos(item, upload);
      await this.writer.replaceQueue([...queue, ...records]);
    });
  }

  retryFailedPhoto(publicId: string): Promise<void> {
    return this.changeQueue(() =>
      this.writer.setUploadState(publicId, { status: 'pending' }),
    );
  }

  discardFailedPhoto(publicId: string): Promise<void> {
    return this.changeQueue(queue =>
      this.writer.replaceQueue(
        queue.filter(record => record.publicId !== publicId),
      ),
    );
  }

  /** Copies the files of the added photos that are not queued yet, and returns their records. */
  private async storeAddedPhotos(
    { collectionId, itemId, changes }: ItemPhotoChanges,
    upload: UploadState,
  ): Promise<QueuedPhoto[]> {
    const queuedIds = this.writer.getQueue().map(record => record.publicId);
    const records: QueuedPhoto[] = [];
    for (const photo of changes.added) {
      const { publicId, width, height, order } = photo;
      if (!queuedIds.includes(publicId)) {
        const path = await this.writer.storeFile(photo);
        records.push({
          publicId,
          width,
          height,
          order,
          collectionId,
          itemId,
          path,
          upload,
        });
      }
    }
    return records;
  }

  private async changeQueue(
    change: (queue: PhotoQueue) => Promise<void>,
  ): Promise<void> {
    await this.writer.runExclusive(() => change(this.writer.getQueue()));
    this.uploader.requestRun();
  }
}
