import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import type { Checkpoint } from '@data/checkpoint';

import { EXCEL_EPOCH } from '../cells';
import type { Cell, Sheet, SheetRow } from '../types';
import { MAX_UNZIPPED_BYTES, SpreadsheetFileError } from './limits';
import { appendSheetRow } from './sheetRows';

const XML_PART = /\.xml(\.rels)?$/;
const MILLISECONDS_PER_SECOND = 1000;
/** Excel stores a time of day as a moment on one of these days. */
const TIME_ONLY_DAYS = [EXCEL_EPOCH, '1899-12-31'];

/**
 * Returns the workbook's XML in an uncompressed ZIP. read-excel-file inflates
 * a large part in a Web Worker, which Hermes lacks, and with no size limit.
 */
function inflateWorkbook(bytes: Uint8Array): Uint8Array {
  let unzippedByteCount = 0;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      const isXml = XML_PART.test(name);
      unzippedByteCount += isXml ? originalSize : 0;
      if (unzippedByteCount > MAX_UNZIPPED_BYTES) {
        throw new SpreadsheetFileError('fileTooLarge');
      }
      return isXml;
    },
  });
  return zipSync(parts, { level: 0 });
}

/** read-excel-file returns a cell's date and time as that moment in UTC. */
function formatDateCell(date: Date): string {
  const seconds = Math.round(date.getTime() / MILLISECONDS_PER_SECOND);
  const timestamp = new Date(seconds * MILLISECONDS_PER_SECOND).toISOString();
  const day = timestamp.slice(0, 10);
  const time = timestamp.slice(11, 19).replace(/:00$/, '');
  if (time === '00:00') {
    return day;
  }
  return TIME_ONLY_DAYS.includes(day) ? time : `${day} ${time}`;
}

function convertCell(value: unknown): Cell {
  if (typeof value === 'string' || typeof value === 'number') {
    return value;
  }
  if (value instanceof Date) {
    return formatDateCell(value);
  }
  return typeof value === 'boolean' ? String(value) : '';
}

function convertRows(data: readonly (readonly unknown[])[]): SheetRow[] {
  const rows: SheetRow[] = [];
  data.forEach((values, rowIndex) => {
    const cells = values.map(convertCell);
    appendSheetRow(rows, { rowNumber: rowIndex + 1, cells });
  });
  return rows;
}

/** Reads every sheet. A formula cell yields its last calculated value. */
export async function readXlsx(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  await checkpoint(0);
  try {
    const sheets = await readXlsxFile(inflateWorkbook(bytes), { trim: false });
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      delimiter: null,
      rows: convertRows(data),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetFileError
      ? error
      : new SpreadsheetFileError('unreadableWorkbook');
  }
}
