import type { Container, FieldFormat, Item } from '@data/model';

export type EntityType =
  'collection' | 'container' | 'field' | 'item' | 'photo';

export type Operation =
  'create' | 'update' | 'delete' | 'restore' | 'increment';

export type DeleteMode = 'move_contents' | 'recursive';

/** `null` clears a value. */
export type ChangeValue = string | number | boolean | FieldFormat | null;

/** Keyed by a property name of the entity, `values.<fieldId>` or `tags.<tag>`. */
export type Changes = Readonly<Record<string, ChangeValue>>;

/** An edit as a screen describes it. The queue adds its ID, batch ID and timestamp. */
export interface EditDraft {
  entityType: EntityType;
  entityId: string;
  operation: Operation;
  changes: Changes;
  /** Never sent. For a `restore`: the row to show until the server returns it. */
  snapshot?: Item | Container;
  /** Never sent. For a `photo` edit: the item that holds the photo. */
  itemId?: string;
}
