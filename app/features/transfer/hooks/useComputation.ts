import { useEffect, useState } from 'react';

import { type Checkpoint, createCheckpoint } from '@data/checkpoint';

type Compute<Result> = (checkpoint: Checkpoint) => Promise<Result>;

export interface Computation<Result> {
  /** The latest finished result, which is outdated while `isRunning`. */
  result?: Result;
  error?: unknown;
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
}

/** Like `useMemo` for chunked work: a new `compute` aborts the previous one and runs. */
export function useComputation<Result>(
  compute: Compute<Result>,
): Computation<Result> {
  const [progress, setProgress] = useState(0);
  const [finished, setFinished] = useState<{
    compute: Compute<Result>;
    result?: Result;
    error?: unknown;
  }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void compute(createCheckpoint({ signal, onProgress: setProgress }))
      .then(
        result => ({ result }),
        (error: unknown) => ({ error }),
      )
      .then(outcome => {
        if (!signal.aborted) {
          setFinished({ compute, ...outcome });
        }
      });
    return () => controller.abort();
  }, [compute]);

  const isRunning = finished?.compute !== compute;
  return {
    result: finished?.result,
    error: isRunning ? undefined : finished?.error,
    isRunning,
    progress,
  };
}
