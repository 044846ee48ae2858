import { listItems } from '@data/shards';
import { summarizeByContainer, summarizeByTag } from '@data/summary';
import { buildContainer, buildContent, buildItem } from '@dev/testing/rows';

const content = buildContent({
  containers: [
    buildContainer('Europe'),
    buildContainer('France', 'Europe'),
    buildContainer('Empty'),
  ],
  items: [
    buildItem('a', {
      containerId: 'Europe',
      values: { value: 1 },
      tags: ['silver'],
    }),
    buildItem('b', {
      containerId: 'France',
      values: { value: 2 },
      tags: ['rare', 'silver'],
    }),
    buildItem('c', { values: { value: 10 }, tags: ['rare'] }),
  ],
});

it('counts each child with its descendants, and the loose items', () => {
  expect(summarizeByContainer(content, null, null)).toEqual([
    { key: content.containers.Europe, amount: 2 },
    { key: null, amount: 1 },
  ]);
});

it('sums a field by tag, largest first', () => {
  expect(summarizeByTag(listItems(content), 'value')).toEqual([
    { key: 'rare', amount: 12 },
    { key: 'silver', amount: 3 },
  ]);
});
