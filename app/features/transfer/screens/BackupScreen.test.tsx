import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@data/model';
import { renderScreen, type TestScreen } from '@dev/testing/render';
import { buildContent } from '@dev/testing/rows';

const ROUTE = 'GET /collections/collection/backup';
const DOWNLOAD_BUTTON = { name: 'Download backup' };

function openBackup(role: Role = 'ADMIN'): Promise<TestScreen> {
  const content = buildContent({});
  const collections = [
    { ...content, collection: { ...content.collection, role } },
  ];
  return renderScreen(
    'Backup',
    { collectionId: 'collection' },
    { collections },
  );
}

describe('BackupScreen', () => {
  it('shares the downloaded archive', async () => {
    const { services } = await openBackup();
    const bytes = new Uint8Array([1, 2, 3]);
    services.transport.stubRoute(ROUTE, { status: 200, body: bytes.buffer });

    fireEvent.press(screen.getByRole('button', DOWNLOAD_BUTTON));

    await waitFor(() =>
      expect(services.sharing.sharedFiles).toEqual([
        {
          name: expect.stringMatching(/^Coins backup .+\.zip$/),
          mimeType: 'application/zip',
          bytes,
        },
      ]),
    );
  });

  it('says when the server refuses', async () => {
    const { services } = await openBackup();
    services.transport.stubRoute(ROUTE, { status: 403 });

    fireEvent.press(screen.getByRole('button', DOWNLOAD_BUTTON));

    expect(await screen.findByText(/don't have permission/)).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { services } = await openBackup();

    act(() => services.network.setOnline(false));

    expect(screen.getByRole('button', DOWNLOAD_BUTTON)).toBeDisabled();
  });

  it('offers a writer no backup', async () => {
    await openBackup('WRITE');

    expect(screen.queryByRole('button', DOWNLOAD_BUTTON)).toBeNull();
  });
});
