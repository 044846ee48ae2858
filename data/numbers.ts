import Big from 'big.js';

import { LIMITS } from '@data/limits';
import { memoizeByValue } from '@data/memoize';

/** The code of the digit zero in each script that a phone's keypad can produce. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];
const PLAIN_NUMBER = /^-?(\d+\.?\d*|\.\d+)$/;

/** Keyed by locale, decimals and grouping: constructing a formatter is slow on Hermes. */
const getFormatter = memoizeByValue((key: string): Intl.NumberFormat => {
  const [locale, decimals, grouping] = key.split('|');
  return new Intl.NumberFormat(locale, {
    minimumFractionDigits: Number(decimals),
    maximumFractionDigits: Number(decimals),
    useGrouping: grouping === 'true',
  });
});

/** Rounds half away from zero on the decimal value, so 1.005 gives "1.01". */
export function formatNumber(
  value: number,
  decimals: number,
  isGrouped: boolean,
  locale: string,
): string {
  const rounded = new Big(value).round(decimals, Big.roundHalfUp).toNumber();
  // `|| 0` turns negative zero into zero.
  return getFormatter(`${locale}|${decimals}|${isGrouped}`).format(
    rounded || 0,
  );
}

export function formatCount(count: number, locale: string): string {
  return getFormatter(`${locale}|0|true`).format(count);
}

/** Returns "1 item" or "5,214 items". */
export function formatQuantity(
  count: number,
  singular: string,
  locale: string,
  plural: string = `${singular}s`,
): string {
  return `${formatCount(count, locale)} ${count === 1 ? singular : plural}`;
}

const getDecimalSeparator = memoizeByValue((locale: string): '.' | ',' =>
  formatNumber(1.5, 1, false, locale).includes(',') ? ',' : '.',
);

/** Returns `value` in full, as the initial text of an input that `parseNumber` reads. */
export function formatNumberInput(value: number, locale: string): string {
  return new Big(value).toFixed().replace('.', getDecimalSeparator(locale));
}

export function isStorableNumber(value: number): boolean {
  return Math.abs(value) <= LIMITS.numberMagnitude;
}

/** Replaces other scripts' digits and signs with ASCII ones. */
export function convertDigitsToAscii(text: string): string {
  return text
    .replace(/\u066b/g, '.')
    .replace(/\u2212/g, '-')
    .replace(/[\u0660-\uffff]/g, character => {
      const code = character.charCodeAt(0);
      const zeroCode = ZERO_CODES.find(
        zero => code >= zero && code <= zero + 9,
      );
      return zeroCode === undefined ? character : String(code - zeroCode);
    });
}

/**
 * Reads a typed number, or returns `null`. The locale's grouping separator
 * groups only where whole groups follow it; elsewhere it is a decimal mark,
 * because some keypads offer only one of the two.
 */
export function parseNumber(text: string, locale: string): number | null {
  const typed = convertDigitsToAscii(text).trim().replace(/^\+/, '');
  const groupedNumber =
    getDecimalSeparator(locale) === ','
      ? /^(-?[1-9]\d{0,2}(?:[.\s]\d{3})+)(,\d*)?$/
      : /^(-?[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(\.\d*)?$/;
  const [, groups, fraction = ''] = groupedNumber.exec(typed) ?? [];
  const ungrouped = groups ? groups.replace(/[^-\d]/g, '') + fraction : typed;
  const plain = ungrouped.replace(',', '.');
  if (!PLAIN_NUMBER.test(plain)) {
    return null;
  }
  const value = Number(plain);
  const isExact = isStorableNumber(value) && new Big(plain).eq(value);
  return isExact ? value || 0 : null;
}

/** Adds in decimal, so 1.1 − 1 is 0.1. */
export function addExactly(left: number, right: number): number {
  return new Big(left).plus(right).toNumber();
}

/** Returns a count after a step. An empty count is 0, and a count stops at 0. */
export function stepCount(count: number | undefined, delta: number): number {
  return Math.max(0, addExactly(count ?? 0, delta));
}
