import { LIMITS } from '@data/limits';
import { isStorableText } from '@data/text';

import { getColumnLetters } from '../cells';
import { convertHeaderToLabel, parseTypedHeader } from '../headers';
import type { Cell, Checkpoint } from '../types';
import { inferFieldType } from '../values/inference';
import { shortenText } from './shortenText';
import type { TableColumn, TableRow } from './types';

/** Returns `label` within the length limit, numbered if `usedLabels` has it, and records it there. */
export function claimLabel(label: string, usedLabels: Set<string>): string {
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
    await checkpoint(index / width);
    const header = headers[index] ?? '';
    const cells = rows
      .map((row): Cell => row.cells[index] ?? '')
      .filter(cell => cell !== '');
    if (header === '' && cells.length === 0) {
      continue;
    }
    const distinctCells = Array.from(new Set(cells));
    const declared = isAppExport ? parseTypedHeader(header) : null;
    const label = declared?.label ?? convertHeaderToLabel(header).trim();
    const isUsableLabel = label !== '' && isStorableText(label);
    columns.push({
      index,
      header,
      label: claimLabel(
        isUsableLabel ? label : `Column ${getColumnLetters(index)}`,
        usedLabels,
      ),
      distinctCells,
      filledCount: cells.length,
      type: declared?.type ?? inferFieldType(header, distinctCells),
    });
  }
  return columns;
}
