import type { Schemas } from '@app/api/types';
import { applyEdits } from '@data/edits/apply';
import type { Changes, EditDraft } from '@data/edits/types';
import type { CollectionContent } from '@data/model';
import { listItems } from '@data/shards';
import type { FakeTransport, StubResponse } from '@dev/fakes/transport';

type Row = { id: string };

export const SERVER_TIME = Date.UTC(2027, 0, 1);

export function createErrorResponse(
  status: number,
  code: Schemas['ErrorCode'],
): StubResponse {
  return { status, body: { code, message: code } };
}

function diffRows<Value extends Row>(
  oldRows: readonly Value[],
  newRows: readonly Value[],
): (Value | Schemas['Tombstone'])[] {
  const unchangedRows = new Set(oldRows);
  const liveIds = new Set(newRows.map(row => row.id));
  const tombstones = oldRows
    .filter(({ id }) => !liveIds.has(id))
    .map(({ id }) => ({ id, deleted: true as const }));
  return [...newRows.filter(row => !unchangedRows.has(row)), ...tombstones];
}

function toDraft({ changes = {}, ...edit }: Schemas['Edit']): EditDraft {
  const entries = Object.entries(changes).map(([key, { value }]) => [
    key,
    value,
  ]);
  return { ...edit, changes: Object.fromEntries(entries) as Changes };
}

/** Answers the sync routes for one collection, with a new version for each change. It has no merge rules. */
export class ServerStub {
  epoch = 'first-epoch';
  serverTime = SERVER_TIME;
  /** Return a result to use it in place of applying the edit. */
  overrideResult?: (
    edit: Schemas['Edit'],
  ) => Omit<Schemas['EditResult'], 'id'> | undefined;

  private readonly transport: FakeTransport;
  private readonly results = new Map<string, Schemas['EditResult']>();
  /** The content at version 1, 2, and so on. */
  private history: CollectionContent[];

  constructor(transport: FakeTransport, content: CollectionContent) {
    this.transport = transport;
    this.history = [content];
    this.resetRoutes();
  }

  get content(): CollectionContent {
    return this.history[this.history.length - 1] as CollectionContent;
  }

  get changesRoute(): string {
    return `GET /collections/${this.content.collection.id}/changes`;
  }

  /** Undoes a test's own `stubRoute` calls. */
  resetRoutes(): void {
    this.transport.stubRoute('GET /collections', () => {
      const { collection } = this.getChanges(this.history.length);
      return { body: { collections: collection.role ? [collection] : [] } };
    });
    this.transport.stubRoute(this.changesRoute, ({ query }) => ({
      body: this.getChanges(Number(query.since)),
    }));
    this.transport.stubRoute('POST /sync', ({ body }) => ({
      body: this.push(body as Schemas['PushRequest']),
    }));
  }

  /** Applies the edits of another user. */
  applyDrafts(drafts: readonly EditDraft[]): void {
    this.history.push(applyEdits(this.content, drafts));
  }

  setRole(role: Schemas['Role'] | null): void {
    const collection = { ...this.content.collection, role };
    this.history.push({ ...this.content, collection });
  }

  restoreBackup(version: number): void {
    this.history = this.history.slice(0, version);
    this.results.clear();
    this.epoch = 'second-epoch';
  }

  push({ edits }: Schemas['PushRequest']): Schemas['PushResponse'] {
    const results = edits.map(edit => {
      const result = this.results.get(edit.id) ?? this.applyEdit(edit);
      this.results.set(edit.id, result);
      return result;
    });
    return { results, epoch: this.epoch, serverTime: this.serverTime };
  }

  getChanges(since: number): Schemas['Changes'] {
    const { content, epoch, serverTime } = this;
    const old = this.history[since - 1];
    const version = this.history.length;
    const createdAt = new Date(SERVER_TIME).toISOString();
    return {
      collection: {
        ...content.collection,
        version,
        createdAt,
        updatedAt: createdAt,
      },
      containers: diffRows(
        Object.values(old?.containers ?? {}),
        Object.values(content.containers),
      ),
      fields: diffRows(
        Object.values(old?.fields ?? {}),
        Object.values(content.fields),
      ),
      items: diffRows(
        old ? listItems(old) : [],
        listItems(content),
      ) as Schemas['Changes']['items'],
      version,
      hasMore: false,
      epoch,
      serverTime,
    };
  }

  private applyEdit(edit: Schemas['Edit']): Schemas['EditResult'] {
    const result = this.overrideResult?.(edit);
    if (result) {
      return { id: edit.id, ...result };
    }
    this.applyDrafts([toDraft(edit)]);
    return { id: edit.id, status: 'applied', version: this.history.length };
  }
}
