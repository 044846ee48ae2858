import { searchContainers, searchItems } from '@data/search';
import {
  buildContainer,
  buildContent,
  buildField,
  buildItem,
  indexById,
} from '@dev/testing/rows';

function searchNames(content, query, tags) {
  return searchItems(content, query, tags)
    .map(item => item.name)
    .sort();
}

const namedItems = buildContent({
  items: [
    'Копейка',
    'Écu',
    '5 Øre',
    '開元通宝',
    'Learning C++',
    'Ducat (gold)',
    '100% wool',
    'ΟΒΟΛΟΣ',
  ].map(name => buildItem(name)),
});

it.each([
  ['копейка', 'Копейка'],
  ['ecu', 'Écu'],
  ['øre', '5 Øre'],
  ['οβολος', 'ΟΒΟΛΟΣ'],
  ['宝', '開元通宝'],
  ['c++', 'Learning C++'],
  ['(', 'Ducat (gold)'],
  ['100%', '100% wool'],
])('finds the query %s in %s only', (query, expected) => {
  expect(searchNames(namedItems, query)).toEqual([expected]);
});

describe('with fields and tags', () => {
  const content = buildContent({
    fields: [
      buildField('obverse'),
      buildField('dealer', { searchable: false }),
      buildField('value', { type: 'number' }, { prefix: '€' }),
    ],
    items: [
      buildItem('Coq', {
        description: 'Gold',
        values: { obverse: 'Marianne', value: 1234.5 },
        tags: ['france', 'rare'],
      }),
      buildItem('Morlon', {
        values: { obverse: 'Marianne', dealer: 'Gold & Co' },
        tags: ['france'],
      }),
    ],
  });

  it('requires every term, across description and fields', () => {
    expect(searchNames(content, 'marianne gold')).toEqual(['Coq']);
  });

  it('skips a field that is not searchable', () => {
    expect(searchNames(content, '&')).toEqual([]);
  });

  it('matches the raw value of a number', () => {
    expect(searchNames(content, '1234.5')).toEqual(['Coq']);
  });

  it('requires every selected tag', () => {
    expect(searchNames(content, '', ['france', 'rare'])).toEqual(['Coq']);
  });

  it('covers a field once it becomes searchable', () => {
    searchNames(content, '&');
    const changedContent = {
      ...content,
      fields: { ...content.fields, dealer: buildField('dealer') },
    };

    expect(searchNames(changedContent, '&')).toEqual(['Morlon']);
  });
});

it('finds containers by name', () => {
  const containers = indexById([
    buildContainer('Box 17'),
    buildContainer('Box 7'),
  ]);
  expect(
    searchContainers(containers, 'Box 17').map(container => container.name),
  ).toEqual(['Box 17']);
});

it('does not combine the terms of two items in one shard', () => {
  const items = [
    'gold ducat',
    'silver ducat',
    'gold florin',
    'silver florin',
  ].map((name, index) => buildItem(`${index}000000`, { name }));

  expect(searchNames(buildContent({ items }), 'florin gold')).toEqual([
    'gold florin',
  ]);
});
