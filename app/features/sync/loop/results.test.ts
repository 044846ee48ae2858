import {
  selectRejectedEdits,
  selectSyncStatus,
} from '@app/features/sync/selectors';
import { draftUpdate } from '@data/edits/drafts';
import {
  draftRename,
  PEAS_ID,
  SOUP_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

import { rejectedEditsDismissed } from '../state/editQueue';

async function saveRejectedRename(): Promise<TestDevice> {
  const device = await TestDevice.start();
  device.server.overrideResult = edit =>
    edit.entityId === PEAS_ID
      ? { status: 'rejected', code: 'forbidden' }
      : undefined;
  await device.save([
    ...draftRename(PEAS_ID, 'Green peas'),
    ...draftRename(SOUP_ID, 'Broth'),
  ]);
  return device;
}

describe('a rejected edit', () => {
  test('no longer shows, and blocks no other edit', async () => {
    const device = await saveRejectedRename();

    expect(device.getItem(PEAS_ID)?.name).toBe('Peas');
    expect(device.getItem(SOUP_ID)?.name).toBe('Broth');
  });

  test('keeps its reason and what was typed across a restart', async () => {
    const device = await saveRejectedRename();

    await device.restart();

    expect(selectRejectedEdits(device.state)).toMatchObject([
      {
        rejection: { code: 'forbidden' },
        draft: { changes: { name: 'Green peas' } },
      },
    ]);
  });

  test('is not sent again', async () => {
    const device = await saveRejectedRename();

    await device.restart();

    expect(device.listPushes()).toHaveLength(1);
  });

  test('is announced and counted', async () => {
    const device = await saveRejectedRename();

    expect(device.state.notices).toMatchObject([{ action: 'showNotSaved' }]);
    expect(selectSyncStatus(device.state)).toEqual({
      state: 'notSaved',
      pendingCount: 0,
      notSavedCount: 1,
    });
  });

  test('stays dismissed after a restart', async () => {
    const device = await saveRejectedRename();
    const ids = new Set(device.listQueuedEdits().map(edit => edit.id));

    await device.runtime.queueWriter.commit(rejectedEditsDismissed(ids));
    await device.restart();

    expect(device.listQueuedEdits()).toEqual([]);
  });
});

test('lists only the dropped value of an applied edit as not saved', async () => {
  const device = await TestDevice.start();
  device.server.overrideResult = () => ({
    status: 'applied',
    version: 1,
    droppedKeys: ['values.count'],
  });

  await device.save(
    draftUpdate('item', PEAS_ID, { name: 'Green peas', 'values.count': 9 }),
  );

  const [edit] = selectRejectedEdits(device.state);
  expect(edit?.draft.changes).toEqual({ 'values.count': 9 });
  expect(edit?.labels?.namesById).toEqual({ count: 'Portions' });
});

test('tells the author of an edit that merged into a deleted item', async () => {
  const device = await TestDevice.start();
  device.server.overrideResult = () => ({
    status: 'applied',
    version: 1,
    targetDeleted: true,
  });

  await device.save(TAKE_PORTION);

  expect(device.state.notices).toMatchObject([
    { text: '“Peas” has been deleted. Your change is with it in the Trash.' },
  ]);
});
