import {
  formatNumber,
  formatNumberInput,
  formatQuantity,
  parseNumber,
  stepCount,
} from '@data/numbers';

describe('parseNumber', () => {
  it.each([
    ['12,50', 'de-DE', 12.5],
    ['12,50', 'en-US', 12.5],
    ['12.5', 'de-DE', 12.5],
    ['0.125', 'de-DE', 0.125],
    ['1.234,5', 'de-DE', 1234.5],
    ['1,234.5', 'en-US', 1234.5],
    ['1 234,5', 'fr-FR', 1234.5],
    ['12,34,567', 'en-IN', 1234567],
    ['١٢٫٥', 'ar-EG', 12.5],
    ['-.5', 'en-US', -0.5],
    ['-0', 'en-US', 0],
  ])('reads %s in %s as %d', (text, locale, expected) => {
    expect(parseNumber(text, locale)).toBe(expected);
  });

  it.each([
    '1,2,3',
    '',
    '-',
    '.',
    '1e5',
    'Infinity',
    '12 kg',
    '1.2.3',
    '10000000000000000',
    '0.12345678901234567891',
  ])('refuses "%s"', text => {
    expect(parseNumber(text, 'en-US')).toBeNull();
  });

  it.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])(
    'reads back the initial input text in %s',
    locale => {
      const values = [1.234, 1234.5, 0.0000001, -7];
      expect(
        values.map(value =>
          parseNumber(formatNumberInput(value, locale), locale),
        ),
      ).toEqual(values);
    },
  );
});

describe('formatNumber', () => {
  it('rounds the decimal value, not its binary approximation', () => {
    expect(formatNumber(1.005, 2, true, 'en-US')).toBe('1.01');
  });

  it('omits the sign of a value that rounds to zero', () => {
    expect(formatNumber(-0.001, 2, true, 'en-US')).toBe('0.00');
  });

  it("uses the locale's separators", () => {
    expect(formatNumber(1234.5, 2, true, 'de-DE')).toBe('1.234,50');
  });

  it('omits grouping when it is off', () => {
    expect(formatNumber(1992, 0, false, 'en-US')).toBe('1992');
  });
});

describe('formatQuantity', () => {
  it.each([
    [1, '1 item'],
    [5214, '5,214 items'],
  ])('formats %d as "%s"', (count, expected) => {
    expect(formatQuantity(count, 'item', 'en-US')).toBe(expected);
  });
});

describe('stepCount', () => {
  it('subtracts in exact decimals', () => {
    expect(stepCount(1.1, -1)).toBe(0.1);
  });

  it('counts an empty value as 0', () => {
    expect(stepCount(undefined, 1)).toBe(1);
  });

  it('stops at 0', () => {
    expect(stepCount(0.5, -1)).toBe(0);
  });
});
