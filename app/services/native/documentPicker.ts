import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentKind, DocumentPicker, PickedDocument } from '../types';

function listFileTypes(kind: DocumentKind): string[] {
  // Android's providers label CSV and ZIP files inconsistently, so a filter
  // would hide some. The importer checks the content.
  if (Platform.OS === 'android') {
    return [types.allFiles];
  }
  return kind === 'zip'
    ? [types.zip]
    : ['public.delimited-values-text', types.plainText, types.xlsx];
}

async function pickLocalCopy(kind: DocumentKind): Promise<PickedDocument> {
  const [{ uri, name, size }] = await pick({ type: listFileTypes(kind) });
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy the picked document: ${copy.copyError}`);
  }
  return { uri: copy.localUri, name: name ?? '', sizeBytes: size ?? 0 };
}

export const documentPicker: DocumentPicker = {
  async pickDocument(kind) {
    try {
      return await pickLocalCopy(kind);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
