import { findSnippet, highlightText } from '@data/highlights';
import { parseQuery } from '@data/search';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

function renderSegments(segments) {
  return segments
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

it.each([
  ['Копейка 1901', 'копейка', '[Копейка] 1901'],
  ['Demi-Écu', 'ecu', 'Demi-[Écu]'],
  ['Cafe\u0301 noir', 'café', '[Cafe\u0301] noir'],
  ['5 Øre', 'øre', '5 [Øre]'],
  ['Große Mark', 'mark', 'Große [Mark]'],
  ['🪙 gold 🪙 coin', 'coin gold', '🪙 [gold] 🪙 [coin]'],
])('highlights in %s the letters of %s', (text, query, expected) => {
  expect(renderSegments(highlightText(text, parseQuery(query)))).toBe(expected);
});

describe('findSnippet', () => {
  const fields = indexById([buildField('Obverse')]);

  it('returns none when the name holds every term', () => {
    expect(
      findSnippet(buildItem('Marianne', { description: 'Marianne' }), fields, [
        'marianne',
      ]),
    ).toBeUndefined();
  });

  it('names the field that matched', () => {
    const item = buildItem('Coq', {
      values: { Obverse: 'Marianne with oak wreath' },
    });
    expect(findSnippet(item, fields, ['marianne']).field.label).toBe('Obverse');
  });

  it('cuts a long text between whole code points', () => {
    const coins = '🪙'.repeat(200);
    const item = buildItem('Hoard', { description: `${coins} gold ${coins}` });
    expect(renderSegments(findSnippet(item, fields, ['gold']).segments)).toBe(
      `…[gold] ${'🪙'.repeat(115)}`,
    );
  });

  it('starts a long description at a word near the match', () => {
    const item = buildItem('Morlon', {
      description: 'Struck in aluminium bronze, with the bust of Marianne',
    });
    expect(
      renderSegments(findSnippet(item, fields, ['marianne']).segments),
    ).toBe('…with the bust of [Marianne]');
  });
});
