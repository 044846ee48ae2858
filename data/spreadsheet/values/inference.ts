import {
  type Checkpoint,
  everyInChunks,
  forEachInChunks,
} from '@data/checkpoint';
import { DEFAULT_FORMAT } from '@data/defaults';
import type { FieldFormat, FieldType } from '@data/model';

import { isLiteralText } from '../cells';
import { isDateHeader, isIdentifierHeader, isYearHeader } from '../headers';
import type { Cell } from '../types';
import type { ParsedDate } from './dates';
import {
  DATE_NOTATIONS,
  DAY_NUMBER_NOTATION,
  type Notation,
  NUMBER_NOTATIONS,
} from './notations';
import { isCurrencyAffix, type ParsedNumber } from './numbers';

const FIRST_LIKELY_YEAR = 1000;
const LAST_LIKELY_YEAR = 2200;

/** Equal for "€5" and "5 €", and empty for a bare number. */
export function getUnit({
  prefix,
  suffix,
}: {
  prefix: string;
  suffix: string;
}): string {
  return (prefix + suffix).trim();
}

/** Returns one column's non-empty cells without repeats, and their count with repeats. */
export async function collectCells<Row>(
  rows: readonly Row[],
  getCell: (row: Row) => Cell,
  checkpoint: Checkpoint,
): Promise<{ distinctCells: Cell[]; filledCount: number }> {
  const seenCells = new Set<Cell>();
  const distinctCells: Cell[] = [];
  let filledCount = 0;
  await forEachInChunks(rows, checkpoint, row => {
    const cell = getCell(row);
    if (cell === '') {
      return;
    }
    filledCount += 1;
    if (!seenCells.has(cell)) {
      seenCells.add(cell);
      distinctCells.push(cell);
    }
  });
  return { distinctCells, filledCount };
}

async function readsAllAsNumbers(
  cells: readonly Cell[],
  notation: Notation<ParsedNumber>,
  checkpoint: Checkpoint,
): Promise<boolean> {
  const units = new Set<string>();
  const areAllNumbers = await everyInChunks(cells, checkpoint, cell => {
    const parsed = notation.parseCell(cell);
    units.add(parsed ? getUnit(parsed) : '');
    return parsed !== null && !parsed.resemblesCode;
  });
  // People often omit the currency, as in "€5" above "0". A missing "kg" is less certain.
  const isOneCurrency =
    units.size === 2 &&
    units.has('') &&
    Array.from(units).some(isCurrencyAffix);
  return areAllNumbers && (units.size === 1 || isOneCurrency);
}

/** Returns a type other than text only if every one of the non-empty `cells` converts without loss. */
export async function inferFieldType(
  header: string,
  cells: readonly Cell[],
  checkpoint: Checkpoint,
): Promise<FieldType> {
  if (
    cells.length === 0 ||
    isIdentifierHeader(header) ||
    cells.some(isLiteralText)
  ) {
    return 'string';
  }
  const readsAllAsDates = (notation: Notation<ParsedDate>): Promise<boolean> =>
    everyInChunks(
      cells,
      checkpoint,
      cell => notation.parseCell(cell)?.hasTime === false,
    );
  if (isDateHeader(header) && (await readsAllAsDates(DAY_NUMBER_NOTATION))) {
    return 'date';
  }
  for (const notation of NUMBER_NOTATIONS) {
    if (await readsAllAsNumbers(cells, notation, checkpoint)) {
      return 'number';
    }
  }
  for (const notation of DATE_NOTATIONS) {
    if (await readsAllAsDates(notation)) {
      return 'date';
    }
  }
  return 'string';
}

/** Returns the ID of the one notation that the unambiguous `cells` use, or `null`. */
export function inferNumberNotationId(cells: readonly Cell[]): string | null {
  const notationIds = new Set<string>();
  cells.forEach(cell => {
    const [notation, otherNotation] = NUMBER_NOTATIONS.filter(candidate =>
      candidate.parseCell(cell),
    );
    if (notation && !otherNotation) {
      notationIds.add(notation.id);
    }
  });
  return notationIds.size === 1 ? (Array.from(notationIds)[0] ?? null) : null;
}

/** Returns the format that shows `numbers` as the file wrote them. */
export function inferNumberFormat(
  header: string,
  numbers: readonly ParsedNumber[],
): FieldFormat {
  const { prefix, suffix } =
    numbers.find(number => getUnit(number) !== '') ?? DEFAULT_FORMAT;
  const decimals = numbers.reduce(
    (count, number) => Math.max(count, number.decimalCount),
    0,
  );
  const yearCount = numbers.filter(
    ({ value }) => value >= FIRST_LIKELY_YEAR && value <= LAST_LIKELY_YEAR,
  ).length;
  const containsYears =
    decimals === 0 &&
    prefix + suffix === '' &&
    !numbers.some(number => number.isGrouped) &&
    (isYearHeader(header) || yearCount * 2 >= numbers.length);
  return {
    ...DEFAULT_FORMAT,
    prefix,
    suffix,
    decimals,
    thousandsSep: !containsYears,
  };
}
