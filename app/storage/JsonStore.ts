import type { KeyValueStorage } from '@app/services/types';
import { runInSlices, type RunTask, type Task } from '@data/tasks';

import { createMutex } from './mutex';
import { StorageError } from './StorageError';

/** At 3 bytes per UTF-16 code unit, a value stays under Android's 2 MB limit. */
const MAX_VALUE_LENGTH = 500_000;
const MAX_BATCH_KEY_COUNT = 900;
const MAX_BATCH_LENGTH = 4_000_000;
/** Bounds the time that one read spends in `JSON.parse`. */
const MAX_READ_KEY_COUNT = 16;
/** Converts the length of serialized text to the rows that a task reports. */
const TYPICAL_ROW_LENGTH = 1000;
/** No JSON text starts with this prefix. The segment count follows it. */
const SEGMENTED_PREFIX = 'segments:';

export type Entry = readonly [key: string, value: unknown];

/** Serialized entries that fit one atomic write. */
interface Batch {
  values: Record<string, string>;
  entryCount: number;
}

interface WriteListeners {
  /** Runs before the first batch of a write that needs several, and so is not atomic. */
  onSplit?: () => Promise<void>;
  /** Receives the stored fraction of the entries after each batch. */
  onProgress?: (fraction: number) => void;
}

function getSegmentKeys(key: string, segmentCount: number): string[] {
  return Array.from({ length: segmentCount }, (_, index) => `${key}#${index}`);
}

/** Returns the key of the value that a stored key, which may be a segment's, belongs to. */
export function getValueKey(storedKey: string): string {
  return storedKey.replace(/#\d+$/, '');
}

/** Never splits a surrogate pair, whose halves have no UTF-8 encoding. */
function splitText(text: string): string[] {
  const segments: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH;
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) {
      end -= 1;
    }
    segments.push(text.slice(start, end));
    start = end;
  }
  return segments;
}

function sliceKeys(keys: readonly string[], size: number): string[][] {
  return Array.from({ length: Math.ceil(keys.length / size) }, (_, index) =>
    keys.slice(index * size, (index + 1) * size),
  );
}

/**
 * JSON values of any size on a `KeyValueStorage`, written one batch at a time.
 * A long value is stored in segments. Every failure is a `StorageError`.
 */
export class JsonStore {
  private readonly storage: KeyValueStorage;
  private readonly runTask: RunTask;
  private readonly runExclusive = createMutex();
  /** The highest segment count seen for each key, so that `remove` finds all segments. */
  private readonly segmentCounts = new Map<string, number>();

  constructor(storage: KeyValueStorage, runTask: RunTask = runInSlices) {
    this.storage = storage;
    this.runTask = runTask;
  }

  /** Returns the values in the order of `keys`, with `undefined` for a missing key. */
  async read(keys: readonly string[]): Promise<unknown[]> {
    const values: unknown[] = [];
    try {
      for (const keySlice of sliceKeys(keys, MAX_READ_KEY_COUNT)) {
        const texts = await this.storage.getMany(keySlice);
        for (const key of keySlice) {
          const text = await this.joinSegments(key, texts[key]);
          values.push(text === undefined ? undefined : JSON.parse(text));
        }
      }
    } catch (cause) {
      throw new StorageError(`Reading ${keys.length} keys failed`, cause);
    }
    return values;
  }

  /** Stores `entries` in order, with one batch in memory at a time. Atomic only when they fit one batch. */
  async write(
    entries: readonly Entry[],
    { onSplit, onProgress }: WriteListeners = {},
  ): Promise<void> {
    let storedCount = 0;
    while (storedCount < entries.length) {
      const { values, entryCount } = await this.runTask(
        this.createBatch(entries.slice(storedCount)),
      );
      if (storedCount === 0 && entryCount < entries.length) {
        await onSplit?.();
      }
      await this.runOperation('setMany', () => this.storage.setMany(values));
      storedCount += entryCount;
      onProgress?.(storedCount / entries.length);
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    const storedKeys = keys.flatMap(key => [
      key,
      ...getSegmentKeys(key, this.segmentCounts.get(key) ?? 0),
    ]);
    for (const keySlice of sliceKeys(storedKeys, MAX_BATCH_KEY_COUNT)) {
      await this.runOperation('removeMany', () =>
        this.storage.removeMany(keySlice),
      );
    }
  }

  /** The result includes the keys of segments. */
  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.runOperation('getAllKeys', () =>
      this.storage.getAllKeys(),
    );
    return keys.filter(key => key.startsWith(prefix));
  }

  private async runOperation<Result>(
    name: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    try {
      return await this.runExclusive(operation);
    } catch (cause) {
      throw new StorageError(`${name} failed`, cause);
    }
  }

  /** Serializes as many of the first `entries` as fit one batch. */
  private *createBatch(entries: readonly Entry[]): Task<Batch> {
    const batch: Batch = { values: {}, entryCount: 0 };
    let keyCount = 0;
    let length = 0;
    for (const [key, value] of entries) {
      if (keyCount >= MAX_BATCH_KEY_COUNT || length >= MAX_BATCH_LENGTH) {
        break;
      }
      const text = JSON.stringify(value);
      const values = this.splitIntoSegments(key, text);
      Object.assign(batch.values, values);
      batch.entryCount += 1;
      keyCount += Object.keys(values).length;
      length += text.length;
      yield text.length / TYPICAL_ROW_LENGTH;
    }
    return batch;
  }

  private splitIntoSegments(key: string, text: string): Record<string, string> {
    if (text.length <= MAX_VALUE_LENGTH) {
      return { [key]: text };
    }
    const segments = splitText(text);
    const values = { [key]: `${SEGMENTED_PREFIX}${segments.length}` };
    getSegmentKeys(key, segments.length).forEach((segmentKey, index) => {
      values[segmentKey] = segments[index] ?? '';
    });
    this.recordSegmentCount(key, segments.length);
    return values;
  }

  private async joinSegments(
    key: string,
    text: string | null | undefined,
  ): Promise<string | undefined> {
    if (!text?.startsWith(SEGMENTED_PREFIX)) {
      return text ?? undefined;
    }
    const segmentCount = Number(text.slice(SEGMENTED_PREFIX.length));
    this.recordSegmentCount(key, segmentCount);
    const segmentKeys = getSegmentKeys(key, segmentCount);
    const texts = await this.storage.getMany(segmentKeys);
    if (segmentKeys.some(segmentKey => !texts[segmentKey])) {
      throw new Error(`A segment of key ${key} is missing`);
    }
    return segmentKeys.map(segmentKey => texts[segmentKey]).join('');
  }

  private recordSegmentCount(key: string, segmentCount: number): void {
    const highestCount = this.segmentCounts.get(key) ?? 0;
    this.segmentCounts.set(key, Math.max(highestCount, segmentCount));
  }
}
