import { type Checkpoint, forEachInChunks } from '@data/checkpoint';

import { countFilledCells, getCellText } from '../cells';
import type { SheetRow } from '../types';
import { isUnitText } from '../values/numbers';
import { isMetadataRow } from './findHeaderRow';
import type { RowIssue, TableRow } from './types';

const TOTAL_LABEL = /^(?:(?:grand )?totals?|sum|summe|gesamt):?$/i;

const SAMPLE_ROW_COUNT = 50;

const QUOTING_ADVICE = 'Text with a comma or semicolon needs quotation marks.';

interface SheetLayout {
  hasHeader: boolean;
  /** The header's cell count in delimited text, and otherwise `Infinity`. */
  headerWidth: number;
  isAppExport: boolean;
}

interface ClassifiedRows {
  rows: TableRow[];
  errors: RowIssue[];
  warnings: RowIssue[];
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

/**
 * Counts the leading rows of a sheet without a header that are titles. A row
 * with one cell is a title only if no row further down has just a name.
 */
function countTitleRows(rows: readonly TableRow[]): number {
  const titleCount = rows.findIndex(
    row => countFilledCells(row.cells) > 1 && !isMetadataRow(row),
  );
  const dataRows = rows.slice(titleCount, titleCount + SAMPLE_ROW_COUNT);
  const isTable =
    dataRows.length > titleCount &&
    dataRows.length > 1 &&
    dataRows.every(row => countFilledCells(row.cells) > 1);
  return isTable ? titleCount : 0;
}

export function createRowIssue(
  { rowNumber }: SheetRow,
  reason: string,
): RowIssue {
  return { rowNumber, columnLabel: null, reason };
}

/** Separates the rows whose shape shows that they are not items, so that they do not affect type inference. */
export async function classifyRows(
  rows: readonly SheetRow[],
  { hasHeader, headerWidth, isAppExport }: SheetLayout,
  checkpoint: Checkpoint,
): Promise<ClassifiedRows> {
  const titleCount = hasHeader ? 0 : countTitleRows(rows);
  const overlongCount = rows.filter(
    row => row.cells.length > headerWidth,
  ).length;
  // When most rows are longer than the header, their last columns are just unnamed.
  const width = overlongCount * 2 > rows.length ? Infinity : headerWidth;

  const findError = (row: SheetRow, index: number): string | null => {
    if (row.fault === 'malformedQuotes') {
      return "A quotation mark isn't closed, so the columns can't be told apart.";
    }
    if (row.cells.slice(width).some(cell => cell !== '')) {
      return `It has more cells than there are headings. ${QUOTING_ADVICE}`;
    }
    if (index < titleCount) {
      return 'It looks like a title, not an item.';
    }
    if (index === 0 && isUnitsRow(row)) {
      return 'It looks like a row of units, not an item.';
    }
    return !isAppExport && index === rows.length - 1 && isTotalsRow(row)
      ? 'It looks like a row of totals, not an item.'
      : null;
  };

  const classified: ClassifiedRows = { rows: [], errors: [], warnings: [] };
  await forEachInChunks(rows, checkpoint, (row, index) => {
    const error = findError(row, index);
    if (error !== null) {
      classified.errors.push(createRowIssue(row, error));
      return;
    }
    classified.rows.push(row);
    if (row.fault === 'truncated') {
      classified.warnings.push(
        createRowIssue(row, 'The file ends in the middle of this row.'),
      );
    } else if (row.cells.length > width) {
      classified.warnings.push(
        createRowIssue(
          row,
          `It has an extra cell, so check that its values are in the right columns. ${QUOTING_ADVICE}`,
        ),
      );
    }
  });
  return classified;
}
