import { createCalendarDate, parseMonthName } from '@data/dates';

/** How to read a date whose text does not settle it. */
export interface DateNotation {
  isMonthFirst: boolean;
  /** A two-digit year is in the 100 years from this one. */
  firstYear: number;
}

export interface ParsedDate {
  value: string;
  /** The text has a time of day other than midnight, which `value` lacks. */
  hasTime: boolean;
}

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME =
  /(?:T|,?\s+)(\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)?(?:\s?[ap]m)?)\s?(?:Z|UTC|[+-]\d\d:?\d\d)?$/i;
const MIDNIGHT = /^(?:0?0|12(?=.*am$))[:.0]*(?:\s?am)?$/i;
const YEAR_FIRST = /^(\d{4})([-/.])(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])\s?(\d\d?)\2\s?(\d{4}|\d\d)$/;
const DAY_AND_MONTH_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[-/\s]?([a-z]{3,9})\.?,?[-/\s]?(\d{4}|\d\d)$/i;
const MONTH_NAME_AND_DAY =
  /^([a-z]{3,9})\.?[-/\s](\d\d?)(?:st|nd|rd|th)?,?[-/\s](\d{4}|\d\d)$/i;
const MAX_DATE_LENGTH = 50;

function expandYear(digits: string, firstYear: number): number {
  const year = Number(digits);
  return digits.length > 2
    ? year
    : firstYear + ((year - (firstYear % 100) + 100) % 100);
}

/** Returns the year, month and day as written. */
function splitDate(
  text: string,
  isMonthFirst: boolean,
): (string | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    return [yearFirst[1], yearFirst[3], yearFirst[4]];
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [, first, separator, second, year] = yearLast;
    if (separator === '.') {
      // A dotted date starts with the day. `1.2.10` is a version or a catalogue number.
      return text.length >= 'dd.MM.yy'.length ? [year, second, first] : [];
    }
    return isMonthFirst ? [year, first, second] : [year, second, first];
  }
  const dayFirst = DAY_AND_MONTH_NAME.exec(text);
  if (dayFirst) {
    return [dayFirst[3], dayFirst[2], dayFirst[1]];
  }
  const [, month, day, year] = MONTH_NAME_AND_DAY.exec(text) ?? [];
  return [year, month, day];
}

/** Returns `null` unless `text` is a real date with a day, a month and a year. */
export function parseDateText(
  text: string,
  { isMonthFirst, firstYear }: DateNotation,
): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) {
    return null;
  }
  const time = TIME.exec(text);
  const dateText = text.slice(0, time?.index).replace(WEEKDAY, '');
  const [year, month, day] = splitDate(dateText, isMonthFirst);
  if (!year || !month || !day) {
    return null;
  }
  const value = createCalendarDate(
    expandYear(year, firstYear),
    Number(month) || (parseMonthName(month) ?? 0),
    Number(day),
  );
  return value === null
    ? null
    : { value, hasTime: !MIDNIGHT.test(time?.[1] ?? '0:00') };
}
