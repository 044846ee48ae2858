import { applyEdits } from '@data/edits/apply';
import { draftItemsMove, draftTagRename } from '@data/edits/bulkDrafts';
import {
  draftContainerCreate,
  draftContainerDelete,
  draftCountStep,
  draftFieldCreate,
  draftItemCreate,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import { createUndoDrafts } from '@data/edits/inverse';
import { getItem, listItems } from '@data/shards';
import { runAtOnce } from '@data/tasks';
import {
  buildContainerChain,
  buildContent,
  buildItem,
} from '@dev/testing/rows';

const content = buildContent({
  containers: buildContainerChain(3),
  items: [
    buildItem('coin', {
      containerId: 'level-2',
      values: { count: 0.5 },
      tags: ['rare', 'scarce'],
    }),
    buildItem('medal', { containerId: 'level-3', tags: ['rare'] }),
  ],
});

function applyAndUndo(drafts, laterDrafts = []) {
  const changedContent = applyEdits(content, [...drafts, ...laterDrafts]);
  return applyEdits(
    changedContent,
    runAtOnce(
      createUndoDrafts(changedContent, { contentBefore: content, drafts }),
    ),
  );
}

it.each([
  ['a deleted item', draftItemDelete('coin')],
  ['a bulk move', draftItemsMove(listItems(content), null)],
  ['a tag merge', draftTagRename(listItems(content), 'rare', 'scarce')],
  ['a step that stopped at 0', draftCountStep('coin', 'count', -1)],
  ['a recursive delete', draftContainerDelete('level-1', 'recursive')],
  [
    'a delete that moved the contents',
    draftContainerDelete('level-2', 'move_contents'),
  ],
  [
    'two updates of one key',
    [
      ...draftUpdate('item', 'coin', { name: 'A' }),
      ...draftUpdate('item', 'coin', { name: 'B' }),
    ],
  ],
  [
    'an import',
    [
      ...draftFieldCreate('year', { label: 'Year', type: 'number' }),
      ...draftContainerCreate('box', { name: 'Box' }),
      ...draftItemCreate('new', {
        name: 'New',
        containerId: 'box',
        values: { year: 1992 },
      }),
    ],
  ],
])('undoes %s', (_, drafts) => {
  expect(applyAndUndo(drafts)).toEqual(content);
});

it('keeps a value that changed after the action', () => {
  const result = applyAndUndo(
    draftUpdate('item', 'coin', { name: 'Mine', description: 'Mine' }),
    draftUpdate('item', 'coin', { name: 'Theirs' }),
  );
  expect(getItem(result, 'coin')).toMatchObject({
    name: 'Theirs',
    description: '',
  });
});

it('keeps an item that was put into an undone container', () => {
  const result = applyAndUndo(
    draftContainerCreate('box', { name: 'Box' }),
    draftUpdate('item', 'coin', { containerId: 'box' }),
  );
  expect(getItem(result, 'coin').containerId).toBeNull();
});

it('restores a container before its contents', () => {
  const drafts = draftContainerDelete('level-3', 'recursive');
  const undoDrafts = runAtOnce(
    createUndoDrafts(applyEdits(content, drafts), {
      contentBefore: content,
      drafts,
    }),
  );
  expect(undoDrafts.map(draft => draft.entityId)).toEqual(['level-3', 'medal']);
});
