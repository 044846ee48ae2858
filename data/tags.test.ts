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

it('puts tags of equal use in natural order', () => {
  const tags = ['series 10', 'fig', 'series 2', 'éclair'];
  const content = buildContent({ items: [buildItem('coin', { tags })] });

  expect(listTags(content).map(({ tag }) => tag)).toEqual([
    'éclair',
    'fig',
    'series 2',
    'series 10',
  ]);
});
