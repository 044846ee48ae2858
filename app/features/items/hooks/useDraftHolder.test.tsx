import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { User } from '@app/api/types';
import type { PhotoPickResult } from '@app/services';
import { listItems } from '@data/shards';
import { createManualClock } from '@dev/fakes';
import { withRole } from '@dev/testing/browse';
import { enterText, pressControl } from '@dev/testing/interactions';
import { renderApp, type TestApp } from '@dev/testing/render';
import { buildContent, buildField, buildItem } from '@dev/testing/rows';
import { TEST_TOKEN, TEST_USER } from '@dev/testing/runtime';
import { createScreenServices } from '@dev/testing/screenServices';
import {
  stubLostCollection,
  stubSyncRoutes,
} from '@dev/testing/stubSyncRoutes';

const COINS = buildContent({
  fields: [buildField('Value', { type: 'number' })],
  items: [buildItem('Sou', { description: 'Worn', values: { Value: 3 } })],
});

async function openNewItem(services = createScreenServices()) {
  const app = await renderApp({ collections: [COINS], services });
  await pressControl(/^Coins/);
  await pressControl('Add item');
  return app;
}

async function openStoredItem(): Promise<TestApp> {
  const app = await renderApp({ collections: [COINS] });
  await pressControl(/^Coins/);
  await pressControl(/^Sou/);
  await pressControl('Edit');
  return app;
}

async function takePhoto({ services }: TestApp): Promise<void> {
  services.photoPicker.queuePhotos([{}]);
  await pressControl('Camera');
  await screen.findByText('Photos · 1 of 10');
}

async function killInBackground({ services }: TestApp): Promise<void> {
  await act(async () => services.appState.setForeground(false));
  await screen.unmountAsync();
}

function relaunchApp({ services }: TestApp): Promise<TestApp> {
  return renderApp({ collections: [COINS], services });
}

async function saveNewItem(app: TestApp) {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByText('New item')).toBeNull());
  return listItems(app.getContent() ?? COINS).find(({ id }) => id !== 'Sou');
}

