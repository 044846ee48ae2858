import {
  type Checkpoint,
  forEachInChunks,
  holdProgress,
  scaleCheckpoint,
  skipCheckpoint,
} from '@data/checkpoint';

import { getCellText, normalizeCellText, unescapeFormula } from '../cells';
import { MAX_ROW_COUNT, SpreadsheetFileError } from '../files/limits';
import { EXPORT_HEADERS } from '../headers';
import type { Cell, Sheet, SheetRow } from '../types';
import { classifyRows, createRowIssue } from './classifyRows';
import { describeColumns, findNumberNotationId } from './columns';
import { convertInventoryExport, isInventoryExport } from './inventoryExport';
import type { Table } from './types';

function normalizeCell(cell: Cell, hasEscapedFormulas: boolean): Cell {
  if (typeof cell !== 'string' || cell === '') {
    return cell;
  }
  const text = normalizeCellText(cell);
  const unescaped = hasEscapedFormulas ? unescapeFormula(text) : text;
  return getCellText(unescaped) === '' ? '' : unescaped;
}

/** Divides `sheet` at the row `headerRowNumber`, and infers the type of each column. */
export async function buildTable(
  sheet: Sheet,
  headerRowNumber: number | null,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<Table> {
  const headerIndex = sheet.rows.findIndex(
    row => row.rowNumber === headerRowNumber,
  );
  const headerCells = sheet.rows[headerIndex]?.cells ?? [];
  const isXlsx = sheet.delimiter === null;
  const isAppExport = headerCells.includes(EXPORT_HEADERS.id);
  // An XLSX cell has a type, so the export writes text there without escapes.
  const hasEscapedFormulas = !(isAppExport && isXlsx);
  const normalizeCells = (cells: Cell[]): Cell[] =>
    cells.map(cell => normalizeCell(cell, hasEscapedFormulas));
  const headers = normalizeCells(headerCells).map(getCellText);
  const isRepeatedHeader = (cells: Cell[]): boolean =>
    headers.length > 1 &&
    headers.every((header, index) => header === (cells[index] ?? ''));

  const bodyRows: SheetRow[] = [];
  await forEachInChunks(
    sheet.rows.slice(headerIndex + 1),
    scaleCheckpoint(checkpoint, 0, 0.4),
    row => {
      const cells = normalizeCells(row.cells);
      if (!isRepeatedHeader(cells)) {
        bodyRows.push({ ...row, cells });
      }
    },
  );
  if (bodyRows.length > MAX_ROW_COUNT) {
    throw new SpreadsheetFileError('tooManyRows');
  }

  const hasHeader = headerIndex !== -1;
  const headerWidth = hasHeader && !isXlsx ? headers.length : Infinity;
  const { rows, errors, warnings } = await classifyRows(
    bodyRows,
    { hasHeader, headerWidth, isAppExport },
    holdProgress(checkpoint, 0.4),
  );
  const titleWarnings = sheet.rows
    .slice(0, Math.max(headerIndex, 0))
    .map(row =>
      createRowIssue(row, 'It is above the headings, so it is left out.'),
    );

  const data = isInventoryExport(headers)
    ? convertInventoryExport(headers, rows)
    : { headers, rows };
  const columns = await describeColumns(
    data.headers,
    data.rows,
    isAppExport,
    scaleCheckpoint(checkpoint, 0.4, 1),
  );
  // A spreadsheet that saves decimal commas also changes the delimiter.
  const isUnchangedCsvExport = isAppExport && sheet.delimiter === ',';
  return {
    headerRowNumber,
    isAppExport,
    numberNotationId:
      findNumberNotationId(columns) ??
      (isUnchangedCsvExport ? 'decimalPoint' : null),
    columns,
    rows: data.rows,
    errors,
    warnings: titleWarnings.concat(warnings),
  };
}
