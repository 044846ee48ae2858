import { useEffect, useRef, useState } from 'react';

import type { TaskContext } from '@data/checkpoint';

import { type Submission, useSubmission } from './useSubmission';

export interface Task extends Pick<Submission, 'isBusy' | 'error'> {
  /** Runs `action` unless one is running. A rejection becomes `error`. */
  start: (action: (context: TaskContext) => Promise<unknown>) => void;
  /** From 0 to 1. */
  progress: number;
}

/** Tracks a long action that the user starts. Leaving the screen aborts it. */
export function useTask(describeError: (error: unknown) => string): Task {
  const { submit, isBusy, error } = useSubmission(describeError);
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const start: Task['start'] = action =>
    void submit(() => {
      controllerRef.current = new AbortController();
      setProgress(0);
      return action({
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    });

  return { start, isBusy, progress, error };
}
