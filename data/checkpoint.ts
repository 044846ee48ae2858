/** Lets a long task on the JavaScript thread yield to the UI, report progress and be cancelled. */

/**
 * Called between chunks of a long task with the completed fraction, from 0 to
 * 1. It can yield to the event loop, and reject to cancel the task.
 */
export type Checkpoint = (fraction: number) => Promise<void>;

export interface TaskContext {
  /** Aborted when the task's result is no longer needed. */
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** The longest time that a task runs before the UI gets a turn. */
const TIME_SLICE_MS = 50;
const ROWS_PER_CHUNK = 100;

/** Yields at its first call and then once per time slice. Rejects after `signal` aborts. */
export function createCheckpoint({
  signal,
  onProgress,
}: TaskContext): Checkpoint {
  let sliceEndTime = 0;
  return async fraction => {
    if (Date.now() >= sliceEndTime) {
      onProgress(fraction);
      await new Promise(resolve => setTimeout(resolve, 0));
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
    if (signal.aborted) {
      throw new Error('The task was aborted.');
    }
  };
}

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
