import { formatRowValues, formatValue } from '@data/formatting';
import { buildField, buildItem, indexById } from '@dev/testing/rows';

const price = buildField(
  'Value',
  { type: 'number', showInList: true, order: 1 },
  { prefix: '€', decimals: 2 },
);

describe('formatValue', () => {
  it('shows a number with its prefix, grouping and decimals', () => {
    expect(formatValue(price, 1234.5, 'en-US')).toBe('€1,234.50');
  });

  it('shows zero', () => {
    expect(formatValue(price, 0, 'en-US')).toBe('€0.00');
  });

  it('shows no prefix for an empty value', () => {
    expect(formatValue(price, undefined, 'en-US')).toBe('');
  });

  it('shows a date in its pattern', () => {
    const field = buildField(
      'Minted',
      { type: 'date' },
      { datePattern: 'yyyy', prefix: 'c. ' },
    );
    expect(formatValue(field, '2001-05-02', 'en-US')).toBe('c. 2001');
  });

  it.each([
    ['upper', "ÉCU D'OR"],
    ['lower', "écu d'or"],
    ['title', "Écu D'or"],
    ['none', "écu d'OR"],
  ])('applies the text case %s', (textCase, expected) => {
    expect(
      formatValue(buildField('Type', {}, { textCase }), "écu d'OR", 'en-US'),
    ).toBe(expected);
  });
});

describe('formatRowValues', () => {
  const fields = indexById([
    buildField('Copies', { type: 'number', showInList: true, order: 2 }),
    buildField('Grade', { showInList: true, order: 0 }),
    buildField('Dealer'),
    price,
  ]);
  const item = buildItem('coin', {
    values: { Value: 86, Copies: 2, Grade: 'Fine', Dealer: 'Cgb' },
  });

  it('puts the first number field on the right', () => {
    expect(formatRowValues(item, fields, 'en-US').trailingText).toBe('€86.00');
  });

  it('puts the other list-visible fields in the subtitle, a bare number with its label', () => {
    expect(formatRowValues(item, fields, 'en-US').subtitleTexts).toEqual([
      'Fine',
      'Copies 2',
    ]);
  });
});
