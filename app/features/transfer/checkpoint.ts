import type { Checkpoint } from '@data/spreadsheet/types';

/** The longest time that a task runs before the UI gets a turn. */
const TIME_SLICE_MS = 50;

export interface TaskContext {
  /** Aborted when the task's result is no longer needed. */
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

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
