import { type Checkpoint, skipCheckpoint } from '@data/checkpoint';

import type { Sheet } from '../types';
import { decodeText } from './decodeText';
import { assertFileSize, SpreadsheetFileError } from './limits';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of `.xls` files and of password-protected `.xlsx` files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const OTHER_DOCUMENT_START =
  /^\s*(%PDF-|<\?xml|<!doctype|<html|\{\\rtf|\[?\s*\{\s*")/i;
const SAMPLE_LENGTH = 1024;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function isDelimitedText(text: string): boolean {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const isBinary = sample.split('\0').length > 3;
  return !isBinary && !OTHER_DOCUMENT_START.test(sample);
}

async function readAllSheets(
  bytes: Uint8Array,
  checkpoint: Checkpoint,
): Promise<Sheet[]> {
  if (bytes.length === 0) {
    return [];
  }
  // The UI shows the task before the unzip or the decoding, which do not yield.
  await checkpoint(0);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readXlsx(bytes, checkpoint);
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new SpreadsheetFileError('legacyWorkbook');
  }
  const text = decodeText(bytes);
  if (!isDelimitedText(text)) {
    throw new SpreadsheetFileError('notSpreadsheet');
  }
  return [await readCsv(text, checkpoint)];
}

/**
 * Returns a file's non-empty sheets. The content decides the format, not the
 * file name. Throws `SpreadsheetFileError` for a file that cannot be imported.
 */
export async function readSheets(
  bytes: Uint8Array,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<[Sheet, ...Sheet[]]> {
  assertFileSize(bytes.length);
  const sheets = await readAllSheets(bytes, checkpoint);
  const [firstSheet, ...otherSheets] = sheets.filter(
    sheet => sheet.rows.length > 0,
  );
  if (!firstSheet) {
    throw new SpreadsheetFileError('empty');
  }
  return [firstSheet, ...otherSheets];
}