describe('after the system kills the app', () => {
  test('the typed text is back, the last keystroke included', async () => {
    const killedApp = await openNewItem();
    await enterText('Name', 'Écu');
    await enterText('Value', '12.5');

    await killInBackground(killedApp);
    const app = await relaunchApp(killedApp);

    expect(await saveNewItem(app)).toMatchObject({
      name: 'Écu',
      values: { Value: 12.5 },
    });
  });

  test('a new photo is back', async () => {
    const killedApp = await openNewItem();
    await enterText('Name', 'Écu');
    await takePhoto(killedApp);

    await killInBackground(killedApp);
    const app = await relaunchApp(killedApp);

    expect((await saveNewItem(app))?.photos).toHaveLength(1);
  });

  test('Cancel still asks before discarding', async () => {
    const app = await openNewItem();
    await enterText('Name', 'Écu');
    await killInBackground(app);
    await relaunchApp(app);

    await pressControl('Cancel');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('when Android destroys the activity while the camera is open', () => {
  let app: TestApp;
  let deliverResult: (result: PhotoPickResult) => void;

  beforeEach(async () => {
    app = await openNewItem();
    jest
      .spyOn(app.services.photoPicker, 'takePhoto')
      .mockReturnValue(new Promise(resolve => (deliverResult = resolve)));
    await pressControl('Camera');
    await killInBackground(app);
  });

  test('the restored editor recovers the photo', async () => {
    await app.services.cameraRecovery.storeUnclaimedPhoto();

    await relaunchApp(app);

    expect(await screen.findByText('Photos · 1 of 10')).toBeOnTheScreen();
  });

  test('a result for the unmounted editor leaves the photo to the restored one', async () => {
    const photo = await app.services.cameraRecovery.storeUnclaimedPhoto();
    deliverResult({ status: 'picked', photos: [photo] });

    await relaunchApp(app);

    expect(await screen.findByText('Photos · 1 of 10')).toBeOnTheScreen();
  });

  test('a cancelled camera adds no photo', async () => {
    await relaunchApp(app);

    expect(await screen.findByText('Photos · 0 of 10')).toBeOnTheScreen();
  });
});

describe('after the session expires', () => {
  async function expireAndSignIn(
    { runtime: { session } }: TestApp,
    user: User,
  ): Promise<void> {
    await act(() => session.expireSession());
    await screen.findByRole('button', { name: 'Sign in' });
    await act(() => session.startSession({ token: TEST_TOKEN, user }));
  }

  test('the same user gets the text and the photo back', async () => {
    const app = await openNewItem();
    await takePhoto(app);
    await enterText('Name', 'Écu');

    await expireAndSignIn(app, TEST_USER);

    expect(await saveNewItem(app)).toMatchObject({
      name: 'Écu',
      photos: [expect.anything()],
    });
  });

  test('another user starts at Collections, without the editor', async () => {
    const app = await openNewItem();
    await enterText('Name', 'Écu');

    await expireAndSignIn(app, { ...TEST_USER, id: 'other-user' });

    await screen.findByRole('button', { name: /^Coins/ });
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('after losing access', () => {
  async function demoteToReader({ runtime, services }: TestApp) {
    stubSyncRoutes(services.transport, [withRole(COINS, 'READ')]);
    await act(() => runtime.syncLoop.refresh());
  }

  test('"Not saved" shows only the changed values, as they were typed', async () => {
    const app = await openStoredItem();
    await enterText('Value', '1,2,3');

    await demoteToReader(app);
    await pressControl('View');

    expect(await screen.findByText(/don't have permission/)).toBeOnTheScreen();
    expect(screen.getByText('1,2,3')).toBeOnTheScreen();
    expect(screen.queryByText('Description')).toBeNull();
  });

  test('the draft is never pushed', async () => {
    const app = await openStoredItem();
    await enterText('Name', 'Demi-sou');

    await demoteToReader(app);
    await screen.findByText(/your changes weren't saved/);
    await act(() => app.runtime.syncLoop.refresh());

    expect(app.listPushedEdits()).toEqual([]);
  });

  test('a new photo can still be shared', async () => {
    const app = await openNewItem();
    await takePhoto(app);

    await demoteToReader(app);
    await pressControl('View');
    await pressControl('Share');

    await waitFor(() =>
      expect(app.services.sharing.sharedFiles).toHaveLength(1),
    );
  });

  test('an unchanged editor adds nothing to "Not saved"', async () => {
    const app = await openStoredItem();

    await demoteToReader(app);

    expect(await screen.findByText("You can't change this")).toBeOnTheScreen();
    expect(app.runtime.store.getState().editQueue.chunks).toEqual([]);
  });

  test("a lost collection's draft keeps its field labels across a restart", async () => {
    const { runtime, services } = await openNewItem();
    await enterText('Value', '12.5');
    stubLostCollection(services.transport, COINS.collection.id);
    await act(() => runtime.syncLoop.refresh());
    await screen.findByText('No collections yet');
    await screen.unmountAsync();

    await renderApp({ services });
    await pressControl('Review');

    expect(await screen.findByText('Value')).toBeOnTheScreen();
    expect(screen.getByText('12.5')).toBeOnTheScreen();
  });
});

describe('"Save and add another"', () => {
  /** `act` holds back the next form's render, so the saved item's form gets a keystroke and runs its timers first. */
  async function saveWithLateKeystroke(): Promise<TestApp> {
    const clock = createManualClock();
    const app = await openNewItem(createScreenServices({ clock }));
    await enterText('Name', 'Écu');
    const savePromise = new Promise(resolve =>
      jest
        .spyOn(app.services.haptics, 'playEffect')
        .mockImplementation(resolve),
    );
    await act(async () => {
      fireEvent.press(
        screen.getByRole('button', { name: 'Save and add another' }),
      );
      await savePromise;
      fireEvent.changeText(screen.getByLabelText('Name'), 'Écus');
      clock.advanceTime(1000);
    });
    await screen.findByText('Saved “Écu”.');
    return app;
  }

  test('keeps a late keystroke out of the next form', async () => {
    await saveWithLateKeystroke();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('leaves no draft of the saved item to restore', async () => {
    const app = await saveWithLateKeystroke();

    await killInBackground(app);
    await relaunchApp(app);

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });
});
