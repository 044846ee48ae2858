import type {
  DocumentKind,
  DocumentPicker,
  Files,
  Sharing,
} from '@app/services/types';
import { createTemporaryUri, getFileName } from '@dev/fakes/fileUris';

const EXTENSIONS: Record<DocumentKind, string> = {
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
  zip: '.zip',
};

/** Opens the browser's file chooser. Resolves to no files when cancelled. */
export function chooseFiles(
  accept: string,
  multiple: boolean,
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple });
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export async function readBlob(files: Files, uri: string): Promise<Blob> {
  return new Blob([new Uint8Array(await files.readBytes(uri))]);
}

/** Returns the URI of the new temporary file. */
export async function storeBlob(
  files: Files,
  fileName: string,
  blob: Blob,
): Promise<string> {
  const uri = createTemporaryUri(files, fileName);
  await files.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

export function createBrowserDocumentPicker(files: Files): DocumentPicker {
  return {
    async pickDocument(kind) {
      const [file] = await chooseFiles(EXTENSIONS[kind], false);
      if (!file) {
        return null;
      }
      const uri = await storeBlob(files, file.name, file);
      return { uri, name: file.name, sizeBytes: file.size };
    },
  };
}

/** Shares a file by downloading it. */
export function createBrowserSharing(files: Files): Sharing {
  return {
    async shareFile({ uri }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await readBlob(files, uri));
      link.download = getFileName(uri);
      link.click();
    },
  };
}
