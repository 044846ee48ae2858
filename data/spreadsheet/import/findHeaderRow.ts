import { getCellText, isBlankCell } from '../cells';
import { MAX_LEADING_ROW_COUNT } from '../files/limits';
import { isKnownHeader } from '../headers';
import type { Cell, Sheet, SheetRow } from '../types';
import { DATE_NOTATIONS, NUMBER_NOTATIONS } from '../values/notations';

const SAMPLE_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 60;
const NOTATIONS = [...NUMBER_NOTATIONS, ...DATE_NOTATIONS];

function getText(cell: Cell | undefined): string {
  return getCellText(cell ?? '').trim();
}

function countFilledCells(row: SheetRow): number {
  return row.cells.filter(cell => !isBlankCell(cell)).length;
}

function isNumberOrDate(text: string): boolean {
  return NOTATIONS.some(notation => notation.parseCell(text) !== null);
}

/** Counts the known headers in `row`. A word that recurs below it, as "Coin" would, is data. */
function countKnownHeaders(row: SheetRow, rowsBelow: SheetRow[]): number {
  const dataRows = rowsBelow.filter(
    other => other.cells.join() !== row.cells.join(),
  );
  return row.cells.filter((cell, index) => {
    const text = getText(cell);
    return (
      isKnownHeader(text) &&
      !text.endsWith(':') &&
      !dataRows.some(({ cells }) => getText(cells[index]) === text)
    );
  }).length;
}

/** Judges a row by its shape, for headers in a language or field that `headers.ts` lacks. */
function resemblesHeader(row: SheetRow, rowsBelow: SheetRow[]): boolean {
  let labelledValueColumnCount = 0;
  let dataCellCount = 0;
  row.cells.forEach((cell, index) => {
    const text = getText(cell);
    const textsBelow = rowsBelow
      .map(({ cells }) => getText(cells[index]))
      .filter(Boolean);
    if (text === '') {
      return;
    }
    if (
      isNumberOrDate(text) ||
      text.length > MAX_HEADER_LENGTH ||
      text.includes('://') ||
      textsBelow.includes(text)
    ) {
      dataCellCount += 1;
    } else if (textsBelow.length > 0 && textsBelow.every(isNumberOrDate)) {
      labelledValueColumnCount += 1;
    }
  });
  if (dataCellCount > 0) {
    return (
      labelledValueColumnCount + countKnownHeaders(row, rowsBelow) >
      dataCellCount
    );
  }
  return countFilledCells(row) > 1 && rowsBelow.length > 0;
}

/** Returns the row number of the header, below any title lines, or `null` if the sheet has none. */
export function findHeaderRowNumber(sheet: Sheet): number | null {
  const sample = sheet.rows.slice(0, SAMPLE_ROW_COUNT);
  const candidates = sample
    .slice(0, MAX_LEADING_ROW_COUNT)
    .map((row, index) => {
      const rowsBelow = sample.slice(index + 1);
      return { row, rowsBelow, knownCount: countKnownHeaders(row, rowsBelow) };
    });
  const width = Math.max(...sample.map(countFilledCells));
  const firstFullIndex = candidates.findIndex(
    ({ row }) =>
      countFilledCells(row) * 2 > width && !getText(row.cells[0]).endsWith(':'),
  );
  const firstFull = candidates[firstFullIndex];

  const header =
    candidates.find(
      ({ row, knownCount }) =>
        knownCount >= 2 && knownCount * 4 >= countFilledCells(row),
    ) ??
    (firstFull && resemblesHeader(firstFull.row, firstFull.rowsBelow)
      ? firstFull
      : undefined) ??
    candidates.find(
      ({ row, knownCount }, index) =>
        knownCount > 0 &&
        (index <= firstFullIndex || width === 1) &&
        !row.cells.some(cell => isNumberOrDate(getText(cell))),
    );
  return header?.row.rowNumber ?? null;
}
