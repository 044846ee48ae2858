/** A notation is one way to read a column of numbers or dates, such as "day first". */
import { addDays } from '@data/dates';

import { EXCEL_EPOCH, getCellText, isLiteralText } from '../cells';
import type { Cell } from '../types';
import { parseDateText, type ParsedDate } from './dates';
import {
  type DecimalMark,
  type ParsedNumber,
  parseNumberText,
} from './numbers';

export type ParsedValue = ParsedNumber | ParsedDate;

export interface Notation<Parsed extends ParsedValue = ParsedValue> {
  id: string;
  parseCell(cell: Cell): Parsed | null;
}

/** The first years of the two ranges that a two-digit year can be in. */
const RECENT_FIRST_YEAR = 1950;
const EARLY_FIRST_YEAR = 1900;

/** From 1954 to 2064. */
const DAY_NUMBER = /^[2-5]\d{4}$/;

/** `decimalMark` applies to text. An XLSX number has a decimal point. */
function parseNumberCell(
  cell: Cell,
  decimalMark: DecimalMark,
): ParsedNumber | null {
  if (typeof cell === 'string' || isLiteralText(cell)) {
    return parseNumberText(getCellText(cell), decimalMark);
  }
  const parsed = parseNumberText(getCellText(cell), '.');
  return parsed && typeof cell === 'object'
    ? { ...parsed, decimalCount: cell.decimalCount }
    : parsed;
}

function createNumberNotation(
  id: string,
  decimalMark: DecimalMark,
): Notation<ParsedNumber> {
  return { id, parseCell: cell => parseNumberCell(cell, decimalMark) };
}

function createDateNotation(
  id: string,
  isMonthFirst: boolean,
  firstYear: number,
): Notation<ParsedDate> {
  const notation = { isMonthFirst, firstYear };
  return { id, parseCell: cell => parseDateText(getCellText(cell), notation) };
}

export const NUMBER_NOTATIONS = [
  createNumberNotation('decimalPoint', '.'),
  createNumberNotation('decimalComma', ','),
];

export const DATE_NOTATIONS = [
  createDateNotation('dayFirst', false, RECENT_FIRST_YEAR),
  createDateNotation('monthFirst', true, RECENT_FIRST_YEAR),
  createDateNotation('dayFirst1900s', false, EARLY_FIRST_YEAR),
  createDateNotation('monthFirst1900s', true, EARLY_FIRST_YEAR),
];

/** Excel's count of days, which a file holds when a date column has lost its format. */
export const DAY_NUMBER_NOTATION: Notation<ParsedDate> = {
  id: 'dayNumber',
  parseCell: cell => {
    const text = getCellText(cell);
    return DAY_NUMBER.test(text)
      ? { value: addDays(EXCEL_EPOCH, Number(text)), hasTime: false }
      : null;
  },
};
