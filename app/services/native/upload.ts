import axios from 'axios';

import type { UploadOptions, UploadResponse } from '../types';

/** Long enough for the server to restore a large backup after its last byte. */
export const IDLE_TIMEOUT_MS = 5 * 60_000;

function createForm({ fields = {}, file }: UploadOptions): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  // React Native's FormData streams a part that has a `uri` from disk.
  const part = { uri: file.uri, name: file.name, type: file.mimeType };
  form.append(file.partName, part as unknown as Blob);
  return form;
}

/** A total timeout would end a large upload, so only an idle one is aborted. */
export async function uploadFile(
  options: UploadOptions,
): Promise<UploadResponse> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
  if (options.signal?.aborted) {
    abort();
  }
  options.signal?.addEventListener('abort', abort);

  try {
    const { status, data } = await axios.post<string>(
      options.url,
      createForm(options),
      {
        headers: { ...options.headers, 'Content-Type': 'multipart/form-data' },
        responseType: 'text',
        signal: controller.signal,
        validateStatus: () => true,
        onUploadProgress({ loaded, total }) {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(abort, IDLE_TIMEOUT_MS);
          options.onProgress?.(loaded, total ?? null);
        },
      },
    );
    return { status, body: data };
  } finally {
    clearTimeout(idleTimer);
    options.signal?.removeEventListener('abort', abort);
  }
}
