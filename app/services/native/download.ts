import {
  downloadFile as startDownload,
  stopDownload,
} from '@dr.pogodin/react-native-fs';

import type { DownloadOptions } from '../types';
import { deletePath, prepareDestination } from './filePaths';

const TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 200;

function fetchToPath(
  { url, headers, onProgress, signal }: DownloadOptions,
  path: string,
): Promise<number> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      throw new Error('The download was aborted');
    }
    const { jobId, promise } = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: TIMEOUT_MS,
      readTimeout: TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress?.(bytesWritten, contentLength > 0 ? contentLength : null),
      // On iOS, `promise` never settles after a failure that could be resumed.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    signal?.addEventListener('abort', () => stopDownload(jobId));
    promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
}

export async function downloadFile(
  options: DownloadOptions,
): Promise<{ status: number }> {
  const path = await prepareDestination(options.destinationUri);
  let isComplete = false;
  try {
    const status = await fetchToPath(options, path);
    isComplete = status >= 200 && status < 300;
    return { status };
  } finally {
    if (!isComplete) {
      await deletePath(path);
    }
  }
}
