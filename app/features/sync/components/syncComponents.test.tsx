import { act, screen, userEvent } from '@testing-library/react-native';

import { draftItemDelete } from '@data/edits/drafts';
import { getItem } from '@data/shards';
import type { TestApp } from '@dev/testing/render';
import { renderComponent } from '@dev/testing/render';
import {
  COLLECTION_ID,
  FREEZER,
  PEAS_ID,
  TAKE_PORTION,
} from '@dev/testing/sync';
import { rejectPushes, saveInApp } from '@dev/testing/sync/screens';

import { OfflineBanner, PullProgress, SyncBadge, SyncSnackbar } from '.';

const options = { collections: [FREEZER] };

function goOffline({ services }: TestApp): void {
  act(() => services.network.setOnline(false));
}

describe('SyncBadge', () => {
  test('shows the number of pending edits', async () => {
    const app = await renderComponent(
      <SyncBadge collectionId={COLLECTION_ID} />,
      options,
    );
    goOffline(app);

    await saveInApp(app, TAKE_PORTION);

    expect(
      screen.getByRole('button', { name: 'Sync status: 1 pending' }),
    ).toHaveTextContent(/1 pending/);
  });

  test('opens "Not saved" after a rejection', async () => {
    const app = await renderComponent(
      <SyncBadge collectionId={COLLECTION_ID} />,
      options,
    );
    rejectPushes(app, 'forbidden');
    await saveInApp(app, TAKE_PORTION);

    await userEvent.press(
      screen.getByRole('button', { name: 'Sync status: 1 not saved' }),
    );

    expect(app.getCurrentRoute()?.name).toBe('NotSaved');
  });
});

describe('OfflineBanner', () => {
  test('is absent while online', async () => {
    await renderComponent(<OfflineBanner />, options);

    expect(screen.queryByText(/will sync later/)).toBeNull();
  });

  test('says that the device is offline', async () => {
    const app = await renderComponent(<OfflineBanner />, options);

    goOffline(app);

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  test('offers Retry when the server does not answer', async () => {
    const app = await renderComponent(<OfflineBanner />, options);
    app.services.transport.stubRoute('POST /sync', { status: 502 });

    await saveInApp(app, TAKE_PORTION);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('PullProgress shows how many items have arrived', async () => {
  await renderComponent(
    <PullProgress progress={{ loadedCount: 2000, totalCount: 7057 }} />,
  );

  expect(
    screen.getByText('Downloading 2,000 of 7,057 items'),
  ).toBeOnTheScreen();
});

test('SyncSnackbar undoes the latest action', async () => {
  const app = await renderComponent(<SyncSnackbar />, options);
  await saveInApp(app, draftItemDelete(PEAS_ID), {
    undoMessage: 'Deleted Peas',
  });

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));

  const content = app.getContent();
  expect(content && getItem(content, PEAS_ID)?.name).toBe('Peas');
});
