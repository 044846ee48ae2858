import { countFilledCells } from '../cells';
import type { Sheet } from '../types';

const SAMPLE_ROW_COUNT = 50;

function containsTable({ rows }: Sheet): boolean {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  return sample.filter(row => countFilledCells(row.cells) > 1).length > 1;
}

/** Returns the first sheet that has several rows and columns, which a cover sheet lacks. */
export function proposeSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  return (sheets.length > 1 && sheets.find(containsTable)) || sheets[0];
}
