import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Files } from '../types';
import { downloadFile } from './download';
import { deletePath, prepareDestination, toPath, toUri } from './filePaths';
import { uploadFile } from './upload';

export const files: Files = {
  documentsUri: toUri(DocumentDirectoryPath),
  cacheUri: toUri(CachesDirectoryPath),
  async readBytes(uri) {
    return toByteArray(await readFile(toPath(uri), 'base64'));
  },
  async writeBytes(uri, bytes) {
    const path = await prepareDestination(uri);
    await writeFile(path, fromByteArray(bytes), 'base64');
  },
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
