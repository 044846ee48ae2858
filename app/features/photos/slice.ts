import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Photo } from '@data/model';

/** Why an upload will not be retried until the user asks for it. */
export type UploadFailure =
  | 'forbidden'
  | 'too_large'
  | 'too_many'
  | 'unsupported'
  | 'item_missing'
  | 'file_missing';

export type UploadState =
  | { status: 'pending' }
  /** `version` is the first collection version that contains the photo, in the server's `epoch`. */
  | { status: 'uploaded'; version: number; epoch: string | null }
  | { status: 'failed'; failure: UploadFailure };

/** A photo in the documents directory that the replica does not contain yet. */
export interface QueuedPhoto extends Photo {
  collectionId: string;
  itemId: string;
  /** Relative to the documents directory, whose location changes with app updates. */
  path: string;
  upload: UploadState;
}

export type PhotoQueue = readonly QueuedPhoto[];

const photoQueueSlice = createSlice({
  name: 'photoQueue',
  initialState: [] as PhotoQueue,
  reducers: {
    /** Dispatch it through `PhotoQueueWriter`, which orders and stores the changes. */
    photoQueueReplaced: (_, action: PayloadAction<PhotoQueue>) =>
      action.payload,
  },
});

/** The upload in flight. `fraction` is the share of its bytes sent, from 0 to 1. */
export type UploadProgress = { publicId: string; fraction: number } | null;

const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: null as UploadProgress,
  reducers: {
    uploadProgressChanged: (_, action: PayloadAction<UploadProgress>) =>
      action.payload,
  },
});

export const { photoQueueReplaced } = photoQueueSlice.actions;
export const { uploadProgressChanged } = uploadProgressSlice.actions;
export const photoQueueReducer = photoQueueSlice.reducer;
export const uploadProgressReducer = uploadProgressSlice.reducer;

/** Counts the photos that the server lacks, in one collection or in all. */
export function countQueuedPhotos(
  queue: PhotoQueue,
  collectionId?: string,
): { pendingCount: number; failedCount: number } {
  const statuses = queue
    .filter(photo => !collectionId || photo.collectionId === collectionId)
    .map(photo => photo.upload.status);
  return {
    pendingCount: statuses.filter(status => status === 'pending').length,
    failedCount: statuses.filter(status => status === 'failed').length,
  };
}
