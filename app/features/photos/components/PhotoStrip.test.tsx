import { screen, waitFor } from '@testing-library/react-native';

import type { Photo } from '@data/model';
import { getItem } from '@data/shards';
import { pressControl } from '@dev/testing/interactions';
import { buildPhoto } from '@dev/testing/photos';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

function openEditor(photos: Photo[] = []): Promise<TestScreen> {
  const content = buildContent({ items: [buildItem('coin', { photos })] });
  return renderScreen(
    'ItemEditor',
    { collectionId: content.collection.id, itemId: 'coin' },
    { collections: [content] },
  );
}

async function saveEditor(app: TestScreen): Promise<readonly Photo[]> {
  await pressControl('Save');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Previous'));
  const content = app.getContent();
  return (content && getItem(content, 'coin')?.photos) ?? [];
}

async function takePhoto(app: TestScreen): Promise<void> {
  app.services.photoPicker.queuePhotos([{ width: 3024, height: 4032 }]);
  await pressControl('Camera');
  await screen.findByRole('button', { name: 'Photo 1' });
}

test('a camera photo is saved with a long edge of 2048 pixels', async () => {
  const app = await openEditor();

  await takePhoto(app);

  expect(await saveEditor(app)).toMatchObject([{ width: 1536, height: 2048 }]);
});

test('discarding the editor keeps no photo and no file', async () => {
  const app = await openEditor();
  const { files } = app.services;
  await takePhoto(app);

  await pressControl('Cancel');
  await pressControl(/^Discard/);

  await waitFor(async () =>
    expect(await files.listFileNames(files.cacheUri)).toEqual([]),
  );
  expect(await files.listFileNames(files.documentsUri)).toEqual([]);
  expect(app.runtime.store.getState().photoQueue).toEqual([]);
});

test('removing a new photo deletes its file', async () => {
  const app = await openEditor();
  const { files } = app.services;
  await takePhoto(app);

  await pressControl('Remove photo 1');

  expect(await files.listFileNames(files.cacheUri)).toEqual([]);
});

test('the library fills the item up to ten photos', async () => {
  const app = await openEditor(
    Array.from({ length: 8 }, (_, index) => buildPhoto(`p${index}`, index)),
  );
  app.services.photoPicker.queuePhotos([{}, {}, {}]);

  await pressControl('Library');

  expect(await screen.findByText('Photos · 10 of 10')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

test('an item over the limit says how many photos to remove', async () => {
  await openEditor(
    Array.from({ length: 12 }, (_, index) => buildPhoto(`p${index}`, index)),
  );

  expect(screen.getByText(/Remove 2 so that/)).toBeOnTheScreen();
});

test('an unreadable image is reported, and the others are kept', async () => {
  const app = await openEditor();
  app.services.photoPicker.queuePhotos([{}, {}]);
  jest
    .spyOn(app.services.imageResizer, 'resizeImage')
    .mockRejectedValueOnce(new Error('Not an image'));

  await pressControl('Library');

  expect(
    await screen.findByText(/One photo couldn't be read/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Photos · 1 of 10')).toBeOnTheScreen();
});

test('a failing camera is reported', async () => {
  const app = await openEditor();
  jest
    .spyOn(app.services.photoPicker, 'takePhoto')
    .mockRejectedValueOnce(new Error('Camera in use'));

  await pressControl('Camera');

  expect(await screen.findByText(/camera isn't available/)).toBeOnTheScreen();
});

test('a failed save keeps the photo in the editor', async () => {
  const app = await openEditor();
  await takePhoto(app);
  app.services.files.failures.failNext('writeBytes');

  await pressControl('Save');

  expect(
    await screen.findByText(/Couldn't save on this device/),
  ).toBeOnTheScreen();
  expect(await saveEditor(app)).toHaveLength(1);
});

describe.each([
  ['camera', 'Camera', 'Camera access is off', 'Library'],
  ['library', 'Library', 'Photo access is off', 'Camera'],
] as const)('with the %s denied', (permission, source, title, otherSource) => {
  let app: TestScreen;

  beforeEach(async () => {
    app = await openEditor();
    app.services.permissions[permission] = 'denied';
    await pressControl(source);
    await screen.findByText(title);
  });

  test('the explanation opens the settings', async () => {
    await pressControl('Open settings');

    expect(app.services.systemSettings.openCount).toBe(1);
  });

  test('the other source works', async () => {
    app.services.photoPicker.queuePhotos([{}]);

    await pressControl(otherSource);

    expect(await screen.findByText('Photos · 1 of 10')).toBeOnTheScreen();
  });
});

describe('with two photos', () => {
  const PHOTOS = [buildPhoto('front', 0), buildPhoto('back', 1)];

  test('one is removed', async () => {
    const app = await openEditor(PHOTOS);

    await pressControl('Remove photo 1');

    expect(await saveEditor(app)).toMatchObject([{ publicId: 'back' }]);
  });

  test('the menu reorders them without dragging', async () => {
    const app = await openEditor(PHOTOS);

    await pressControl('Photo 2');
    await pressControl('Use as main photo');

    expect(await saveEditor(app)).toMatchObject([
      { publicId: 'back' },
      { publicId: 'front' },
    ]);
  });
});
