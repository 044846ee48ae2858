import { isBlankCell } from '../cells';
import type { SheetRow } from '../types';
import {
  MAX_COLUMN_COUNT,
  MAX_LEADING_ROW_COUNT,
  MAX_ROW_COUNT,
  SpreadsheetFileError,
} from './limits';

export function assertSheetSize(rowCount: number, columnCount: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new SpreadsheetFileError('tooManyColumns');
  }
  if (rowCount > MAX_ROW_COUNT + MAX_LEADING_ROW_COUNT) {
    throw new SpreadsheetFileError('tooManyRows');
  }
}

/** Appends `row` unless it is blank. Throws as soon as the sheet passes a limit. */
export function appendSheetRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.every(isBlankCell)) {
    return;
  }
  const cells = row.cells.slice(MAX_COLUMN_COUNT).every(isBlankCell)
    ? row.cells.slice(0, MAX_COLUMN_COUNT)
    : row.cells;
  assertSheetSize(rows.length + 1, cells.length);
  rows.push({ ...row, cells });
}
