import { z } from 'zod';

import { ApiError, type ApiErrorCode, createApiError } from '@app/api/errors';
import { parseJson } from '@app/api/parseJson';
import type { PhotoContext } from '@app/features/photos/queue/context';
import {
  type QueuedPhoto,
  type UploadFailure,
  uploadProgressChanged,
} from '@app/features/photos/slice';
import type { UploadResponse } from '@app/services/types';

export type UploadResult =
  | { status: 'uploaded'; version: number; order: number }
  | { status: 'failed'; failure: UploadFailure };

const FAILURES_BY_CODE: Partial<Record<ApiErrorCode, UploadFailure>> = {
  forbidden: 'forbidden',
  limit_exceeded: 'too_many',
  not_found: 'item_missing',
  unsupported_media_type: 'unsupported',
  validation_failed: 'unsupported',
};

const PAYLOAD_TOO_LARGE_STATUS = 413;

const uploadedPhotoSchema = z.object({
  version: z.number(),
  order: z.number(),
});

function parseResponse({ status, body }: UploadResponse): UploadResult {
  // A reverse proxy sends this status with a body of its own.
  if (status === PAYLOAD_TOO_LARGE_STATUS) {
    return { status: 'failed', failure: 'too_large' };
  }
  const json = parseJson(body);
  const { data: uploadedPhoto } = uploadedPhotoSchema.safeParse(json);
  if (uploadedPhoto) {
    return { status: 'uploaded', ...uploadedPhoto };
  }
  const error = createApiError(status, json);
  const failure = FAILURES_BY_CODE[error.code];
  if (!failure) {
    throw error;
  }
  return { status: 'failed', failure };
}

/** Sends one photo. It rejects with an `ApiError` when a retry can succeed. */
export async function uploadPhoto(
  { getAuthHeaders, services: { files, transport }, store }: PhotoContext,
  { itemId, order, path, publicId }: QueuedPhoto,
  signal: AbortSignal,
): Promise<UploadResult> {
  const uri = `${files.documentsUri}/${path}`;
  if (!(await files.hasFile(uri))) {
    return { status: 'failed', failure: 'file_missing' };
  }

  store.dispatch(uploadProgressChanged({ publicId, fraction: 0 }));
  const response = await files
    .uploadFile({
      url: `${transport.serverUrl}/items/${itemId}/photos`,
      headers: getAuthHeaders(),
      fields: { publicId, order: String(order) },
      file: {
        partName: 'file',
        uri,
        name: 'photo.jpg',
        mimeType: 'image/jpeg',
      },
      signal,
      onProgress(sentBytes, totalBytes) {
        const fraction = totalBytes ? sentBytes / totalBytes : 0;
        store.dispatch(uploadProgressChanged({ publicId, fraction }));
      },
    })
    .catch(() => {
      throw new ApiError('unreachable');
    })
    .finally(() => store.dispatch(uploadProgressChanged(null)));
  return parseResponse(response);
}
