import { useRef, useState } from 'react';

export interface Submission {
  /** Runs `action` unless one is running. A rejection becomes `error`. */
  submit: (action: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  /** The message for the last submission's failure. */
  error: string | undefined;
  clearError: () => void;
}

function describeSaveError(): string {
  return "Couldn't save. Nothing you typed is lost, so please try again.";
}

/** Tracks an asynchronous user action, and ignores a double tap. */
export function useSubmission(
  describeError: (error: unknown) => string = describeSaveError,
): Submission {
  // A ref, because a second tap can arrive before `isBusy` renders.
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  async function submit(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setError(undefined);
    try {
      await action();
    } catch (cause) {
      setError(describeError(cause));
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { submit, isBusy, error, clearError: () => setError(undefined) };
}
