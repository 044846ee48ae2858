import fc from 'fast-check';

import { applyEdits } from '@data/edits/apply';
import {
  draftItemCreate,
  draftItemDelete,
  draftUpdate,
} from '@data/edits/drafts';
import { groupItems } from '@data/itemGroups';
import { listItems } from '@data/shards';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';

/** The last digits decide the shard, so the first two share one. */
const ITEM_IDS = ['coin-000001', 'medal-000001', 'stamp-000002'];

function buildBoxes() {
  return buildContent({
    containers: [buildContainer('box'), buildContainer('drawer')],
    items: [
      buildItem(ITEM_IDS[0], { containerId: 'box' }),
      buildItem(ITEM_IDS[1], { containerId: 'box' }),
      buildItem(ITEM_IDS[2], { containerId: 'drawer' }),
    ],
  });
}

function listIds(items) {
  return items.map(item => item.id);
}

it('keeps the identity of a group that an edit does not change', () => {
  const content = buildBoxes();
  const drawerItems = groupItems(content).get('drawer');

  const edited = applyEdits(content, draftItemDelete(ITEM_IDS[0]));

  expect(groupItems(edited).get('drawer')).toBe(drawerItems);
});

it('keeps the index of an edited item', () => {
  const content = buildBoxes();
  const boxIds = listIds(groupItems(content).get('box'));

  const edited = applyEdits(
    content,
    draftUpdate('item', boxIds[0], { name: 'Renamed' }),
  );

  expect(listIds(groupItems(edited).get('box'))).toEqual(boxIds);
});

it('holds each item in its container after any edits', () => {
  const drafts = fc
    .tuple(
      fc.constantFrom(...ITEM_IDS),
      fc.constantFrom('box', 'drawer', 'deleted', null),
    )
    .chain(([id, containerId]) =>
      fc.constantFrom(
        draftItemCreate(id, { name: 'New', containerId }),
        draftUpdate('item', id, { containerId }),
        draftItemDelete(id),
      ),
    );

  fc.assert(
    fc.property(fc.array(fc.array(drafts)), batches => {
      let content = buildBoxes();
      for (const batch of batches) {
        content = applyEdits(content, batch.flat());
        for (const [id, items] of groupItems(content)) {
          const expectedItems = listItems(content).filter(
            ({ containerId }) =>
              (containerId === 'deleted' ? null : containerId) === id,
          );
          expect([items.length, new Set(items)]).toEqual([
            expectedItems.length,
            new Set(expectedItems),
          ]);
        }
      }
    }),
    { seed: 1 },
  );
});
