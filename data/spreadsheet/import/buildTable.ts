import { getCellText, normalizeCellText, unescapeFormula } from '../cells';
import { forEachInChunks, scaleCheckpoint, skipCheckpoint } from '../chunks';
import { MAX_ROW_COUNT, SpreadsheetFileError } from '../files/limits';
import { EXPORT_HEADERS } from '../headers';
import type { Cell, Checkpoint, Sheet, SheetRow } from '../types';
import { isUnitText } from '../values/numbers';
import { describeColumns, findNumberNotationId } from './columns';
import { convertInventoryExport, isInventoryExport } from './inventoryExport';
import type { RowIssue, Table, TableRow } from './types';

const TOTAL_LABEL = /^(?:(?:grand )?totals?|sum|summe|gesamt):?$/i;

function normalizeCell(cell: Cell, hasEscapedFormulas: boolean): Cell {
  if (typeof cell !== 'string' || cell === '') {
    return cell;
  }
  const text = normalizeCellText(cell);
  const unescaped = hasEscapedFormulas ? unescapeFormula(text) : text;
  return getCellText(unescaped) === '' ? '' : unescaped;
}

function hasCellsBeyond(row: TableRow, width: number): boolean {
  return row.cells.some((cell, index) => index >= width && cell !== '');
}

/** Whether `row` is a label such as "Total" with nothing but figures beside it. */
function isTotalsRow(row: TableRow): boolean {
  const [label = '', ...figures] = row.cells.map(getCellText).filter(Boolean);
  return (
    TOTAL_LABEL.test(label) &&
    figures.length > 0 &&
    figures.every(text => /\d/.test(text))
  );
}

function isUnitsRow(row: TableRow): boolean {
  const texts = row.cells
    .map(getCellText)
    .filter(text => text !== '' && text !== '-');
  return row.cells[0] === '' && texts.length > 0 && texts.every(isUnitText);
}

/** Returns a function that gives the reason why a row's cells cannot be trusted. */
function createRowChecker(
  rows: readonly SheetRow[],
  headerWidth: number | null,
  isAppExport: boolean,
): (row: SheetRow) => string | null {
  const overlongRows = new Set(
    rows.filter(row => hasCellsBeyond(row, headerWidth ?? Infinity)),
  );
  // When most rows are longer than the header, their last columns are just unnamed.
  const areOverlongRowsRare = overlongRows.size * 2 <= rows.length;
  return row => {
    if (row.fault === 'malformedQuotes') {
      return 'A quotation mark isn’t closed, so the columns can’t be told apart.';
    }
    if (areOverlongRowsRare && overlongRows.has(row)) {
      return 'It has more cells than there are headings. Text with a comma or semicolon needs quotation marks around it.';
    }
    if (row === rows[0] && isUnitsRow(row)) {
      return 'It looks like a row of units, not an item.';
    }
    return !isAppExport && row === rows[rows.length - 1] && isTotalsRow(row)
      ? 'It looks like a row of totals, not an item.'
      : null;
  };
}

function createRowIssue({ rowNumber }: SheetRow, reason: string): RowIssue {
  return { rowNumber, columnLabel: null, reason };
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

  const headerWidth = isXlsx || headerIndex === -1 ? null : headers.length;
  const findRowError = createRowChecker(bodyRows, headerWidth, isAppExport);
  const errors: RowIssue[] = [];
  const validRows: SheetRow[] = [];
  bodyRows.forEach(row => {
    const reason = findRowError(row);
    if (reason === null) {
      validRows.push(row);
    } else {
      errors.push(createRowIssue(row, reason));
    }
  });

  const titleWarnings = sheet.rows
    .slice(0, Math.max(headerIndex, 0))
    .map(row =>
      createRowIssue(row, 'It is above the headings, so it is left out.'),
    );
  const truncationWarnings = validRows
    .filter(row => row.fault === 'truncated')
    .map(row =>
      createRowIssue(row, 'The file ends in the middle of this row.'),
    );

  const data = isInventoryExport(headers)
    ? convertInventoryExport(headers, validRows)
    : { headers, rows: validRows };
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
    warnings: titleWarnings.concat(truncationWarnings),
  };
}
