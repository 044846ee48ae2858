import { DEFAULT_FORMAT } from '@data/defaults';
import type { FieldFormat, FieldType } from '@data/model';

import { isDateHeader, isIdentifierHeader, isYearHeader } from '../headers';
import type { Cell } from '../types';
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

function readsAllAsNumbers(
  cells: readonly Cell[],
  notation: Notation<ParsedNumber>,
): boolean {
  const units = new Set<string>();
  const areAllNumbers = cells.every(cell => {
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
export function inferFieldType(
  header: string,
  cells: readonly Cell[],
): FieldType {
  const hasLiteralText = cells.some(cell => typeof cell === 'object');
  if (cells.length === 0 || hasLiteralText || isIdentifierHeader(header)) {
    return 'string';
  }
  if (
    isDateHeader(header) &&
    cells.every(cell => DAY_NUMBER_NOTATION.parseCell(cell))
  ) {
    return 'date';
  }
  if (NUMBER_NOTATIONS.some(notation => readsAllAsNumbers(cells, notation))) {
    return 'number';
  }
  const areAllDates = DATE_NOTATIONS.some(notation =>
    cells.every(cell => notation.parseCell(cell)?.hasTime === false),
  );
  return areAllDates ? 'date' : 'string';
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
  const holdsYears =
    decimals === 0 &&
    prefix + suffix === '' &&
    !numbers.some(number => number.isGrouped) &&
    (isYearHeader(header) || yearCount * 2 >= numbers.length);
  return {
    ...DEFAULT_FORMAT,
    prefix,
    suffix,
    decimals,
    thousandsSep: !holdsYears,
  };
}
