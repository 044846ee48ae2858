/** Reads from an XLSX number format what it adds to a number's meaning: a unit, decimals or leading zeros. */
import Big from 'big.js';

import { LIMITS } from '@data/limits';
import { memoizeByValue } from '@data/memoize';

import { formatPlainNumber } from '../cells';
import type { Cell } from '../types';
import { parseNumberText } from '../values/numbers';

/** As read-excel-file reports it. A built-in format has no `template`. */
export interface NumberFormat {
  id: number;
  template?: string;
}

interface NumberPattern {
  prefix: string;
  suffix: string;
  minimumDigitCount: number;
  decimalCount: number;
  isPercentage: boolean;
}

/** The built-in formats with decimals or a unit that are the same in every locale. */
const BUILT_IN_TEMPLATES: Record<number, string> = {
  2: '0.00',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
};
/** `[$€-407]`, `\€` and `"kg"` show their text. `[Red]`, `_)` and `* ` show none. */
const LITERAL = /\[\$([^\]-]*)[^\]]*\]|\\(.)|"([^"]*)"|\[[^\]]*\]|[_*]./g;
const AFFIXED_DIGITS = /^([^#0]*)([#0,]*[#0])(?:\.(0*)#*)?([^#0,]*)$/;
/** Excel shows no more. Further digits of a formula's result are rounding errors. */
const SIGNIFICANT_DIGIT_COUNT = 15;

/** Returns `null` for a template that is not digits between two affixes, such as a fraction. */
const parseTemplate = memoizeByValue((template): NumberPattern | null => {
  const [positiveSection = ''] = template.split(';');
  const match = AFFIXED_DIGITS.exec(positiveSection.replace(LITERAL, '$1$2$3'));
  if (!match) {
    return null;
  }
  const [, prefix = '', integer = '', fraction = '', suffix = ''] = match;
  return {
    prefix: prefix.trimStart(),
    suffix: suffix.trimEnd(),
    minimumDigitCount: integer.replace(/[#,]/g, '').length,
    decimalCount: Math.min(fraction.length, LIMITS.decimals),
    isPercentage: positiveSection.replace(LITERAL, '').includes('%'),
  };
});

/** Returns the cell for `value` as `format` shows it, but not rounded to the format's decimals. */
export function applyNumberFormat(value: number, format?: NumberFormat): Cell {
  const template = format && (format.template ?? BUILT_IN_TEMPLATES[format.id]);
  const pattern = template && parseTemplate(template);
  if (!pattern || !Number.isFinite(value)) {
    return value;
  }
  const { prefix, suffix, minimumDigitCount, decimalCount } = pattern;
  if (prefix + suffix === '' && decimalCount === 0) {
    const isPadded = minimumDigitCount > 1 && /^\d+$/.test(String(value));
    return isPadded
      ? { literal: String(value).padStart(minimumDigitCount, '0') }
      : value;
  }
  const shownValue = new Big(value)
    .times(pattern.isPercentage ? 100 : 1)
    .prec(SIGNIFICANT_DIGIT_COUNT)
    .toNumber();
  const numberText = prefix + formatPlainNumber(shownValue) + suffix;
  // A unit that the importer does not know is dropped, so that the column stays a number.
  return parseNumberText(numberText, '.')
    ? { numberText, decimalCount }
    : shownValue;
}
