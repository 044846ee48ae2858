import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  readdir,
} from '@dr.pogodin/react-native-fs';

import type { Files } from '../types';
import { downloadFile } from './download';
import { readBytes, writeBytes } from './fileBytes';
import { deletePath, prepareDestination, toPath, toUri } from './filePaths';
import { uploadFile } from './upload';

export const files: Files = {
  documentsUri: toUri(DocumentDirectoryPath),
  cacheUri: toUri(CachesDirectoryPath),
  readBytes,
  writeBytes,
  async copyFile(sourceUri, destinationUri) {
    await copyFile(toPath(sourceUri), await prepareDestination(destinationUri));
  },
  deleteFile: uri => deletePath(toPath(uri)),
  hasFile: uri => exists(toPath(uri)),
  async listFileNames(directoryUri) {
    const path = toPath(directoryUri);
    return (await exists(path)) ? readdir(path) : [];
  },
  downloadFile,
  uploadFile,
};
