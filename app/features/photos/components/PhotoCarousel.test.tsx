import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  photoQueueReplaced,
  uploadProgressChanged,
  type UploadState,
} from '@app/features/photos/slice';
import { pressControl } from '@dev/testing/interactions';
import { buildPhoto } from '@dev/testing/photos';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

const CONTENT = buildContent({
  items: [buildItem('coin', { photos: [buildPhoto('front')] })],
});
const PARAMS = { collectionId: CONTENT.collection.id, itemId: 'coin' };
const ORIGINAL_URL = 'https://stowbook.test/media/front?size=original';
const THUMBNAIL_URL = 'https://stowbook.test/media/front?size=thumbnail';

let app: TestScreen;

beforeEach(async () => {
  app = await renderScreen('ItemDetail', PARAMS, { collections: [CONTENT] });
});

function queuePhoto(upload: UploadState): void {
  const record = {
    ...buildPhoto('back', 1),
    ...PARAMS,
    path: 'back.jpg',
    upload,
  };
  act(() => void app.runtime.store.dispatch(photoQueueReplaced([record])));
}

async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => {
    app.services.network.setOnline(isOnline);
    await app.runtime.syncLoop.waitUntilIdle();
  });
}

test('tapping a photo opens the viewer on it', async () => {
  queuePhoto({ status: 'pending' });

  await pressControl('Photo 2 of 2');

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: { ...PARAMS, initialIndex: 1 },
  });
});

test('a queued photo is shown from its file, as waiting', () => {
  queuePhoto({ status: 'pending' });

  expect(screen.getByTestId('file:///documents/back.jpg')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

test('an upload shows its progress', () => {
  queuePhoto({ status: 'pending' });

  const progress = uploadProgressChanged({ publicId: 'back', fraction: 0.4 });
  act(() => void app.runtime.store.dispatch(progress));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('a failed photo gives its reason', () => {
  queuePhoto({ status: 'failed', failure: 'too_many' });

  expect(screen.getByText(/already has 10 photos/)).toBeOnTheScreen();
});

test('a failed photo can be shared', async () => {
  const bytes = new Uint8Array([1, 2]);
  await app.services.files.writeBytes('file:///documents/back.jpg', bytes);
  queuePhoto({ status: 'failed', failure: 'forbidden' });

  await pressControl('Share');

  await waitFor(() =>
    expect(app.services.sharing.sharedFiles).toMatchObject([{ bytes }]),
  );
});

test('a failed photo is removed after a confirmation', async () => {
  queuePhoto({ status: 'failed', failure: 'unsupported' });

  await pressControl('Remove');
  await pressControl('Remove photo');

  await waitFor(() => expect(screen.queryByText('Not uploaded')).toBeNull());
});

test('a photo that does not load falls back to its thumbnail', () => {
  fireEvent(screen.getByTestId(ORIGINAL_URL), 'error');

  expect(screen.getByTestId(THUMBNAIL_URL)).toBeOnTheScreen();
});

test('a photo that was never seen loads after reconnecting', async () => {
  await setOnline(false);
  fireEvent(screen.getByTestId(ORIGINAL_URL), 'error');
  fireEvent(screen.getByTestId(THUMBNAIL_URL), 'error');
  expect(screen.getByText(/when you're back online/)).toBeOnTheScreen();

  await setOnline(true);

  expect(screen.getByTestId(ORIGINAL_URL)).toBeOnTheScreen();
});
