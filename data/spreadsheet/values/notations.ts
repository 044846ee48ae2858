/** A notation is one way to read a column of numbers or dates, such as "day first". */
import { addDays, formatDate } from '@data/dates';
import type { FieldValue } from '@data/model';

import { EXCEL_EPOCH, formatPlainNumber, getCellText } from '../cells';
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

function createNumberNotation(
  id: string,
  decimalMark: DecimalMark,
): Notation<ParsedNumber> {
  return {
    id,
    parseCell: cell =>
      parseNumberText(
        getCellText(cell),
        typeof cell === 'number' ? '.' : decimalMark,
      ),
  };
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

export interface NotationQuestion {
  /** A cell that the options read differently. */
  example: string;
  options: { notationId: string; label: string }[];
}

export interface Reading<Parsed extends ParsedValue = ParsedValue> {
  notation: Notation<Parsed>;
  /** The result for each cell, in order. */
  results: (Parsed | null)[];
}

function countParsed({ results }: Reading): number {
  return results.filter(result => result !== null).length;
}

function hasSameValues(left: Reading, right: Reading): boolean {
  return left.results.every(
    (result, index) => result?.value === right.results[index]?.value,
  );
}

/** Returns the readings that parse the most `cells`. More than one means that the column is ambiguous. */
export function findBestReadings<Parsed extends ParsedValue>(
  cells: readonly Cell[],
  notations: readonly Notation<Parsed>[],
): Reading<Parsed>[] {
  const readings = notations.map(notation => ({
    notation,
    results: cells.map(cell => notation.parseCell(cell)),
  }));
  const parsedCounts = readings.map(countParsed);
  const bestCount = Math.max(...parsedCounts);
  return readings
    .filter((_, index) => parsedCounts[index] === bestCount)
    .filter(
      (reading, index, best) =>
        !best.slice(0, index).some(other => hasSameValues(reading, other)),
    );
}

function describeValue(value: FieldValue | undefined): string {
  if (typeof value === 'number') {
    return Number.isInteger(value)
      ? `${value}, a whole number`
      : `${formatPlainNumber(value)}, a decimal`;
  }
  return value === undefined ? 'Not valid' : formatDate(value, 'd MMMM yyyy');
}

/** Asks which of `readings` is right, using the cell that best tells them apart. */
export function createNotationQuestion(
  cells: readonly Cell[],
  readings: readonly Reading[],
): NotationQuestion {
  const scores = cells.map((_, index) => {
    const values = readings.map(({ results }) => results[index]?.value);
    return new Set(values).size;
  });
  const exampleIndex = scores.indexOf(
    scores.reduce((best, score) => Math.max(best, score), 0),
  );
  return {
    example: getCellText(cells[exampleIndex] ?? ''),
    options: readings.map(({ notation, results }) => ({
      notationId: notation.id,
      label: describeValue(results[exampleIndex]?.value),
    })),
  };
}
