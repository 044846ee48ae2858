import { ApiError, hasErrorCode } from '@app/api/errors';
import { createMediaUrl } from '@app/features/photos/mediaUrl';
import type { PhotoContext } from '@app/features/photos/queue/context';
import type { PhotoQueueWriter } from '@app/features/photos/queue/PhotoQueueWriter';
import {
  selectNextUpload,
  selectReconciledQueue,
} from '@app/features/photos/queue/selectors';
import {
  uploadPhoto,
  type UploadResult,
} from '@app/features/photos/queue/uploadPhoto';
import type { QueuedPhoto } from '@app/features/photos/slice';
import { saveEdits } from '@app/features/sync/editCommands';
import { RetryTimer } from '@app/features/sync/loop/RetryTimer';
import { reportFailure } from '@app/features/sync/reportFailure';
import { selectIsOnline } from '@app/features/sync/selectors';
import type { Unsubscribe } from '@app/services/types';
import { draftPhotoDelete, draftPhotoMove } from '@data/edits/drafts';

/**
 * Uploads queued photos one at a time, beside the sync loop. Each pass of that
 * loop starts a run, so uploads resume on start, reconnect, foreground and refresh.
 */
export class PhotoUploader {
  private readonly context: PhotoContext;
  private readonly writer: PhotoQueueWriter;
  private readonly retryTimer: RetryTimer;
  /** Present while the uploader is started. */
  private abortController: AbortController | undefined;
  private unsubscribe: Unsubscribe | undefined;
  private activeRun: Promise<void> | undefined;
  private isRunRequested = false;

  constructor(context: PhotoContext, writer: PhotoQueueWriter) {
    this.context = context;
    this.writer = writer;
    this.retryTimer = new RetryTimer(context.services.clock, this.requestRun);
  }

  start(): void {
    this.abortController = new AbortController();
    this.unsubscribe = this.context.syncLoop.subscribeToPasses(this.requestRun);
  }

  /** Aborts the current upload. Resolves once the uploader can dispatch nothing more. */
  async stop(): Promise<void> {
    this.abortController?.abort();
    this.abortController = undefined;
    this.unsubscribe?.();
    await this.waitUntilIdle();
    this.retryTimer.reset();
  }

  readonly requestRun = (): void => {
    this.isRunRequested = true;
    if (this.abortController) {
      this.activeRun ??= this.runWhileRequested(this.abortController.signal);
    }
  };

  /** Resolves once no run is active. A scheduled retry does not count. */
  async waitUntilIdle(): Promise<void> {
    await this.activeRun;
  }

  private async runWhileRequested(signal: AbortSignal): Promise<void> {
    while (this.isRunRequested && !signal.aborted) {
      this.isRunRequested = false;
      if (await this.uploadReadyPhotos(signal)) {
        this.retryTimer.reset();
      } else {
        this.retryTimer.schedule();
      }
    }
    this.activeRun = undefined;
  }

  /** Tries each photo once, so that one failure delays no other. Returns `false` when a retry is needed. */
  private async uploadReadyPhotos(signal: AbortSignal): Promise<boolean> {
    const attemptedIds = new Set<string>();
    let hasSucceeded = true;
    while (!signal.aborted) {
      let photo: QueuedPhoto | undefined;
      try {
        photo = await this.takeNextPhoto(attemptedIds);
        if (!photo) {
          break;
        }
        attemptedIds.add(photo.publicId);
        const result = await uploadPhoto(this.context, photo, signal);
        await this.recordResult(photo, result);
      } catch (error) {
        if (!(error instanceof ApiError)) {
          reportFailure(this.context.services.crashReporter, 'sync', error);
        }
        if (!photo || hasErrorCode(error, 'unreachable')) {
          return false;
        }
        hasSucceeded = false;
      }
    }
    return hasSucceeded;
  }

  private takeNextPhoto(
    skippedIds: ReadonlySet<string>,
  ): Promise<QueuedPhoto | undefined> {
    const { store } = this.context;
    return this.writer.runExclusive(async () => {
      await this.writer.replaceQueue(selectReconciledQueue(store.getState()));
      const state = store.getState();
      return selectIsOnline(state)
        ? selectNextUpload(state, skippedIds)
        : undefined;
    });
  }

  private recordResult(
    { collectionId, itemId, publicId }: QueuedPhoto,
    result: UploadResult,
  ): Promise<void> {
    const { store, syncLoop } = this.context;
    return this.writer.runExclusive(async () => {
      if (result.status === 'failed') {
        await this.writer.setUploadState(publicId, result);
        return;
      }
      // An edit made during the upload can reach the server first, and have no effect.
      const record = this.writer
        .getQueue()
        .find(photo => photo.publicId === publicId);
      if (record?.order !== result.order) {
        const drafts = record
          ? draftPhotoMove(itemId, publicId, record.order)
          : draftPhotoDelete(itemId, publicId);
        await saveEdits(this.context, collectionId, drafts);
      }
      if (record) {
        await this.writer.setUploadState(publicId, {
          status: 'uploaded',
          version: result.version,
          epoch: store.getState().editQueue.epoch,
        });
        this.preloadPhoto(publicId);
        syncLoop.requestPull(collectionId);
      }
    });
  }

  /** The local file is about to be deleted, and the photo must stay available offline. */
  private preloadPhoto(publicId: string): void {
    const { getAuthHeaders, services } = this.context;
    services.images.preloadImages(
      (['thumbnail', 'original'] as const).map(size => ({
        uri: createMediaUrl(services.transport.serverUrl, publicId, size),
        headers: getAuthHeaders(),
      })),
    );
  }
}
