import { act, screen, waitFor } from '@testing-library/react-native';

import { saveEdits } from '@app/features/sync/editCommands';
import { draftItemDelete, draftPhotoDelete } from '@data/edits/drafts';
import { pressControl } from '@dev/testing/interactions';
import { buildPhoto } from '@dev/testing/photos';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

const PHOTOS = ['front', 'back', 'edge'].map(buildPhoto);
const CONTENT = buildContent({
  items: [buildItem('coin', { photos: PHOTOS })],
});
const COLLECTION_ID = CONTENT.collection.id;

let app: TestScreen;

beforeEach(async () => {
  app = await renderScreen(
    'PhotoViewer',
    { collectionId: COLLECTION_ID, itemId: 'coin', initialIndex: 2 },
    { collections: [CONTENT] },
  );
});

test('the buttons page through the photos', async () => {
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();

  await pressControl('Previous photo');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test("Share sends the shown photo under its item's name", async () => {
  const bytes = new Uint8Array([1, 2]);
  app.services.transport.stubRoute('GET /media/edge', { body: bytes });

  await pressControl('Share photo');

  await waitFor(() =>
    expect(app.services.sharing.sharedFiles).toEqual([
      {
        name: expect.stringMatching(/^coin .*\.jpg$/),
        mimeType: 'image/jpeg',
        bytes,
      },
    ]),
  );
});

test('Share says so when the photo cannot be downloaded', async () => {
  await act(async () => app.services.network.setOnline(false));

  await pressControl('Share photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Can't reach server/,
  );
});

test('Close goes back', async () => {
  await pressControl('Close');

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});

test('it shows the last photo when the current one is removed', async () => {
  const drafts = draftPhotoDelete('coin', 'edge');

  await act(() => saveEdits(app.runtime, COLLECTION_ID, drafts));

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('it closes when the item is deleted', async () => {
  const drafts = draftItemDelete('coin');

  await act(() => saveEdits(app.runtime, COLLECTION_ID, drafts));

  expect(app.getCurrentRoute()?.name).toBe('Previous');
});
