import { shallowEqual } from 'react-redux';

import type { NewPhoto } from '@app/features/photos/draft';
import type { PhotoContext } from '@app/features/photos/queue/context';
import {
  type PhotoQueue,
  photoQueueReplaced,
  type UploadState,
} from '@app/features/photos/slice';
import { reportFailure } from '@app/features/sync/reportFailure';
import { createMutex } from '@app/storage/mutex';
import { StorageError } from '@app/storage/StorageError';

function getUserDirectory(userId: string): string {
  return `photos/${userId}`;
}

/** Keeps the stored photo queue and its files in step. Call its methods inside `runExclusive`. */
export class PhotoQueueWriter {
  readonly runExclusive = createMutex();

  private readonly context: PhotoContext;

  constructor(context: PhotoContext) {
    this.context = context;
  }

  getQueue(): PhotoQueue {
    return this.context.store.getState().photoQueue;
  }

  /** Copies a photo out of the cache directory, which the system may empty. Returns its relative path. */
  async storeFile(photo: NewPhoto): Promise<string> {
    const { files } = this.context.services;
    const path = `${this.getDirectory()}/${photo.publicId}.jpg`;
    try {
      await files.copyFile(photo.temporaryUri, `${files.documentsUri}/${path}`);
    } catch (error) {
      throw new StorageError(
        'Failed to copy a photo to the documents directory',
        error,
      );
    }
    return path;
  }

  /** Stores `queue`, then runs `dependentWrite`. If either fails, the previous queue is restored. */
  async replaceQueue(
    queue: PhotoQueue,
    dependentWrite?: () => Promise<void>,
  ): Promise<void> {
    const previousQueue = this.getQueue();
    if (shallowEqual(queue, previousQueue)) {
      return dependentWrite?.();
    }
    try {
      await this.storeQueue(queue);
      await dependentWrite?.();
    } catch (error) {
      await this.storeQueue(previousQueue).catch(this.reportStorageFailure);
      throw error;
    } finally {
      await this.deleteUnusedFiles();
    }
  }

  setUploadState(publicId: string, upload: UploadState): Promise<void> {
    return this.replaceQueue(
      this.getQueue().map(photo =>
        photo.publicId === publicId ? { ...photo, upload } : photo,
      ),
    );
  }

  /** Deletes the files of dequeued photos, and those that an interrupted save left. */
  async deleteUnusedFiles(): Promise<void> {
    const { files } = this.context.services;
    const usedPaths = new Set(this.getQueue().map(photo => photo.path));
    try {
      const directory = this.getDirectory();
      const names = await files.listFileNames(
        `${files.documentsUri}/${directory}`,
      );
      await Promise.all(
        names
          .map(name => `${directory}/${name}`)
          .filter(path => !usedPaths.has(path))
          .map(path => files.deleteFile(`${files.documentsUri}/${path}`)),
      );
    } catch (error) {
      this.reportStorageFailure(error);
    }
  }

  deleteUserFiles(userId: string): Promise<void> {
    const { files } = this.context.services;
    return files.deleteFile(
      `${files.documentsUri}/${getUserDirectory(userId)}`,
    );
  }

  private storeQueue(queue: PhotoQueue): Promise<void> {
    this.context.store.dispatch(photoQueueReplaced(queue));
    return this.context.persistence.flushDocument('photoQueue');
  }

  private getDirectory(): string {
    const { user } = this.context.store.getState().session;
    if (!user) {
      throw new Error('The photo queue requires a signed-in user');
    }
    return getUserDirectory(user.id);
  }

  private readonly reportStorageFailure = (error: unknown): void =>
    reportFailure(this.context.services.crashReporter, 'storage', error);
}
