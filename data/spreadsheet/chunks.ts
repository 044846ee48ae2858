import type { Checkpoint } from './types';

const ROWS_PER_CHUNK = 100;

export const skipCheckpoint: Checkpoint = () => Promise.resolve();

/** Maps the fractions of a subtask to the range from `start` to `end`. */
export function scaleCheckpoint(
  checkpoint: Checkpoint,
  start: number,
  end: number,
): Checkpoint {
  return fraction => checkpoint(start + fraction * (end - start));
}

export async function forEachInChunks<Row>(
  rows: readonly Row[],
  checkpoint: Checkpoint,
  visitRow: (row: Row) => void,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_CHUNK) {
    await checkpoint(start / rows.length);
    rows.slice(start, start + ROWS_PER_CHUNK).forEach(row => visitRow(row));
  }
}
