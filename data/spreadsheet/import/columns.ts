import { type Checkpoint, holdProgress } from '@data/checkpoint';
import { LIMITS } from '@data/limits';
import { isStorableText } from '@data/text';

import { getColumnLetters } from '../cells';
import {
  convertHeaderToLabel,
  EXPORT_HEADERS,
  parseTypedHeader,
} from '../headers';
import {
  collectCells,
  inferFieldType,
  inferNumberNotationId,
} from '../values/inference';
import { shortenText } from './shortenText';
import type { TableColumn, TableRow } from './types';

const SAMPLE_CELL_COUNT = 100;

/** Returns `label` within the length limit, numbered if `usedLabels` has it, and records it there. */
export function reserveLabel(label: string, usedLabels: Set<string>): string {
  for (let ordinal = 1; ; ordinal += 1) {
    const suffix = ordinal === 1 ? '' : ` ${ordinal}`;
    const candidate =
      shortenText(label, LIMITS.fieldLabelLength - suffix.length) + suffix;
    if (!usedLabels.has(candidate.toLowerCase())) {
      usedLabels.add(candidate.toLowerCase());
      return candidate;
    }
  }
}

/** Describes each column that has a header or a value. */
export async function describeColumns(
  headers: readonly string[],
  rows: readonly TableRow[],
  isAppExport: boolean,
  checkpoint: Checkpoint,
): Promise<TableColumn[]> {
  const width = rows.reduce(
    (widest, row) => Math.max(widest, row.cells.length),
    headers.length,
  );
  const columns: TableColumn[] = [];
  const usedLabels = new Set<string>();
  for (let index = 0; index < width; index += 1) {
    const columnCheckpoint = holdProgress(checkpoint, index / width);
    const header = headers[index] ?? '';
    const { distinctCells, filledCount } = await collectCells(
      rows,
      row => row.cells[index] ?? '',
      columnCheckpoint,
    );
    if (header === '' && filledCount === 0) {
      continue;
    }
    const declared = isAppExport ? parseTypedHeader(header) : null;
    const label = declared?.label ?? convertHeaderToLabel(header).trim();
    const isUsableLabel = label !== '' && isStorableText(label);
    // An exported field can share its label with a built-in column.
    const isBuiltIn =
      isAppExport && Object.values(EXPORT_HEADERS).includes(header);
    columns.push({
      index,
      header,
      label: reserveLabel(
        isUsableLabel ? label : `Column ${getColumnLetters(index)}`,
        isBuiltIn ? new Set() : usedLabels,
      ),
      distinctCells,
      filledCount,
      type:
        declared?.type ??
        (await inferFieldType(header, distinctCells, columnCheckpoint)),
    });
  }
  return columns;
}

export function findNumberNotationId(
  columns: readonly TableColumn[],
): string | null {
  return inferNumberNotationId(
    columns
      .filter(column => column.type === 'number')
      .flatMap(column => column.distinctCells.slice(0, SAMPLE_CELL_COUNT)),
  );
}
