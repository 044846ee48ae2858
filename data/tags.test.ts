import { listTags } from '@data/tags';
import { buildContent, buildItem } from '@dev/testing/rows';

it('counts tags across shards, most used first', () => {
  const content = buildContent({
    items: [
      buildItem('coin-000001', { tags: ['gold', 'rare'] }),
      buildItem('coin-000002', { tags: ['rare'] }),
    ],
  });

  expect(listTags(content)).toEqual([
    { tag: 'rare', itemCount: 2 },
    { tag: 'gold', itemCount: 1 },
  ]);
});
