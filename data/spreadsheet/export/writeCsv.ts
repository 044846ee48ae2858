import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import { type Checkpoint, forEachInChunks } from '@data/checkpoint';
import type { FieldValue } from '@data/model';

import { escapeFormula, formatPlainNumber } from '../cells';
import type { ExportRows } from './buildExportRows';
import { concatenateBytes } from './concatenateBytes';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
/** Quoted too, because a spreadsheet in another locale splits cells on them. */
const OTHER_DELIMITERS = /[;\t|]/;

function formatLine(cells: readonly FieldValue[]): string {
  const texts = cells.map(cell =>
    typeof cell === 'number'
      ? formatPlainNumber(cell)
      : escapeFormula(cell.trim()),
  );
  const line = Papa.unparse([texts], {
    quotes: (text: string) => OTHER_DELIMITERS.test(text),
  });
  return `${line}\r\n`;
}

export async function writeCsv(
  { headers, rows }: ExportRows,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const lines = [strToU8(BYTE_ORDER_MARK + formatLine(headers))];
  await forEachInChunks(rows, checkpoint, row =>
    lines.push(strToU8(formatLine(row))),
  );
  return concatenateBytes(lines);
}
