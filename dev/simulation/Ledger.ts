import assert from 'node:assert/strict';

import type { Schemas } from '@app/api/types';
import type { QueuedEdit, Replica } from '@app/features/sync/types';
import type { EditDraft } from '@data/edits/types';

import type { Rows } from './rows';
import { toRows } from './rows';

export interface LedgerEntry {
  id: string;
  deviceName: string;
  collectionId: string;
  draft: EditDraft;
  /** The server's first answer, whether or not the device received it. */
  result?: Schemas['EditResult'];
}

function summarizeResult({
  status,
  version,
  code,
}: Schemas['EditResult']): object {
  return { status, version, code };
}

/** What happened in one run, recorded outside the devices and the server. */
export class Ledger {
  readonly entries = new Map<string, LedgerEntry>();
  /** What the user was told about a draft. A draft is absent when the app was killed first. */
  readonly saveOutcomes = new Map<EditDraft, 'saved' | 'failed'>();
  /** The name that the user saw when they made a renaming draft. */
  readonly replacedNames = new Map<EditDraft, string>();
  readonly eventCounts = new Map<string, number>();
  readonly trace: string[] = [];

  private readonly rowsByCursor = new Map<string, Rows>();

  recordEvent(source: string, event: string, detail = ''): void {
    this.eventCounts.set(event, (this.eventCounts.get(event) ?? 0) + 1);
    this.trace.push(`${source}: ${event} ${detail}`);
  }

  recordQueuedEdit(
    deviceName: string,
    collectionId: string,
    edit: QueuedEdit,
  ): void {
    const { id, draft, status } = edit;
    if (status === 'pending' && !this.entries.has(id)) {
      this.entries.set(id, { id, deviceName, collectionId, draft });
    }
  }

  /** Returns whether this is the server's first answer for the edit. */
  recordResult(result: Schemas['EditResult']): boolean {
    const entry = this.entries.get(result.id);
    assert.ok(entry, `Edit ${result.id} was sent without being queued`);
    if (entry.result) {
      assert.deepEqual(
        summarizeResult(result),
        summarizeResult(entry.result),
        `A repeat of edit ${result.id} got another result`,
      );
      return false;
    }
    entry.result = result;
    this.recordEvent(
      'server',
      `result ${result.code ?? result.status}`,
      result.id,
    );
    return true;
  }

  recordCreatedCollection(collectionId: string): void {
    const entry = [...this.entries.values()].find(
      ({ draft }) =>
        draft.entityId === collectionId && draft.operation === 'create',
    );
    assert.ok(
      entry,
      `Collection ${collectionId} was sent without being queued`,
    );
    entry.result = { id: entry.id, status: 'applied' };
  }

  /** A cursor names one state of a collection, on every device and after every restart. */
  checkReplica(deviceName: string, { content, cursor }: Replica): void {
    if (cursor === null) {
      return;
    }
    const key = `${content.collection.id}@${cursor}`;
    const rows = toRows(content);
    const expectedRows = this.rowsByCursor.get(key) ?? rows;
    this.rowsByCursor.set(key, expectedRows);
    assert.deepEqual(
      rows,
      expectedRows,
      `The rows of ${deviceName} do not match cursor ${key}`,
    );
  }

  listAppliedEntries(collectionId: string): LedgerEntry[] {
    return [...this.entries.values()].filter(
      entry =>
        entry.collectionId === collectionId &&
        entry.result?.status === 'applied',
    );
  }
}
