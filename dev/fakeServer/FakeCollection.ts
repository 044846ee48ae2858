import type { Schemas, User } from '@app/api/types';
import type {
  Collection,
  CollectionContent,
  Role,
  RowsById,
} from '@data/model';
import { hasRole } from '@data/roles';
import { createEmptyContent } from '@data/shards';

import { RequestError } from './routing';
import type { FakeState } from './state';

function listChangedRows<Row>(
  before: RowsById<Row>,
  after: RowsById<Row>,
): (Row | Schemas['Tombstone'])[] {
  return Object.keys({ ...before, ...after })
    .filter(id => before[id] !== after[id])
    .map(id => after[id] ?? { id, deleted: true });
}

/** Keeps the content of every version, so that a pull is the difference between two of them. */
export class FakeCollection {
  readonly members = new Map<string, Schemas['Member']>();
  readonly resultsByEditId = new Map<string, Schemas['EditResult']>();
  /** The timestamp of the latest update, by entity ID and key. */
  readonly timestamps = new Map<string, number>();
  readonly history: CollectionContent[];
  content: CollectionContent;
  private readonly createdAt = new Date().toISOString();

  constructor(collection: Collection, owner: User) {
    this.content = createEmptyContent({
      ...collection,
      ownerDisplayName: owner.displayName,
    });
    this.history = [this.content];
    this.addMember(owner, 'OWNER');
  }

  addMember({ id: userId, displayName, email }: User, role: Role): void {
    this.members.set(userId, {
      userId,
      displayName,
      email,
      role,
      addedAt: new Date().toISOString(),
    });
  }

  getRole(user: User): Role | null {
    return this.members.get(user.id)?.role ?? null;
  }

  getVersion(): number {
    return this.history.length - 1;
  }

  commitContent(content: CollectionContent): void {
    this.content = content;
    this.history.push(content);
  }

  describeFor(user: User): Schemas['Collection'] {
    const { createdAt } = this;
    return {
      ...this.content.collection,
      role: this.getRole(user),
      version: this.getVersion(),
      createdAt,
      updatedAt: createdAt,
    };
  }

  listChanges(since: number): {
    containers: object[];
    fields: object[];
    items: object[];
  } {
    const after = this.content;
    const before = this.history[since] ?? after;
    return {
      containers: listChangedRows(before.containers, after.containers),
      fields: listChangedRows(before.fields, after.fields),
      items: after.itemShards.flatMap((shard, index) =>
        listChangedRows(before.itemShards[index] ?? {}, shard),
      ),
    };
  }
}

/** Throws 404 for a non-member, and 403 for a role below `minimumRole`. */
export function requireCollection(
  state: FakeState,
  collectionId: string | undefined,
  user: User,
  minimumRole: Role,
): FakeCollection {
  const collection = state.collections.get(collectionId ?? '');
  const role = collection?.getRole(user);
  if (!collection || !role) {
    throw new RequestError(404, 'not_found');
  }
  if (!hasRole(role, minimumRole)) {
    throw new RequestError(403, 'forbidden');
  }
  return collection;
}
