/** Calendar dates are `yyyy-MM-dd` strings. They have no time zone, so all arithmetic is in UTC. */
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DEFAULT_FORMAT } from '@data/defaults';
import { LIMITS } from '@data/limits';
import { memoizeByValue } from '@data/memoize';
import { convertDigitsToAscii } from '@data/numbers';

const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const MILLISECONDS_PER_DAY = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

/** The patterns that the Field Editor offers as choices. */
export const COMMON_DATE_PATTERNS = [
  'dd MMM yyyy',
  'MMM d, yyyy',
  'dd/MM/yyyy',
  'MM/dd/yyyy',
  'dd.MM.yyyy',
  'yyyy-MM-dd',
  'MMM yyyy',
  'yyyy',
] as const;

/** The date-fns token for each token that people type, in lower case. */
const PATTERN_TOKENS = new Map(
  Object.entries({
    d: 'd',
    dd: 'dd',
    do: 'do',
    ddd: 'EEE',
    dddd: 'EEEE',
    e: 'EEE',
    eee: 'EEE',
    eeee: 'EEEE',
    m: 'M',
    mm: 'MM',
    mmm: 'MMM',
    mmmm: 'MMMM',
    y: 'y',
    yy: 'yy',
    yyyy: 'yyyy',
  }),
);
const LETTER_RUN = /do|([a-z])\1*/gi;

function joinDate(year: number, month: number, day: number): string {
  const pad = (value: number, length: number): string =>
    String(value).padStart(length, '0');
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
}

/** Returns the calendar date, or `null` when it does not exist. `month` starts at 1. */
export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): string | null {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthLength =
    month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
  const exists = year >= 1 && year <= 9999 && day >= 1 && day <= monthLength;
  return exists ? joinDate(year, month, day) : null;
}

export function isCalendarDate(text: string): boolean {
  const [, year, month, day] = ISO_DATE.exec(text) ?? [];
  return createCalendarDate(Number(year), Number(month), Number(day)) !== null;
}

/** Returns the calendar date that the device's time zone shows at `time`. */
export function toCalendarDate(time: Date | number): string {
  const date = new Date(time);
  return joinDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns noon of `date` in the device's time zone, for a date picker. */
export function toLocalDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function toUtcTime(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(toUtcTime(date) + dayCount * MILLISECONDS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (toUtcTime(endDate) - toUtcTime(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the date-fns pattern that the user meant (`DD/MM/YYYY` is `dd/MM/yyyy`), or `null`. */
export function normalizeDatePattern(typedPattern: string): string | null {
  const pattern = typedPattern.trim();
  const tokens = pattern.match(LETTER_RUN) ?? [];
  // date-fns reads an apostrophe as the start of a literal.
  const isValid =
    tokens.length > 0 &&
    tokens.every(token => PATTERN_TOKENS.has(token.toLowerCase())) &&
    !pattern.includes("'");
  const normalized = pattern.replace(
    LETTER_RUN,
    token => PATTERN_TOKENS.get(token.toLowerCase()) ?? token,
  );
  return isValid && normalized.length <= LIMITS.datePatternLength
    ? normalized
    : null;
}

/** Uses the default pattern in place of an invalid `pattern`. */
export function formatDate(
  date: string,
  pattern: string = DEFAULT_FORMAT.datePattern,
): string {
  return format(
    new UTCDateMini(toUtcTime(date)),
    normalizeDatePattern(pattern) ?? DEFAULT_FORMAT.datePattern,
  );
}

/** Returns the number (1 to 12) of an English month name or its abbreviation, or `null`. */
export function parseMonthName(name: string): number | null {
  const prefix = name.toLowerCase();
  const index = MONTH_NAMES.findIndex(month => month.startsWith(prefix));
  return prefix.length >= 3 && index >= 0 ? index + 1 : null;
}

const isMonthFirst = memoizeByValue((locale: string): boolean => {
  const sample = convertDigitsToAscii(
    new Intl.DateTimeFormat(locale).format(new Date(2000, 10, 22)),
  );
  return sample.indexOf('11') < sample.indexOf('22');
});

/** Reads "1794-10-15", "15 Oct 1794", "Oct 15, 1794", or "15/10/1794" in the order of `locale`. */
export function parseDate(text: string, locale: string): string | null {
  const parts = convertDigitsToAscii(text)
    .split(/[\s,./-]+/)
    .filter(Boolean);
  const [first = '', second = '', third = ''] = parts;
  const toNumber = (part: string): number =>
    /^\d+$/.test(part) ? Number(part) : NaN;
  const toMonth = (part: string): number =>
    parseMonthName(part) ?? toNumber(part);
  if (parts.length !== 3) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return createCalendarDate(Number(first), toMonth(second), toNumber(third));
  }
  if (!/^\d{4}$/.test(third)) {
    return null;
  }
  const startsWithMonth =
    parseMonthName(first) !== null ||
    (parseMonthName(second) === null && isMonthFirst(locale));
  return startsWithMonth
    ? createCalendarDate(Number(third), toMonth(first), toNumber(second))
    : createCalendarDate(Number(third), toMonth(second), toNumber(first));
}
