import {
  countItemsWithin,
  listContainerItems,
  listCoverPhotos,
  listItemsWithin,
} from '@data/itemIndex';
import {
  buildContainerChain,
  buildContent,
  buildItem,
} from '@dev/testing/rows';

const photo = { publicId: 'photo', width: 4, height: 3, order: 0 };
const content = buildContent({
  containers: buildContainerChain(500),
  items: [
    buildItem('top', { containerId: 'level-1' }),
    buildItem('deep', { containerId: 'level-500', photos: [photo] }),
    buildItem('orphan', { containerId: 'deleted' }),
  ],
});

it('counts the items of descendants', () => {
  expect(countItemsWithin(content, 'level-1')).toBe(2);
});

it('lists the items of descendants', () => {
  expect(listItemsWithin(content, 'level-2').map(item => item.id)).toEqual([
    'deep',
  ]);
});

it('lists an item whose container is missing at the root', () => {
  expect(listContainerItems(content, null).map(item => item.id)).toEqual([
    'orphan',
  ]);
});

it('takes cover photos from descendants', () => {
  expect(listCoverPhotos(content, 'level-1', 4)).toEqual([photo]);
});

it('takes no more cover photos than the limit', () => {
  const items = ['a', 'b', 'c'].map(id => buildItem(id, { photos: [photo] }));
  expect(listCoverPhotos(buildContent({ items }), null, 2)).toHaveLength(2);
});
