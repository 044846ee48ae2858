import { z } from 'zod';

import { ApiError, createApiError } from '@app/api/errors';
import { parseJson } from '@app/api/parseJson';
import type { ErrorCode } from '@app/api/types';
import type {
  PickedDocument,
  Services,
  TransferOptions,
} from '@app/services/types';

export const ZIP_MIME_TYPE = 'application/zip';

type RequestOptions = Omit<TransferOptions, 'url'>;

/** A failed download keeps no body, and a proxy's refusal has none of the API's. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  401: 'session_expired',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
};

const restoredCollectionSchema = z.object({ id: z.string(), name: z.string() });

export type RestoredCollection = z.infer<typeof restoredCollectionSchema>;

function throwUnreachable(): never {
  throw new ApiError('unreachable');
}

function createStatusError(status: number): ApiError {
  return new ApiError(CODES_BY_STATUS[status] ?? 'unavailable', status);
}

export async function downloadBackup(
  { files, transport }: Services,
  collectionId: string,
  destinationUri: string,
  options: RequestOptions,
): Promise<void> {
  const url = `${transport.serverUrl}/collections/${collectionId}/backup`;
  const { status } = await files
    .downloadFile({ ...options, url, destinationUri })
    .catch(throwUnreachable);
  if (status !== 200) {
    throw createStatusError(status);
  }
}

/** Restores `document` as the collection `collectionId`. Repeating the call makes no duplicate. */
export async function uploadBackup(
  { files, transport }: Services,
  collectionId: string,
  { uri }: PickedDocument,
  options: RequestOptions,
): Promise<RestoredCollection> {
  const { status, body } = await files
    .uploadFile({
      ...options,
      url: `${transport.serverUrl}/backups`,
      fields: { id: collectionId },
      file: {
        partName: 'file',
        uri,
        name: 'backup.zip',
        mimeType: ZIP_MIME_TYPE,
      },
    })
    .catch(throwUnreachable);
  const json = parseJson(body);
  const { data: collection } = restoredCollectionSchema.safeParse(json);
  if (!collection) {
    throw status === 413
      ? createStatusError(status)
      : createApiError(status, json);
  }
  return collection;
}
