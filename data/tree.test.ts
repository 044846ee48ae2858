import {
  flattenTree,
  getNextSortIndex,
  getPath,
  isWithin,
  listChildren,
} from '@data/tree';
import {
  buildContainer,
  buildContainerChain,
  indexById,
} from '@dev/testing/rows';

const listIds = rows => rows.map(row => row.id);
const europe = indexById([
  buildContainer('Europe'),
  buildContainer('France', 'Europe'),
  buildContainer('1990s', 'France'),
  buildContainer('Asia'),
]);

it('lists children in natural order', () => {
  const containers = indexById(
    ['Box 10', 'Fig', 'box 2', 'Éclair', 'Box 1'].map(name =>
      buildContainer(name),
    ),
  );
  expect(listIds(listChildren(containers, null))).toEqual([
    'Box 1',
    'box 2',
    'Box 10',
    'Éclair',
    'Fig',
  ]);
});

it('orders children by sortIndex before name', () => {
  const containers = indexById([
    buildContainer('a', null, { sortIndex: 2 }),
    buildContainer('b', null, { sortIndex: 1 }),
  ]);
  expect(listIds(listChildren(containers, null))).toEqual(['b', 'a']);
});

it('lists a container whose parent is missing at the root', () => {
  expect(
    listIds(
      listChildren(indexById([buildContainer('orphan', 'deleted')]), null),
    ),
  ).toEqual(['orphan']);
});

it('returns a path from the top level down', () => {
  expect(listIds(getPath(europe, '1990s'))).toEqual([
    'Europe',
    'France',
    '1990s',
  ]);
});

it.each([
  ['1990s', true],
  ['Europe', true],
  ['Asia', false],
  [null, false],
])('reports whether %s is within Europe', (containerId, expected) => {
  expect(isWithin(europe, containerId, 'Europe')).toBe(expected);
});

it('does not descend into a collapsed container', () => {
  const rows = flattenTree(
    europe,
    null,
    containerId => containerId === 'Europe',
  );
  expect(rows.map(row => [row.container.id, row.depth])).toEqual([
    ['Asia', 0],
    ['Europe', 0],
    ['France', 1],
  ]);
});

it('flattens 20,000 levels without a stack overflow', () => {
  expect(
    flattenTree(indexById(buildContainerChain(20_000)), null).at(-1).depth,
  ).toBe(19_999);
});

it('puts a new container after siblings that were reordered', () => {
  expect(
    getNextSortIndex(
      indexById([buildContainer('a', null, { sortIndex: 3 })]),
      null,
    ),
  ).toBe(4);
});
