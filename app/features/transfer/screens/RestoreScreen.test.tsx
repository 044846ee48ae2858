import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen, type TestScreen } from '@dev/testing/render';

const RESTORE_BUTTON = { name: 'Restore as a new collection' };
const RESTORED = {
  status: 201,
  body: JSON.stringify({ id: 'restored', name: 'Coins' }),
};

async function chooseBackup(): Promise<{
  app: TestScreen;
  uploadFile: jest.SpyInstance;
}> {
  const app = await renderScreen('Restore', undefined);
  app.services.documentPicker.queueDocument({
    name: 'Coins.zip',
    bytes: new Uint8Array(3),
  });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a backup' }));
  await screen.findByText('Coins.zip');
  return { app, uploadFile: jest.spyOn(app.services.files, 'uploadFile') };
}

describe('RestoreScreen', () => {
  it('opens the restored collection', async () => {
    const { app, uploadFile } = await chooseBackup();
    uploadFile.mockResolvedValue(RESTORED);

    fireEvent.press(screen.getByRole('button', RESTORE_BUTTON));

    await waitFor(() =>
      expect(app.getCurrentRoute()).toMatchObject({
        name: 'Container',
        params: { collectionId: 'restored' },
      }),
    );
  });

  it("shows the server's reason for refusing the file", async () => {
    const { uploadFile } = await chooseBackup();
    const error = {
      code: 'validation_failed',
      message: '',
      fieldErrors: { file: 'This is not a backup.' },
    };
    uploadFile.mockResolvedValue({ status: 400, body: JSON.stringify(error) });

    fireEvent.press(screen.getByRole('button', RESTORE_BUTTON));

    expect(await screen.findByText('This is not a backup.')).toBeOnTheScreen();
  });

  it('deletes its copy of a backup that the user replaces', async () => {
    const { app } = await chooseBackup();
    const deleteFile = jest.spyOn(app.services.files, 'deleteFile');
    app.services.documentPicker.queueDocument({
      name: 'Stamps.zip',
      bytes: new Uint8Array(3),
    });

    fireEvent.press(
      screen.getByRole('button', { name: /Choose another file/ }),
    );
    await screen.findByText('Stamps.zip');

    expect(deleteFile.mock.calls).toEqual([
      [expect.stringContaining('Coins.zip')],
    ]);
  });

  it('retries with the same collection ID', async () => {
    const { uploadFile } = await chooseBackup();
    uploadFile.mockRejectedValue(new Error('connection reset'));

    fireEvent.press(screen.getByRole('button', RESTORE_BUTTON));
    await screen.findByText(/Can't reach server/);
    fireEvent.press(screen.getByRole('button', RESTORE_BUTTON));
    await screen.findByText(/Can't reach server/);

    const [[first], [second]] = uploadFile.mock.calls;
    expect(second.fields).toEqual(first.fields);
  });
});
