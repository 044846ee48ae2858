import { countFilledCells, getCellText } from '../cells';
import { MAX_LEADING_ROW_COUNT } from '../files/limits';
import { isKnownHeader } from '../headers';
import type { Cell, Sheet, SheetRow } from '../types';
import { DATE_NOTATIONS, NUMBER_NOTATIONS } from '../values/notations';

const SAMPLE_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 60;
/** A cell that resembles data counts against this many that resemble headers. */
const DATA_WEIGHT = 2;
const YEAR = /^(?:19|20)\d\d$/;
const NOTATIONS = [...NUMBER_NOTATIONS, ...DATE_NOTATIONS];

function getText(cell: Cell | undefined): string {
  return getCellText(cell ?? '').trim();
}

/** Whether `row` is a line such as "Exported:, 5 January". */
export function isMetadataRow({ cells }: Pick<SheetRow, 'cells'>): boolean {
  return getText(cells[0]).endsWith(':');
}

function isNumberOrDate(text: string): boolean {
  return NOTATIONS.some(notation => notation.parseCell(text) !== null);
}

/** A leading row, and the evidence for and against its being the header. */
interface Candidate {
  rowNumber: number;
  filledCount: number;
  /** Cells that `headers.ts` knows. */
  knownCount: number;
  /** Words above a column of numbers or dates. */
  labelCount: number;
  /** Cells that resemble the ones below them. */
  dataCount: number;
  isMetadata: boolean;
}

function resemblesData(text: string, textsBelow: readonly string[]): boolean {
  if (isNumberOrDate(text)) {
    // A year above smaller figures is a header.
    return (
      !YEAR.test(text) || textsBelow.every(other => other.length >= text.length)
    );
  }
  return (
    text.length > MAX_HEADER_LENGTH ||
    text.includes('://') ||
    textsBelow.includes(text)
  );
}

function describeCandidate(
  row: SheetRow,
  rowsBelow: readonly SheetRow[],
): Candidate {
  const dataRows = rowsBelow.filter(
    ({ cells }) => cells.join() !== row.cells.join(),
  );
  const candidate = {
    rowNumber: row.rowNumber,
    filledCount: countFilledCells(row.cells),
    knownCount: 0,
    labelCount: 0,
    dataCount: 0,
    isMetadata: isMetadataRow(row),
  };
  row.cells.map(getText).forEach((text, index) => {
    const textsBelow = dataRows
      .map(({ cells }) => getText(cells[index]))
      .filter(Boolean);
    if (text === '') {
      return;
    }
    if (resemblesData(text, textsBelow)) {
      candidate.dataCount += 1;
    } else if (isKnownHeader(text)) {
      candidate.knownCount += 1;
    } else if (textsBelow.length > 0 && textsBelow.every(isNumberOrDate)) {
      candidate.labelCount += 1;
    }
  });
  return candidate;
}

function hasHeaderEvidence({
  knownCount,
  labelCount,
  dataCount,
}: Candidate): boolean {
  return knownCount + labelCount > dataCount * DATA_WEIGHT;
}

/** Returns the row number of the header, below any title lines, or `null` if the sheet has none. */
export function findHeaderRowNumber(sheet: Sheet): number | null {
  const sample = sheet.rows.slice(0, SAMPLE_ROW_COUNT);
  const width = Math.max(...sample.map(row => countFilledCells(row.cells)));
  const candidates = sample
    .slice(0, MAX_LEADING_ROW_COUNT)
    .map((row, index) => describeCandidate(row, sample.slice(index + 1)));
  const firstFull = candidates.find(
    row => row.filledCount * 2 > width && !row.isMetadata,
  );
  const isAboveData = (row: Candidate): boolean =>
    width === 1 || row.rowNumber <= (firstFull?.rowNumber ?? 0);

  const [header] = [
    ...candidates.filter(row => row.knownCount >= 2 && hasHeaderEvidence(row)),
    ...candidates.filter(row => row === firstFull && hasHeaderEvidence(row)),
    ...candidates.filter(
      row =>
        row.knownCount > 0 &&
        !row.isMetadata &&
        isAboveData(row) &&
        hasHeaderEvidence(row),
    ),
    // In a sheet that is all text, nothing marks the header, and most sheets have one.
    ...candidates.filter(
      row =>
        row === firstFull &&
        row.dataCount === 0 &&
        width > 1 &&
        sample.length > 1,
    ),
  ];
  return header?.rowNumber ?? null;
}
