import { createMutex } from './mutex';

/**
 * Stores successive values of one part of the state, in order. Values that
 * arrive during a write are coalesced, and only the latest one is written.
 */
export class SectionWriter<Value> {
  private readonly writeValue: (value: Value) => Promise<void>;
  private readonly runExclusive = createMutex();
  private latestValue: Value;
  private lastWrite: Promise<void> = Promise.resolve();
  private isWriteQueued = false;
  private needsRewrite = false;

  constructor(storedValue: Value, writeValue: (value: Value) => Promise<void>) {
    this.latestValue = storedValue;
    this.writeValue = writeValue;
  }

  /** Schedules a write, unless `value` is the latest value. `flush` reports a failure. */
  update(value: Value): void {
    if (value !== this.latestValue) {
      this.latestValue = value;
      this.scheduleWrite();
    }
  }

  /** Makes the next `flush` write the latest value, because storage may hold another. */
  invalidate(): void {
    this.needsRewrite = true;
  }

  /** Resolves once the latest value is stored. Repeats a write that has failed. */
  flush(): Promise<void> {
    if (this.needsRewrite) {
      this.scheduleWrite();
    }
    return this.lastWrite;
  }

  private scheduleWrite(): void {
    this.needsRewrite = false;
    if (this.isWriteQueued) {
      return;
    }
    this.isWriteQueued = true;
    const write = this.runExclusive(() => {
      this.isWriteQueued = false;
      return this.writeValue(this.latestValue);
    });
    this.lastWrite = write;
    write.catch(() => {
      this.needsRewrite = this.lastWrite === write;
    });
  }
}
