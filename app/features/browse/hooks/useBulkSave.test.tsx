import { act, screen } from '@testing-library/react-native';

import { Button } from '@app/components';
import { draftItemsDelete } from '@data/edits/bulkDrafts';
import { pressControl } from '@dev/testing/interactions';
import { renderComponent } from '@dev/testing/render';
import { buildContent, buildItem } from '@dev/testing/rows';

import { useBulkSave } from './useBulkSave';

const PROGRESS_NAME = 'Saving your changes';

/** Starts deleting `itemCount` items. The save waits until the returned function is called. */
async function startDeletion(itemCount: number): Promise<() => Promise<void>> {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildItem(`Coin ${index}`),
  );
  const content = buildContent({ items });
  let pendingSave: Promise<boolean>;

  function DeleteButton() {
    const [progressPanel, saveBulk] = useBulkSave(content.collection.id);
    return (
      <>
        <Button
          title="Delete"
          onPress={() => {
            pendingSave = saveBulk(draftItemsDelete(items), 'Deleted');
          }}
        />
        {progressPanel}
      </>
    );
  }

  const { runtime } = await renderComponent(<DeleteButton />, {
    collections: [content],
  });
  let releaseQueue: () => void;
  void runtime.queueWriter.runExclusive(
    () => new Promise<void>(resolve => (releaseQueue = resolve)),
  );
  await pressControl('Delete');
  return () =>
    act(async () => {
      releaseQueue();
      await pendingSave;
    });
}

function queryProgressBar() {
  return screen.queryByRole('progressbar', { name: PROGRESS_NAME });
}

test('a save of 500 edits shows its progress until it is stored', async () => {
  const finishSave = await startDeletion(500);
  expect(queryProgressBar()).toBeOnTheScreen();

  await finishSave();

  expect(queryProgressBar()).toBeNull();
});

test('a save of a few edits shows no progress', async () => {
  const finishSave = await startDeletion(3);

  expect(queryProgressBar()).toBeNull();
  await finishSave();
});
