import { isBlankCell } from '../cells';
import type { SheetRow } from '../types';
import {
  MAX_COLUMN_COUNT,
  MAX_LEADING_ROW_COUNT,
  MAX_ROW_COUNT,
  SpreadsheetFileError,
} from './limits';

/** Appends `row` unless it is blank. Throws as soon as the sheet passes a limit. */
export function appendSheetRow(rows: SheetRow[], row: SheetRow): void {
  if (row.cells.every(isBlankCell)) {
    return;
  }
  if (!row.cells.slice(MAX_COLUMN_COUNT).every(isBlankCell)) {
    throw new SpreadsheetFileError('tooManyColumns');
  }
  if (rows.length >= MAX_ROW_COUNT + MAX_LEADING_ROW_COUNT) {
    throw new SpreadsheetFileError('tooManyRows');
  }
  rows.push({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT) });
}
