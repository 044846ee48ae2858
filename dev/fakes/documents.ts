import type { DocumentPicker, Files, Sharing } from '@app/services/types';

import { createTemporaryUri, getFileName } from './fileUris';

export interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets what the next pick returns. Without it, the user cancels. */
  queueDocument(document: FakeDocument): void;
}

export function createFakeDocumentPicker(files: Files): FakeDocumentPicker {
  const queuedDocuments: FakeDocument[] = [];
  return {
    queueDocument(document) {
      queuedDocuments.push(document);
    },
    async pickDocument() {
      const document = queuedDocuments.shift();
      if (!document) {
        return null;
      }
      const uri = createTemporaryUri(files, document.name);
      await files.writeBytes(uri, document.bytes);
      return { uri, name: document.name, sizeBytes: document.bytes.length };
    },
  };
}

export interface SharedFile extends FakeDocument {
  mimeType: string;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
}

export function createFakeSharing(files: Files): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    async shareFile({ uri, mimeType }) {
      const name = getFileName(uri);
      sharedFiles.push({ name, mimeType, bytes: await files.readBytes(uri) });
    },
  };
}
