import { suggestTags, suggestValues } from '@data/suggestions';
import { buildContent, buildItem } from '@dev/testing/rows';

const content = buildContent({
  items: [
    buildItem('a', {
      tags: ['beef', 'strawberries'],
      values: { grade: 'Fine' },
    }),
    buildItem('b', {
      tags: ['berries', 'strawberries'],
      values: { grade: 'Very fine' },
    }),
    buildItem('c', { tags: ['berries'], values: { grade: 'Very fine' } }),
  ],
});

it('suggests tags that start with the text before those that contain it', () => {
  expect(suggestTags(content, 'Be', [])).toEqual([
    'berries',
    'beef',
    'strawberries',
  ]);
});

it('does not suggest a chosen tag', () => {
  expect(suggestTags(content, 'bee', ['beef'])).toEqual([]);
});

it("suggests a field's most used value first", () => {
  expect(suggestValues(content, 'grade', '')).toEqual(['Very fine', 'Fine']);
});
