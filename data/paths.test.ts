import { formatPath } from '@data/paths';
import { buildContainerChain, buildContent } from '@dev/testing/rows';

const content = buildContent({ containers: buildContainerChain(500) });

test("the root's path is the collection's name", () => {
  expect(formatPath(content, null)).toBe('Coins');
});

test('a short path names every container', () => {
  expect(formatPath(content, 'level-3')).toBe('level-1 › level-2 › level-3');
});

test('a path of 500 levels keeps its first and last two containers', () => {
  expect(formatPath(content, 'level-500')).toBe(
    'level-1 › … › level-499 › level-500',
  );
});
