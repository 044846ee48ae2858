/** A failed read or write of device storage. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  /** Its message may quote stored text, so it is never reported. */
  readonly cause: unknown;

  constructor(message: string, cause?: unknown) {
    super(message);
    this.cause = cause;
  }
}
