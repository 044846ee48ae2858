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

/** How long a task runs before the UI gets a turn. With a garbage collection and a render, it stays under 100 ms. */
const TIME_SLICE_MS = 30;
/** Each report renders a screen, which takes time from the task. */
const PROGRESS_INTERVAL_MS = 200;
/** A loop calls its checkpoint this often, because an `await` for each element would double its time on Hermes. */
const CHUNK_DURATION_MS = 4;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Yields at its first call and then once per time slice. Rejects after `signal` aborts. */
export function createCheckpoint({
  signal,
  onProgress,
}: Partial<TaskContext> = {}): Checkpoint {
  let sliceEndTime = 0;
  let nextReportTime = 0;
  return async fraction => {
    if (Date.now() >= sliceEndTime) {
      if (Date.now() >= nextReportTime) {
        nextReportTime = Date.now() + PROGRESS_INTERVAL_MS;
        onProgress?.(fraction);
      }
      await yieldToEventLoop();
      sliceEndTime = Date.now() + TIME_SLICE_MS;
    }
    if (signal?.aborted) {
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

/** Reports `fraction` throughout a subtask whose own progress is of no use. */
export function holdProgress(
  checkpoint: Checkpoint,
  fraction: number,
): Checkpoint {
  return () => checkpoint(fraction);
}

/** Like `Array.prototype.every`, with a call of `checkpoint` before each chunk of `elements`. */
export async function everyInChunks<Element>(
  elements: readonly Element[],
  checkpoint: Checkpoint,
  predicate: (element: Element, index: number) => boolean,
): Promise<boolean> {
  let chunkEndTime = 0;
  for (let index = 0; index < elements.length; index++) {
    if (Date.now() >= chunkEndTime) {
      await checkpoint(index / elements.length);
      chunkEndTime = Date.now() + CHUNK_DURATION_MS;
    }
    if (!predicate(elements[index] as Element, index)) {
      return false;
    }
  }
  return true;
}

export async function forEachInChunks<Element>(
  elements: readonly Element[],
  checkpoint: Checkpoint,
  visit: (element: Element, index: number) => void,
): Promise<void> {
  await everyInChunks(elements, checkpoint, (element, index) => {
    visit(element, index);
    return true;
  });
}
