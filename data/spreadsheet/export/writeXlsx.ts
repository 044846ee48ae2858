/**
 * Streams the sheet into the ZIP chunk by chunk. The XLSX libraries write a
 * workbook in one call, which blocks Hermes for half a minute at 7,000 items.
 */
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { type Checkpoint, forEachInChunks } from '@data/checkpoint';
import { countDaysBetween } from '@data/dates';
import type { FieldValue } from '@data/model';

import { EXCEL_EPOCH, getColumnLetters } from '../cells';
import type { ExportRows } from './buildExportRows';
import { concatenateBytes } from './concatenateBytes';
import {
  CELL_STYLES,
  FIXED_PARTS,
  SHEET_END,
  SHEET_PATH,
  SHEET_START,
} from './xlsxParts';

/** Excel has no dates before 1900, and counts a 29 February 1900 that did not exist. */
const FIRST_EXCEL_DATE = '1900-03-01';
/** Markup, the characters that XML forbids or normalizes, and text that looks like their `_xHHHH_` escape. */
const ESCAPED_CHARACTER =
  // eslint-disable-next-line no-control-regex -- It finds the control characters to escape.
  /[&<>\u0000-\u0008\u000b-\u001f\ufffe\uffff]|_(?=x[\da-fA-F]{4})/g;
const COLLAPSIBLE_SPACE = /^\s|\s$|[\t\n]| {2}/;
const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

function escapeCharacter(character: string): string {
  const code = character.charCodeAt(0).toString(16).toUpperCase();
  return ENTITIES[character] ?? `_x${code.padStart(4, '0')}_`;
}

function formatCell(address: string, value: FieldValue, style: number): string {
  if (value === '') {
    return '';
  }
  if (typeof value === 'number') {
    return `<c r="${address}"><v>${value}</v></c>`;
  }
  if (style === CELL_STYLES.date) {
    return value < FIRST_EXCEL_DATE
      ? formatCell(address, value, CELL_STYLES.text)
      : `<c r="${address}" s="${style}"><v>${countDaysBetween(EXCEL_EPOCH, value)}</v></c>`;
  }
  const text = value.replace(ESCAPED_CHARACTER, escapeCharacter);
  // The time to compress grows with the markup, so only text that needs the attribute has it.
  const attribute = COLLAPSIBLE_SPACE.test(text) ? ' xml:space="preserve"' : '';
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t${attribute}>${text}</t></is></c>`;
}

function formatRow(
  rowNumber: number,
  values: readonly FieldValue[],
  getStyle: (columnIndex: number) => number,
): string {
  const cells = values.map((value, index) =>
    formatCell(getColumnLetters(index) + rowNumber, value, getStyle(index)),
  );
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function addPart(zip: Zip, path: string): ZipDeflate {
  const part = new ZipDeflate(path, { level: 1 });
  zip.add(part);
  return part;
}

export async function writeXlsx(
  { headers, dateColumnIndexes, rows }: ExportRows,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const zipChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    zipChunks.push(chunk);
  });
  Object.entries(FIXED_PARTS).forEach(([path, xml]) =>
    addPart(zip, path).push(strToU8(xml), true),
  );

  const sheet = addPart(zip, SHEET_PATH);
  const getStyle = (columnIndex: number): number =>
    dateColumnIndexes.has(columnIndex) ? CELL_STYLES.date : CELL_STYLES.text;
  sheet.push(
    strToU8(SHEET_START + formatRow(1, headers, () => CELL_STYLES.header)),
  );
  await forEachInChunks(rows, checkpoint, (row, index) =>
    sheet.push(strToU8(formatRow(index + 2, row, getStyle))),
  );
  sheet.push(strToU8(SHEET_END), true);
  zip.end();
  return concatenateBytes(zipChunks);
}
