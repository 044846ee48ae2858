import { draftItemCreate } from '@data/edits/drafts';
import { getItem } from '@data/shards';
import { PhotoTestDevice } from '@dev/testing/photos';
import {
  createErrorResponse,
  draftRename,
  PEAS_ID,
  SOUP_ID,
} from '@dev/testing/sync';

const FIRST_RETRY_MS = 1000;
const UNAVAILABLE = createErrorResponse(503, 'unavailable');

let device: PhotoTestDevice;

beforeEach(async () => {
  device = await PhotoTestDevice.startWithUploads();
});

afterEach(() => device.runtime.stop());

/** Runs `action` while the next upload is in flight. */
function runDuringUpload(action: () => void | Promise<void>): void {
  device.interceptUpload = () => {
    device.interceptUpload = undefined;
    return action();
  };
}

test('a photo leaves the queue, with its file, once a pull has brought it', async () => {
  const publicId = await device.addPhoto();

  expect(device.photos).toMatchObject([{ publicId }]);
  expect(device.state.photoQueue).toEqual([]);
  expect(await device.listStoredFiles()).toEqual([]);
});

test('an uploaded photo stays visible while the pull fails', async () => {
  device.services.transport.stubRoute(device.server.changesRoute, UNAVAILABLE);

  const publicId = await device.addPhoto();

  expect(device.photos).toMatchObject([{ publicId }]);
  expect(await device.listStoredFiles()).toHaveLength(1);
});

test('an uploaded photo is cached in both sizes', async () => {
  const preloadImages = jest.spyOn(device.services.images, 'preloadImages');

  const publicId = await device.addPhoto();

  expect(preloadImages.mock.calls.flat(2).map(source => source.uri)).toEqual([
    `https://stowbook.test/media/${publicId}?size=thumbnail`,
    `https://stowbook.test/media/${publicId}?size=original`,
  ]);
});

test('the photo of a new item waits until the server has the item', async () => {
  await device.runtime.stop();
  device = await PhotoTestDevice.startWithUploads('new-item');
  device.services.transport.stubRoute('POST /sync', UNAVAILABLE);
  await device.addPhoto(draftItemCreate('new-item', { name: 'Corn' }));
  expect(device.uploadCount).toBe(0);

  device.server.resetRoutes();
  await device.sync();
  await device.waitUntilIdle();

  expect(device.serverPhotos).toHaveLength(1);
});

test('a replacement photo waits for the removal that makes room for it', async () => {
  await device.addPhoto();
  let pushCountAtUpload;
  runDuringUpload(() => {
    pushCountAtUpload = device.listPushes().length;
  });

  await device.savePhotos([await device.createPhoto()]);
  await device.waitUntilIdle();

  expect(pushCountAtUpload).toBe(1);
});

test('an upload in flight does not block other edits', async () => {
  let nameOnServer;
  runDuringUpload(async () => {
    await device.savePhotos(device.photos, draftRename(SOUP_ID, 'Stock'));
    await device.runtime.syncLoop.waitUntilIdle();
    nameOnServer = getItem(device.server.content, SOUP_ID)?.name;
  });

  await device.addPhoto();

  expect(nameOnServer).toBe('Stock');
});

test('progress names the photo in flight, and ends with the upload', async () => {
  let progress;
  jest
    .spyOn(device.services.files, 'uploadFile')
    .mockImplementation(options => {
      options.onProgress?.(30, 120);
      progress = device.state.uploadProgress;
      return Promise.reject(new Error('Connection lost'));
    });

  const publicId = await device.addPhoto();

  expect(progress).toEqual({ publicId, fraction: 0.25 });
  expect(device.state.uploadProgress).toBeNull();
});

test.each([
  [createErrorResponse(403, 'forbidden'), 'forbidden'],
  [createErrorResponse(404, 'not_found'), 'item_missing'],
  [createErrorResponse(409, 'limit_exceeded'), 'too_many'],
  [createErrorResponse(413, 'payload_too_large'), 'too_large'],
  [{ status: 413, body: '<html>Too large</html>' }, 'too_large'],
  [createErrorResponse(415, 'unsupported_media_type'), 'unsupported'],
])('the response %j marks the photo failed: %s', async (response, failure) => {
  device.interceptUpload = () => response;

  await device.addPhoto();

  expect(device.state.photoQueue).toMatchObject([
    { upload: { status: 'failed', failure } },
  ]);
});

test.each([
  UNAVAILABLE,
  createErrorResponse(507, 'storage_full'),
  createErrorResponse(429, 'rate_limited'),
  { status: 403, body: '<html>Sign in to this Wi-Fi</html>' },
  { status: 200, body: '<html>Sign in to this Wi-Fi</html>' },
])('the response %j is retried after a delay', async response => {
  device.interceptUpload = () => response;
  await device.addPhoto();
  device.interceptUpload = undefined;

  await device.clock.advanceTime(FIRST_RETRY_MS);
  await device.waitUntilIdle();

  expect(device.serverPhotos).toHaveLength(1);
});

test('a photo that keeps failing delays no other', async () => {
  const photos = [await device.createPhoto(), await device.createPhoto()];
  device.interceptUpload = publicId =>
    publicId === photos[0]?.publicId ? UNAVAILABLE : undefined;

  await device.savePhotos(photos);
  await device.waitUntilIdle();

  expect(device.serverPhotos).toMatchObject([
    { publicId: photos[1]?.publicId },
  ]);
});

test('a photo whose file is gone is marked failed', async () => {
  await device.setOnline(false);
  await device.addPhoto();
  await device.services.files.deleteFile(device.services.files.documentsUri);

  await device.setOnline(true);

  expect(device.state.photoQueue).toMatchObject([
    { upload: { failure: 'file_missing' } },
  ]);
});

describe('an edit that overtakes the upload is sent again', () => {
  function listPushedOperations(): string[] {
    return device
      .listPushes()
      .flatMap(edits => edits.map(edit => edit.operation));
  }

  test('for a removal', async () => {
    runDuringUpload(async () => {
      await device.savePhotos([]);
      await device.runtime.syncLoop.waitUntilIdle();
    });

    await device.addPhoto();

    expect(listPushedOperations()).toEqual(['delete', 'delete']);
  });

  test('for a move', async () => {
    runDuringUpload(async () => {
      await device.savePhotos([await device.createPhoto(), ...device.photos]);
      await device.runtime.syncLoop.waitUntilIdle();
    });

    await device.addPhoto();

    expect(listPushedOperations()).toEqual(['update', 'update']);
  });
});

test('a photo that a database restore lost is uploaded again', async () => {
  device.services.transport.stubRoute(device.server.changesRoute, UNAVAILABLE);
  await device.addPhoto();
  device.server.restoreBackup(1);
  device.server.resetRoutes();

  await device.save(draftRename(PEAS_ID, 'Petits pois'));
  await device.sync();
  await device.waitUntilIdle();

  expect(device.serverPhotos).toHaveLength(1);
});
