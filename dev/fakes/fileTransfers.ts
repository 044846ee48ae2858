import type { AxiosRequestConfig } from 'axios';
import axios from 'axios';

import type { Files, TransferOptions, Transport } from '@app/services/types';

function createRequestConfig(
  transport: Transport,
  { url, headers, signal }: TransferOptions,
): AxiosRequestConfig {
  return {
    url,
    headers,
    signal,
    adapter: transport.httpAdapter,
    validateStatus: () => true,
  };
}

/** Sends downloads and uploads through `transport`, so its stubs apply. */
export function createFileTransfers(
  transport: Transport,
  files: Pick<Files, 'readBytes' | 'writeBytes'>,
): Pick<Files, 'downloadFile' | 'uploadFile'> {
  return {
    async downloadFile(options) {
      const { status, data } = await axios.request<ArrayBuffer>({
        ...createRequestConfig(transport, options),
        responseType: 'arraybuffer',
        onDownloadProgress: ({ loaded, total }) =>
          options.onProgress?.(loaded, total ?? null),
      });
      if (status >= 200 && status < 300) {
        await files.writeBytes(options.destinationUri, new Uint8Array(data));
      }
      return { status };
    },

    async uploadFile(options) {
      const { partName, uri, name, mimeType } = options.file;
      const form = new FormData();
      for (const [fieldName, value] of Object.entries(options.fields ?? {})) {
        form.append(fieldName, value);
      }
      const bytes = new Uint8Array(await files.readBytes(uri));
      form.append(partName, new File([bytes], name, { type: mimeType }));
      const { status, data } = await axios.request<unknown>({
        ...createRequestConfig(transport, options),
        method: 'POST',
        data: form,
        responseType: 'text',
        onUploadProgress: ({ loaded, total }) =>
          options.onProgress?.(loaded, total ?? null),
      });
      const body = typeof data === 'string' ? data : JSON.stringify(data ?? {});
      return { status, body };
    },
  };
}
