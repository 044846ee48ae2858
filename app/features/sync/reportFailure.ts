import { ApiError } from '@app/api/errors';
import type { CrashReporter } from '@app/services/types';
import { StorageError } from '@app/storage/StorageError';

/** Only our own errors have messages that are known to quote no user content. */
function removeUserContent(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error('A value that is not an Error was thrown');
  }
  const isOwnError = error instanceof ApiError || error instanceof StorageError;
  const message = isOwnError ? error.message : 'Message omitted';
  const copy = new Error(message);
  copy.name = error.name;
  copy.stack = error.stack?.replace(error.message, message);
  return copy;
}

/** Reports `error` without its `cause` or any text that a user typed. */
export function reportFailure(
  crashReporter: CrashReporter,
  operation: 'sync' | 'storage',
  error: unknown,
): void {
  crashReporter.captureError(removeUserContent(error), { operation });
}
