import { draftTagAddition, draftTagRename } from '@data/edits/bulkDrafts';
import { draftFieldUpdate, draftItemUpdate } from '@data/edits/drafts';
import { buildField, buildItem } from '@dev/testing/rows';

const coin = buildItem('coin', {
  values: { year: 1992, grade: 'Fine' },
  tags: ['rare'],
});

it('sends only what the editor changed', () => {
  const [draft] = draftItemUpdate(coin, {
    name: 'coin',
    description: 'Worn',
    values: { year: 1992 },
    tags: ['gold'],
  });
  expect(draft.changes).toEqual({
    description: 'Worn',
    'values.grade': null,
    'tags.rare': null,
    'tags.gold': true,
  });
});

it('creates no edit for an equal format', () => {
  const field = buildField('grade');
  expect(draftFieldUpdate(field, { format: { ...field.format } })).toEqual([]);
});

it('does not tag an item that has no room', () => {
  const fullItem = buildItem('full', {
    tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`),
  });
  expect(
    draftTagAddition([fullItem, coin], 'gold').map(draft => draft.entityId),
  ).toEqual(['coin']);
});

it('renames a tag only on the items that have it', () => {
  expect(draftTagRename([coin, buildItem('medal')], 'rare', 'scarce')).toEqual([
    {
      entityType: 'item',
      entityId: 'coin',
      operation: 'update',
      changes: { 'tags.rare': null, 'tags.scarce': true },
    },
  ]);
});
