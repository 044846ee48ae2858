import { execFileSync } from 'node:child_process';

import {
  addDays,
  COMMON_DATE_PATTERNS,
  formatDate,
  isCalendarDate,
  normalizeDatePattern,
  parseDate,
} from '@data/dates';

describe('parseDate', () => {
  it.each([
    ['1794-10-15', 'en-US', '1794-10-15'],
    ['0044-03-15', 'en-US', '0044-03-15'],
    ['10 Jan 2027', 'en-US', '2027-01-10'],
    ['January 10, 2027', 'de-DE', '2027-01-10'],
    ['03/04/2021', 'en-US', '2021-03-04'],
    ['03.04.2021', 'de-DE', '2021-04-03'],
  ])('reads %s in %s as %s', (text, locale, expected) => {
    expect(parseDate(text, locale)).toBe(expected);
  });

  it.each([
    '2023-02-29',
    '1900-02-29',
    '2024-13-01',
    '0000-01-01',
    '1/2/24',
    '2024',
    'soon',
  ])('refuses %s', text => {
    expect(parseDate(text, 'en-US')).toBeNull();
  });
});

describe('isCalendarDate', () => {
  it('accepts a leap day', () => {
    expect(isCalendarDate('2000-02-29')).toBe(true);
  });

  it('refuses a date with a time', () => {
    expect(isCalendarDate('2024-03-01T00:00:00Z')).toBe(false);
  });
});

describe('normalizeDatePattern', () => {
  it.each([
    ['DD/MM/YYYY', 'dd/MM/yyyy'],
    ['dd.mm.yy', 'dd.MM.yy'],
    ['dddd, MMMM Do', 'EEEE, MMMM do'],
    ['yyyy年M月d日', 'yyyy年M月d日'],
  ])('reads %s as %s', (typedPattern, expected) => {
    expect(normalizeDatePattern(typedPattern)).toBe(expected);
  });

  it.each(['', '///', 'nonsense', "dd 'MM", 'yyyyy'])(
    'refuses "%s"',
    typedPattern => {
      expect(normalizeDatePattern(typedPattern)).toBeNull();
    },
  );

  it('leaves the offered patterns unchanged', () => {
    expect(COMMON_DATE_PATTERNS.map(normalizeDatePattern)).toEqual(
      COMMON_DATE_PATTERNS,
    );
  });
});

describe('formatDate', () => {
  it('shows an old date unchanged', () => {
    expect(formatDate('1794-10-15')).toBe('15 Oct 1794');
  });

  it('uses the default pattern in place of an invalid one', () => {
    expect(formatDate('2024-03-01', 'nonsense')).toBe('01 Mar 2024');
  });
});

describe('addDays', () => {
  it('crosses a leap day', () => {
    expect(addDays('2024-02-27', 7)).toBe('2024-03-05');
  });
});

// Jest cannot change the time zone of a running process.
describe.each(['Pacific/Kiritimati', 'Pacific/Honolulu'])('in %s', timeZone => {
  it('keeps a date through the picker and the display', () => {
    const script = `
      const { formatDate, toCalendarDate, toLocalDate } = require('./data/dates');
      process.stdout.write(formatDate(toCalendarDate(toLocalDate('2024-03-01'))));
    `;

    const output = execFileSync(
      process.execPath,
      ['--import', 'tsx', '--eval', script],
      {
        env: { ...process.env, TZ: timeZone },
        encoding: 'utf8',
      },
    );

    expect(output).toBe('01 Mar 2024');
  });
});
