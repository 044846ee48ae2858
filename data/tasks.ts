/** Long computations that a caller runs either at once or in time slices. */
import { createCheckpoint, yieldToEventLoop } from '@data/checkpoint';

/** Yields after each step of its work, with the number of rows that the step processed. */
export type Task<Result = void> = Generator<number, Result, undefined>;

/** `onProgress` receives the number of rows processed so far. */
export type RunTask = <Result>(
  task: Task<Result>,
  onProgress?: (rowCount: number) => void,
) => Promise<Result>;

const ROWS_PER_STEP = 100;
/** A smaller task is not worth the delay of a timer. */
const MINIMUM_SLICED_ROW_COUNT = 250;

export function* forEachInSteps<Row>(
  rows: readonly Row[],
  visitRow: (row: Row) => void,
): Task {
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    const stepRows = rows.slice(start, start + ROWS_PER_STEP);
    stepRows.forEach(row => visitRow(row));
    yield stepRows.length;
  }
}

export function runAtOnce<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** A large task yields to the event loop once per time slice, and again at its end, before the caller's own work. */
export const runInSlices: RunTask = async (task, onProgress) => {
  let rowCount = 0;
  const checkpoint = createCheckpoint({
    onProgress: () => onProgress?.(rowCount),
  });
  let step = task.next();
  for (; !step.done; step = task.next()) {
    rowCount += step.value;
    if (rowCount >= MINIMUM_SLICED_ROW_COUNT) {
      await checkpoint(0);
    }
  }
  if (rowCount >= MINIMUM_SLICED_ROW_COUNT) {
    await yieldToEventLoop();
  }
  return step.value;
};
