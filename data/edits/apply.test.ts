import { applyEdits } from '@data/edits/apply';
import {
  draftContainerCreate,
  draftContainerDelete,
  draftCountStep,
  draftFieldCreate,
  draftItemCreate,
  draftItemDelete,
  draftPhotoMove,
  draftUpdate,
} from '@data/edits/drafts';
import { getItem, listItems } from '@data/shards';
import {
  buildContainerChain,
  buildContent,
  buildItem,
} from '@dev/testing/rows';

const content = buildContent({
  containers: buildContainerChain(500),
  items: [
    buildItem('coin', {
      containerId: 'level-2',
      values: { count: 2, grade: 'Fine' },
      tags: ['rare'],
    }),
    buildItem('medal', { containerId: 'level-500' }),
  ],
});

it('changes only the keys that an update names', () => {
  const result = applyEdits(
    content,
    draftUpdate('item', 'coin', { 'values.grade': null, 'tags.v1.0': true }),
  );
  expect(getItem(result, 'coin')).toEqual({
    ...getItem(content, 'coin'),
    values: { count: 2 },
    tags: ['rare', 'v1.0'],
  });
});

it('keeps the identity of other items', () => {
  const result = applyEdits(content, draftItemDelete('coin'));
  expect(getItem(result, 'medal')).toBe(getItem(content, 'medal'));
});

it('counts a created item', () => {
  expect(
    applyEdits(content, draftItemCreate('new', { name: 'New' })).collection
      .itemCount,
  ).toBe(3);
});

it('applies each step to the result of the one before', () => {
  const step = draftCountStep('coin', 'count', -1);
  expect(
    getItem(applyEdits(content, [...step, ...step]), 'coin').values.count,
  ).toBe(0);
});

it('skips an update of a missing item', () => {
  expect(
    applyEdits(content, draftUpdate('item', 'missing', { name: 'New' })),
  ).toEqual(content);
});

it('skips a move that forms a cycle', () => {
  const result = applyEdits(
    content,
    draftUpdate('container', 'level-1', { parentId: 'level-500' }),
  );
  expect(result.containers['level-1'].parentId).toBeNull();
});

it('forms no cycle through a container that is created after its child', () => {
  const result = applyEdits(content, [
    ...draftContainerCreate('child', { name: 'Child', parentId: 'parent' }),
    ...draftContainerCreate('parent', { name: 'Parent', parentId: 'child' }),
  ]);
  expect(result.containers.child.parentId).toBeNull();
});

it('deletes 500 levels with their items', () => {
  const result = applyEdits(
    content,
    draftContainerDelete('level-1', 'recursive'),
  );
  expect([result.containers, listItems(result)]).toEqual([{}, []]);
});

it("moves a deleted container's contents to its parent", () => {
  const result = applyEdits(
    content,
    draftContainerDelete('level-2', 'move_contents'),
  );
  expect([
    getItem(result, 'coin').containerId,
    result.containers['level-3'].parentId,
  ]).toEqual(['level-1', 'level-1']);
});

it('keeps an item that left a container earlier in the same batch', () => {
  const result = applyEdits(content, [
    ...draftUpdate('item', 'coin', { containerId: null }),
    ...draftContainerDelete('level-1', 'recursive'),
  ]);
  expect(listItems(result).map(item => item.id)).toEqual(['coin']);
});

it('counts once an item that returned to a container before its deletion', () => {
  const result = applyEdits(content, [
    ...draftUpdate('item', 'coin', { containerId: null }),
    ...draftUpdate('item', 'coin', { containerId: 'level-2' }),
    ...draftContainerDelete('level-1', 'recursive'),
  ]);
  expect(result.collection.itemCount).toBe(0);
});

it('makes a new field searchable and grouped', () => {
  const result = applyEdits(
    content,
    draftFieldCreate('value', { label: 'Value', type: 'number' }),
  );
  expect(result.fields.value).toMatchObject({
    searchable: true,
    format: { thousandsSep: true },
  });
});

it('reorders photos', () => {
  const photos = ['a', 'b'].map((publicId, order) => ({
    publicId,
    order,
    width: 4,
    height: 3,
  }));
  const result = applyEdits(
    buildContent({ items: [buildItem('coin', { photos })] }),
    draftPhotoMove('coin', 'a', 2),
  );
  expect(getItem(result, 'coin').photos.map(photo => photo.publicId)).toEqual([
    'b',
    'a',
  ]);
});
