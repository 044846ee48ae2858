import Papa from 'papaparse';

import { type Checkpoint, skipCheckpoint } from '@data/checkpoint';

import type { Sheet, SheetRow } from '../types';
import { detectDialect, type Dialect } from './dialect';
import { appendSheetRow } from './sheetRows';

/** On Hermes, Papa Parse's time grows with the square of its input's length. */
const CHUNK_LENGTH = 16_384;

interface ParsedChunk {
  /** The records before the first quoting error. */
  records: string[][];
  parsedLength: number;
  errorCode?: Papa.ParseError['code'];
}

function parseChunk(chunk: string, dialect: Dialect): ParsedChunk {
  const parsed: ParsedChunk = { records: [], parsedLength: 0 };
  Papa.parse<string[]>(chunk, {
    delimiter: dialect.delimiter,
    newline: dialect.newline,
    step: ({ data, errors, meta }, parser) => {
      if (errors[0]) {
        parsed.errorCode = errors[0].code;
        parser.abort();
      } else if (meta.cursor > parsed.parsedLength) {
        parsed.records.push(data);
        parsed.parsedLength = meta.cursor;
      }
    },
  });
  return parsed;
}

/** Returns the index after the first line break at or after `startIndex`. */
function findLineEnd(
  text: string,
  startIndex: number,
  dialect: Dialect,
): number {
  const newlineIndex = text.indexOf(dialect.newline, startIndex);
  return newlineIndex === -1 ? text.length : newlineIndex + 1;
}

/** Reads one line whose quotes do not pair up, so that the error affects no other row. */
function parseFaultyLine(
  line: string,
  dialect: Dialect,
  expectedWidth: number,
  isLastLine: boolean,
): Pick<SheetRow, 'cells' | 'fault'> {
  const { delimiter } = dialect;
  const content = line.replace(/[\r\n]+$/, '');
  const closed = parseChunk(`${content}"`, dialect);
  const [closedCells] = closed.records;
  if (isLastLine && closedCells && content === line) {
    return { cells: closedCells, fault: 'truncated' };
  }
  const cells = content.split(delimiter);
  return cells.length === expectedWidth
    ? { cells }
    : { cells, fault: 'malformedQuotes' };
}

function removeCarriageReturn(cells: string[]): string[] {
  const lastCell = cells[cells.length - 1];
  return lastCell?.endsWith('\r')
    ? [...cells.slice(0, -1), lastCell.slice(0, -1)]
    : cells;
}

/** Parses CSV, TSV and other delimited text. Cells keep their exact text. */
export async function readCsv(
  text: string,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<Sheet> {
  const dialect = detectDialect(text);
  const rows: SheetRow[] = [];
  let rowNumber = 1;
  let index = dialect.startIndex;
  let chunkLength = CHUNK_LENGTH;

  while (index < text.length) {
    await checkpoint(index / text.length);
    if (text[index] === '\ufeff') {
      // Papa Parse would remove it and report offsets that are one too low.
      index += 1;
      continue;
    }
    const chunkEnd = findLineEnd(text, index + chunkLength, dialect);
    const chunk = parseChunk(text.slice(index, chunkEnd), dialect);
    for (const record of chunk.records) {
      const cells = removeCarriageReturn(record);
      appendSheetRow(rows, { rowNumber: rowNumber++, cells });
    }
    index += chunk.parsedLength;

    const isCutInsideCell =
      chunk.errorCode === 'MissingQuotes' && chunkEnd < text.length;
    const needsLongerChunk = isCutInsideCell && chunk.parsedLength === 0;
    chunkLength = needsLongerChunk ? chunkLength * 2 : CHUNK_LENGTH;
    if (chunk.errorCode && !isCutInsideCell) {
      const lineEnd = findLineEnd(text, index, dialect);
      const row = parseFaultyLine(
        text.slice(index, lineEnd),
        dialect,
        rows[rows.length - 1]?.cells.length ?? 0,
        lineEnd === text.length,
      );
      appendSheetRow(rows, { rowNumber: rowNumber++, ...row });
      index = lineEnd;
    }
  }
  return { name: '', delimiter: dialect.delimiter, rows };
}
