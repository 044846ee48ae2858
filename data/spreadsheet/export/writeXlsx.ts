import writeXlsxFile, {
  type Cell,
} from 'write-excel-file/universal-single-thread';

import type { FieldValue } from '@data/model';

import { forEachInChunks, scaleCheckpoint } from '../chunks';
import type { Checkpoint } from '../types';
import type { ExportRows } from './buildExportRows';

/** Excel has no dates before 1900, and counts a 29 February 1900 that did not exist. */
const FIRST_EXCEL_DATE = '1900-03-01';
/** Excel's Text format, which keeps `007` or `=1+1` as text when the cell is edited. */
const TEXT_FORMAT = '@';
const NAME_COLUMN_WIDTH = 40;
const COLUMN_WIDTH = 20;

function createCell(value: FieldValue, isDate: boolean): Cell {
  if (value === '') {
    return null;
  }
  if (typeof value === 'number') {
    return value;
  }
  return isDate && value >= FIRST_EXCEL_DATE
    ? {
        type: Date,
        value: new Date(`${value}T00:00:00Z`),
        format: 'yyyy-mm-dd',
      }
    : { type: String, value, format: TEXT_FORMAT };
}

export async function writeXlsx(
  { headers, dateColumnIndexes, rows }: ExportRows,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const sheetRows: Cell[][] = [
    headers.map(value => ({ type: String, value, fontWeight: 'bold' })),
  ];
  await forEachInChunks(rows, scaleCheckpoint(checkpoint, 0, 0.2), row =>
    sheetRows.push(
      row.map((value, index) =>
        createCell(value, dateColumnIndexes.has(index)),
      ),
    ),
  );
  const file = writeXlsxFile(sheetRows, {
    sheet: 'Items',
    stickyRowsCount: 1,
    columns: headers.map((_, index) => ({
      width: index === 0 ? NAME_COLUMN_WIDTH : COLUMN_WIDTH,
    })),
  });
  return new Uint8Array(await file.toArrayBuffer());
}
