import Big from 'big.js';

import { LIMITS } from '@data/limits';
import { convertDigitsToAscii, isStorableNumber } from '@data/numbers';

export type DecimalMark = '.' | ',';

export interface ParsedNumber {
  value: number;
  prefix: string;
  suffix: string;
  decimalCount: number;
  isGrouped: boolean;
  /** Written as codes are: `007`, `+49`, `1E5`, `(12)`, or ten digits in a row. */
  resemblesCode: boolean;
}

const CURRENCY =
  '[A-Z]{0,3}[$€£¥₹₽₩₺₪₴฿¢]|USD|EUR|GBP|CHF|CAD|AUD|NZD|JPY|CNY|INR|SEK|NOK|DKK|PLN|CZK|BRL|kr\\.?|zł|Kč';
const UNIT = '%|[mk]?g|lbs?|oz|[mck]?m|in|ft|[mcd]?l|L|mL|min|pcs';
const SIGN = '[-+−]?';
const NUMBER_TEXT = new RegExp(
  `^(${SIGN})((?:${CURRENCY})\\s?)?(${SIGN})([.,]?\\d(?:[\\d.,'’\\s]*\\d)?)([eE][-+]?\\d{1,3})?(\\s?(?:${CURRENCY}|${UNIT}))?$`,
);
const ACCOUNTING_NEGATIVE = /^\((.+)\)$/;
const UNIT_TEXT = new RegExp(`^[([]?(?:${CURRENCY}|${UNIT})[)\\]]?$`);
const CURRENCY_AFFIX = new RegExp(`^\\s?(?:${CURRENCY})\\s?$`);

/** The integer part, plain or in groups (Indian grouping included), then the fraction. */
const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};
const LEADING_ZERO = /^0\d/;
const UNSIGNED_EXPONENT = /^e\d/i;
const LONG_DIGIT_RUN = /^\d{10,}$/;
/** A double holds this many significant digits exactly. */
const EXACT_DIGIT_COUNT = 15;

/** Converts other scripts' digits, and the full-width separators that go with them. */
function normalizeDigits(text: string): string {
  return /[\u0660-\uffff]/.test(text)
    ? convertDigitsToAscii(text).replace(/．/g, '.').replace(/，/g, ',')
    : text;
}

function normalizeAffix(affix: string): string {
  return affix.replace(/\s/, ' ');
}

/** Whether `text` is only a unit or a currency, such as "kg" or "(€)". */
export function isUnitText(text: string): boolean {
  return UNIT_TEXT.test(text);
}

export function isCurrencyAffix(affix: string): boolean {
  return CURRENCY_AFFIX.test(affix);
}

/** Returns `null` unless `text` is a number that can be stored without rounding. */
export function parseNumberText(
  text: string,
  decimalMark: DecimalMark,
): ParsedNumber | null {
  const enclosedText = ACCOUNTING_NEGATIVE.exec(text)?.[1];
  const match = NUMBER_TEXT.exec(normalizeDigits(enclosedText ?? text));
  if (!match) {
    return null;
  }
  const [
    ,
    outerSign,
    prefix = '',
    innerSign,
    digits = '',
    exponent = '',
    suffix = '',
  ] = match;
  const [, groups, fraction = ''] = DIGITS[decimalMark].exec(digits) ?? [];
  const sign = `${enclosedText ? '-' : ''}${outerSign}${innerSign}`;
  if (groups === undefined || sign.length > 1) {
    return null;
  }

  const integer = groups.replace(/\D/g, '');
  const decimalText = `${integer || 0}.${fraction || 0}${exponent}`;
  const magnitude = Number(decimalText);
  const isShort =
    integer.length + fraction.length <= EXACT_DIGIT_COUNT && exponent === '';
  if (
    !isStorableNumber(magnitude) ||
    !(isShort || new Big(decimalText).eq(magnitude))
  ) {
    return null;
  }

  const isBareInteger = prefix + suffix + fraction === '';
  return {
    value: sign === '' || sign === '+' ? magnitude : -magnitude || 0,
    prefix: normalizeAffix(prefix),
    suffix: normalizeAffix(suffix),
    decimalCount: Math.min(
      Math.max(fraction.length - Number(exponent.slice(1)), 0),
      LIMITS.decimals,
    ),
    isGrouped: integer !== groups,
    resemblesCode:
      LEADING_ZERO.test(groups) ||
      (isBareInteger &&
        (LONG_DIGIT_RUN.test(groups) ||
          sign === '+' ||
          UNSIGNED_EXPONENT.test(exponent) ||
          enclosedText !== undefined)),
  };
}
