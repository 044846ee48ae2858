import * as apply from '@data/edits/apply';
import { draftUpdate } from '@data/edits/drafts';
import { buildContainer, buildContent } from '@dev/testing/rows';
import {
  COLLECTION_ID,
  draftNewItems,
  draftRename,
  FREEZER,
  PEAS_ID,
  SOUP_ID,
  TAKE_PORTION,
  TestDevice,
} from '@dev/testing/sync';

import { replicaPulled } from '../state/replicas';
import type { Replica } from '../types';

async function startOffline(content = FREEZER): Promise<TestDevice> {
  const device = await TestDevice.start(content);
  await device.setOnline(false);
  return device;
}

/** Changes the replica under the pending edits. */
function pullDrafts(device: TestDevice, drafts: typeof TAKE_PORTION): void {
  const replica = device.state.replicas[COLLECTION_ID] as Replica;
  const content = apply.applyEdits(replica.content, drafts);
  device.runtime.store.dispatch(
    replicaPulled({ ...replica, content, cursor: 2 }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('shows a queued edit and leaves the replica unchanged', async () => {
  const device = await startOffline();
  const replica = device.state.replicas[COLLECTION_ID];

  await device.save(TAKE_PORTION);

  expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  expect(device.state.replicas[COLLECTION_ID]).toBe(replica);
});

test('applies only the new edit when 10,000 are waiting', async () => {
  const device = await startOffline();
  await device.save(draftNewItems(10_000));
  const applyEdits = jest.spyOn(apply, 'applyEditsInSteps');

  await device.save(TAKE_PORTION);

  expect(device.getItem(PEAS_ID)?.values).toEqual({ count: 4 });
  expect(applyEdits.mock.calls.flatMap(([, drafts]) => drafts)).toEqual(
    TAKE_PORTION,
  );
});

test('keeps the identity of an edited row when another row is edited', async () => {
  const device = await startOffline();
  await device.save(draftRename(SOUP_ID, 'Broth'));
  const soup = device.getItem(SOUP_ID);

  await device.save(TAKE_PORTION);

  expect(device.getItem(SOUP_ID)).toBe(soup);
});

test('keeps the identity of an edited row when a pull changes another row', async () => {
  const device = await startOffline();
  await device.save(draftRename(SOUP_ID, 'Broth'));
  const soup = device.getItem(SOUP_ID);

  pullDrafts(device, TAKE_PORTION);

  expect(device.getItem(SOUP_ID)).toBe(soup);
});

test("shows a queued edit together with another user's change to the same item", async () => {
  const device = await startOffline();
  await device.save(draftUpdate('item', PEAS_ID, { description: 'Shelled' }));

  pullDrafts(device, draftRename(PEAS_ID, 'Green peas'));

  expect(device.getItem(PEAS_ID)).toMatchObject({
    name: 'Green peas',
    description: 'Shelled',
  });
});

test('skips a queued move that forms a cycle with a pulled one', async () => {
  const device = await startOffline(
    buildContent({ containers: [buildContainer('a'), buildContainer('b')] }),
  );
  await device.save(draftUpdate('container', 'a', { parentId: 'b' }));

  pullDrafts(device, draftUpdate('container', 'b', { parentId: 'a' }));

  expect(device.content?.containers.a?.parentId).toBeNull();
});
