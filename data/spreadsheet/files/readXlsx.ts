import './textDecoderPolyfill';

import { type Unzipped, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import {
  type Checkpoint,
  forEachInChunks,
  holdProgress,
} from '@data/checkpoint';

import { EXCEL_EPOCH, isBlankCell } from '../cells';
import type { Cell, Sheet, SheetRow } from '../types';
import { MAX_UNZIPPED_BYTES, SpreadsheetFileError } from './limits';
import { applyNumberFormat, type NumberFormat } from './numberFormats';
import { appendSheetRow, assertSheetSize } from './sheetRows';

interface CellDetails {
  row: number;
  column: number;
  numberFormat?: NumberFormat;
}

interface ParsedSheet {
  sheet: string;
  data: (Cell | null)[][];
}

/** The options other than `trim` come from the patch for read-excel-file. */
interface ParserOptions {
  trim: boolean;
  unzip: () => Promise<Unzipped>;
  beforeChunk: (byteCount: number) => Promise<void>;
  transformCell: (value: unknown, details: CellDetails) => Cell | null;
}

const XML_PART = /\.xml(\.rels)?$/;
const MILLISECONDS_PER_SECOND = 1000;
/** Excel stores a time of day as a moment on one of these days. */
const TIME_ONLY_DAYS = [EXCEL_EPOCH, '1899-12-31'];

/**
 * Returns the workbook's XML parts. read-excel-file would inflate a large part
 * in a Web Worker, which Hermes lacks, and with no size limit.
 */
function unzipWorkbook(bytes: Uint8Array): Unzipped {
  let unzippedByteCount = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      const isXml = XML_PART.test(name);
      unzippedByteCount += isXml ? originalSize : 0;
      if (unzippedByteCount > MAX_UNZIPPED_BYTES) {
        throw new SpreadsheetFileError('fileTooLarge');
      }
      return isXml;
    },
  });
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

function convertValue(value: unknown, numberFormat?: NumberFormat): Cell {
  if (typeof value === 'number') {
    return applyNumberFormat(value, numberFormat);
  }
  return value instanceof Date ? formatDateCell(value) : String(value);
}

/** Returns `null` for a blank cell, and stops the parser at the first cell outside the limits. */
function transformCell(
  value: unknown,
  { row, column, numberFormat }: CellDetails,
): Cell | null {
  const cell = convertValue(value, numberFormat);
  if (isBlankCell(cell)) {
    return null;
  }
  assertSheetSize(row, column);
  return cell;
}

async function parseWorkbook(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<ParsedSheet[]> {
  const parts = unzipWorkbook(bytes);
  const totalByteCount = Object.values(parts).reduce(
    (count, part) => count + part.length,
    0,
  );
  let parsedByteCount = 0;
  const options: ParserOptions = {
    trim: false,
    unzip: () => Promise.resolve(parts),
    beforeChunk: byteCount => {
      parsedByteCount += byteCount;
      return checkpoint(parsedByteCount / totalByteCount);
    },
    transformCell,
  };
  return (await readXlsxFile(bytes, options)) as ParsedSheet[];
}

/** read-excel-file reports an error of `transformCell` as the cause of its own. */
function throwFileError(error: Error): never {
  throw (
    [error, error.cause].find(cause => cause instanceof SpreadsheetFileError) ??
    new SpreadsheetFileError('unreadableWorkbook')
  );
}

/** Reads every sheet. A formula cell yields its last calculated value. */
export async function readXlsx(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  const parsedSheets = await parseWorkbook(bytes, checkpoint).catch(
    throwFileError,
  );
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of parsedSheets) {
    const rows: SheetRow[] = [];
    await forEachInChunks(data, holdProgress(checkpoint, 1), (values, index) =>
      appendSheetRow(rows, {
        rowNumber: index + 1,
        cells: values.map(value => value ?? ''),
      }),
    );
    sheets.push({ name, delimiter: null, rows });
  }
  return sheets;
}
