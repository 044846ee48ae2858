import { randomBytes } from 'node:crypto';

import * as fileSystem from '@dr.pogodin/react-native-fs';

import { SLICE_BYTES } from './fileBytes';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app data/Documents',
  CachesDirectoryPath: '/app data/Caches',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

const native = jest.mocked(fileSystem);

beforeEach(() => jest.resetAllMocks());

test('a write decodes the URI and creates its directory', async () => {
  await files.writeBytes(
    `${files.cacheUri}/exports/100%25%20wool.csv`,
    new Uint8Array([1, 2, 3]),
  );

  expect(native.mkdir).toHaveBeenCalledWith('/app data/Caches/exports');
  expect(native.writeFile).toHaveBeenCalledWith(
    '/app data/Caches/exports/100% wool.csv',
    'AQID',
    'base64',
  );
});

describe.each([0, 3, SLICE_BYTES, SLICE_BYTES * 2 + 1])(
  'a file of %i bytes',
  size => {
    const content = randomBytes(size);

    test('is written whole', async () => {
      await files.writeBytes('file:///a', content);

      const slices = [
        ...native.writeFile.mock.calls,
        ...native.appendFile.mock.calls,
      ].map(([, base64]) => Buffer.from(base64, 'base64'));
      expect(native.writeFile).toHaveBeenCalledTimes(1);
      expect(content.equals(Buffer.concat(slices))).toBe(true);
    });

    test('is read whole', async () => {
      native.stat.mockResolvedValue({ size } as fileSystem.StatResultT);
      native.read.mockImplementation(async (_path, length = 0, position = 0) =>
        content.toString('base64', position, position + length),
      );

      expect(content.equals(await files.readBytes('file:///a'))).toBe(true);
    });
  },
);

test('a copy replaces an existing file', async () => {
  native.exists.mockResolvedValue(true);

  await files.copyFile('file:///a/source', 'file:///a/target');

  expect(native.unlink).toHaveBeenCalledWith('/a/target');
  expect(native.copyFile).toHaveBeenCalledWith('/a/source', '/a/target');
});

test('deleting a missing file does nothing', async () => {
  await files.deleteFile('file:///missing');

  expect(native.unlink).not.toHaveBeenCalled();
});

test('a missing directory has no entries', async () => {
  expect(await files.listFileNames('file:///missing')).toEqual([]);
});

describe('downloadFile', () => {
  const options = { url: 'https://host/zip', destinationUri: 'file:///a/b' };

  function respondWith(statusCode: number) {
    native.downloadFile.mockImplementation(() => {
      native.exists.mockResolvedValue(true);
      const result = { jobId: 7, statusCode, bytesWritten: 1 };
      return { jobId: 7, promise: Promise.resolve(result) };
    });
  }

  test('keeps the file of a successful response', async () => {
    respondWith(200);

    expect(await files.downloadFile(options)).toEqual({ status: 200 });
    expect(native.unlink).not.toHaveBeenCalled();
  });

  test('deletes the file of an error response', async () => {
    respondWith(403);

    expect(await files.downloadFile(options)).toEqual({ status: 403 });
    expect(native.unlink).toHaveBeenCalledWith('/a/b');
  });

  test('rejects when iOS reports a resumable interruption', async () => {
    native.downloadFile.mockImplementation(({ resumable }) => {
      resumable?.({ jobId: 7 });
      return { jobId: 7, promise: new Promise(() => {}) };
    });

    await expect(files.downloadFile(options)).rejects.toThrow('interrupted');
  });

  test('stops the native job when aborted', async () => {
    const controller = new AbortController();
    native.downloadFile.mockImplementation(() => ({
      jobId: 7,
      promise: new Promise((_resolve, reject) => {
        native.stopDownload.mockImplementation(() => reject(new Error('stop')));
        setImmediate(() => controller.abort());
      }),
    }));

    await expect(
      files.downloadFile({ ...options, signal: controller.signal }),
    ).rejects.toThrow('stop');
    expect(native.stopDownload).toHaveBeenCalledWith(7);
  });
});
