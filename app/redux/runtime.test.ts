import { saveEdits } from '@app/features/sync/editCommands';
import { selectCollections } from '@app/features/sync/selectors';
import { draftCollectionCreate } from '@data/edits/drafts';
import { createFakeServices, createManualClock } from '@dev/fakes';
import { startSignedInRuntime } from '@dev/testing/runtime';

import { createAppRuntime } from './runtime';

test('shows a collection that was created offline after a restart', async () => {
  const services = createFakeServices({ clock: createManualClock() });
  const runtime = await startSignedInRuntime(services);
  await saveEdits(
    runtime,
    'c1',
    draftCollectionCreate('c1', { name: 'Coins' }),
  );
  await runtime.stop();

  const restarted = createAppRuntime(services);
  await restarted.start();

  expect(selectCollections(restarted.store.getState())).toMatchObject([
    { name: 'Coins', role: 'OWNER', itemCount: 0 },
  ]);
  await restarted.stop();
});
