import { selectSyncStatus } from '@app/features/sync/selectors';
import { StorageError } from '@app/storage/StorageError';
import { PhotoTestDevice } from '@dev/testing/photos';
import { TEST_USER } from '@dev/testing/runtime';
import { createErrorResponse, draftRename, PEAS_ID } from '@dev/testing/sync';

let device: PhotoTestDevice;

beforeEach(async () => {
  device = await PhotoTestDevice.startWithUploads();
});

afterEach(() => device.runtime.stop());

describe('offline', () => {
  beforeEach(() => device.setOnline(false));

  test('a saved photo shows on its item and counts as pending', async () => {
    const publicId = await device.addPhoto();

    expect(device.photos).toMatchObject([{ publicId }]);
    expect(selectSyncStatus(device.state)).toMatchObject({
      state: 'pending',
      pendingCount: 1,
    });
  });

  test('a photo outlives the cache directory and a restart, and is uploaded once', async () => {
    const publicId = await device.addPhoto();
    await device.services.files.deleteFile(device.services.files.cacheUri);
    await device.restart();

    await device.setOnline(true);

    expect(device.serverPhotos).toMatchObject([{ publicId }]);
    expect(device.uploadCount).toBe(1);
  });

  test('a queued photo that is removed is never uploaded', async () => {
    await device.addPhoto();

    await device.savePhotos([]);
    await device.setOnline(true);

    expect(device.uploadCount).toBe(0);
    expect(await device.listStoredFiles()).toEqual([]);
  });

  test('reordering queued photos amends their records', async () => {
    const firstId = await device.addPhoto();
    const secondId = await device.addPhoto();

    await device.savePhotos([...device.photos].reverse());
    await device.setOnline(true);

    expect(device.serverPhotos).toMatchObject([
      { publicId: firstId, order: 2 },
      { publicId: secondId, order: 1 },
    ]);
  });

  test('signing out erases the files and the image cache', async () => {
    const clearCache = jest.spyOn(device.services.images, 'clearCache');
    await device.addPhoto();

    await device.runtime.session.signOut();

    expect(await device.listStoredFiles()).toEqual([]);
    expect(clearCache).toHaveBeenCalled();
  });

  test("another user's session keeps the files of an expired one", async () => {
    await device.addPhoto();
    await device.runtime.session.expireSession();

    await device.signIn({ ...TEST_USER, id: 'another-user' });

    expect(device.state.photoQueue).toEqual([]);
    expect(await device.listStoredFiles()).toHaveLength(1);
  });
});

describe('a failed save stores nothing', () => {
  const RENAME = draftRename(PEAS_ID, 'Petits pois');

  async function expectNothingStored(): Promise<void> {
    await device.restart();
    expect(device.getItem(PEAS_ID)).toMatchObject({ name: 'Peas', photos: [] });
    expect(await device.listStoredFiles()).toEqual([]);
  }

  test('when the file cannot be copied', async () => {
    const photos = [await device.createPhoto()];
    device.services.files.failures.failNext('writeBytes');

    await expect(device.savePhotos(photos, RENAME)).rejects.toThrow(
      StorageError,
    );

    await expectNothingStored();
  });

  test('when the queue cannot be written', async () => {
    const photos = [await device.createPhoto()];
    device.services.keyValueStorage.failures.failAlways('setMany');

    await expect(device.savePhotos(photos, RENAME)).rejects.toThrow(
      StorageError,
    );

    await expectNothingStored();
  });

  test("when the item's edits cannot be written", async () => {
    jest
      .spyOn(device.runtime.persistence, 'flushQueue')
      .mockRejectedValueOnce(new StorageError('Injected failure'));

    await expect(device.addPhoto(RENAME)).rejects.toThrow(StorageError);

    await expectNothingStored();
  });
});

test('removing an uploaded photo pushes a delete', async () => {
  const publicId = await device.addPhoto();

  await device.savePhotos([]);
  await device.waitUntilIdle();

  expect(device.listPushes().flat()).toMatchObject([
    { entityType: 'photo', entityId: publicId, operation: 'delete' },
  ]);
});

describe('a failed photo', () => {
  let publicId: string;

  beforeEach(async () => {
    device.interceptUpload = () => createErrorResponse(403, 'forbidden');
    publicId = await device.addPhoto();
    device.interceptUpload = undefined;
  });

  test('stays on the device and is not retried after a restart', async () => {
    await device.restart();

    expect(device.uploadCount).toBe(1);
    expect(selectSyncStatus(device.state).state).toBe('notSaved');
    expect(await device.listStoredFiles()).toHaveLength(1);
  });

  test('is uploaded when the user retries', async () => {
    await device.runtime.photoQueue.retryFailedPhoto(publicId);
    await device.waitUntilIdle();

    expect(device.serverPhotos).toMatchObject([{ publicId }]);
  });

  test('is discarded with its file', async () => {
    await device.runtime.photoQueue.discardFailedPhoto(publicId);

    expect(device.photos).toEqual([]);
    expect(await device.listStoredFiles()).toEqual([]);
  });

  test('is removed in the editor without an edit', async () => {
    await device.savePhotos([]);

    expect(device.photos).toEqual([]);
    expect(device.listQueuedEdits()).toEqual([]);
  });
});
