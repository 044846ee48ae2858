/** Builders of the edits for one row. Each returns a list, which is empty when nothing would change. */
import {
  createBlankCollection,
  createBlankContainer,
  createBlankField,
  createBlankItem,
} from '@data/defaults';
import {
  createTagKey,
  createValueKey,
  isSameValue,
  readItemKey,
  readProperty,
} from '@data/edits/changes';
import type {
  Changes,
  ChangeValue,
  DeleteMode,
  EditDraft,
  EntityType,
} from '@data/edits/types';
import type { Collection, Container, Field, Item } from '@data/model';

export type CollectionInput = Partial<
  Pick<Collection, 'name' | 'description' | 'icon' | 'color'>
>;
export type ContainerInput = Partial<Omit<Container, 'id'>>;
export type FieldInput = Partial<Omit<Field, 'id'>>;
/** `values` and `tags`, when given, are complete: what they lack is removed. */
export type ItemInput = Partial<Omit<Item, 'id' | 'photos'>>;

function diffProperties(row: object, input: object): Changes {
  return Object.fromEntries(
    Object.entries(input).filter(
      ([key, value]) =>
        value !== undefined && !isSameValue(readProperty(row, key), value),
    ),
  );
}

function diffItem(
  item: Item,
  { values = item.values, tags = item.tags, ...properties }: ItemInput,
): Changes {
  const changes: Record<string, ChangeValue> = {
    ...diffProperties(item, properties),
  };
  const changedItem = { ...item, values, tags };
  const keys = Object.keys({ ...item.values, ...values })
    .map(createValueKey)
    .concat(item.tags.concat(tags).map(createTagKey));
  keys.forEach(key => {
    const value = readItemKey(changedItem, key);
    if (value !== readItemKey(item, key)) {
      changes[key] = value;
    }
  });
  return changes;
}

function draftCreate(
  entityType: EntityType,
  entityId: string,
  changes: Changes,
): EditDraft[] {
  return [{ entityType, entityId, operation: 'create', changes }];
}

export function draftUpdate(
  entityType: EntityType,
  entityId: string,
  changes: Changes,
): EditDraft[] {
  return Object.keys(changes).length === 0
    ? []
    : [{ entityType, entityId, operation: 'update', changes }];
}

export function draftCollectionCreate(
  collectionId: string,
  input: CollectionInput,
): EditDraft[] {
  const { name, description, icon, color } = {
    ...createBlankCollection(collectionId),
    ...input,
  };
  return draftCreate('collection', collectionId, {
    name,
    description,
    icon,
    color,
  });
}

export function draftCollectionUpdate(
  collection: Collection,
  input: CollectionInput,
): EditDraft[] {
  return draftUpdate(
    'collection',
    collection.id,
    diffProperties(collection, input),
  );
}

export function draftContainerCreate(
  containerId: string,
  input: ContainerInput,
): EditDraft[] {
  return draftCreate(
    'container',
    containerId,
    diffProperties(createBlankContainer(containerId), input),
  );
}

export function draftContainerUpdate(
  container: Container,
  input: ContainerInput,
): EditDraft[] {
  return draftUpdate(
    'container',
    container.id,
    diffProperties(container, input),
  );
}

export function draftContainerDelete(
  containerId: string,
  deleteMode: DeleteMode,
): EditDraft[] {
  return [
    {
      entityType: 'container',
      entityId: containerId,
      operation: 'delete',
      changes: { deleteMode },
    },
  ];
}

export function draftFieldCreate(
  fieldId: string,
  input: FieldInput & Pick<Field, 'label' | 'type'>,
): EditDraft[] {
  return draftCreate('field', fieldId, {
    ...diffProperties(createBlankField(fieldId), input),
    type: input.type,
  });
}

export function draftFieldUpdate(field: Field, input: FieldInput): EditDraft[] {
  return draftUpdate('field', field.id, diffProperties(field, input));
}

export function draftFieldDelete(fieldId: string): EditDraft[] {
  return [
    {
      entityType: 'field',
      entityId: fieldId,
      operation: 'delete',
      changes: {},
    },
  ];
}

export function draftItemCreate(itemId: string, input: ItemInput): EditDraft[] {
  return draftCreate('item', itemId, diffItem(createBlankItem(itemId), input));
}

/** Pass `item` as it was when the editor opened, so that only the user's own changes are sent. */
export function draftItemUpdate(item: Item, input: ItemInput): EditDraft[] {
  return draftUpdate('item', item.id, diffItem(item, input));
}

export function draftItemDelete(itemId: string): EditDraft[] {
  return [
    { entityType: 'item', entityId: itemId, operation: 'delete', changes: {} },
  ];
}

export function draftCountStep(
  itemId: string,
  fieldId: string,
  delta: number,
): EditDraft[] {
  return [
    {
      entityType: 'item',
      entityId: itemId,
      operation: 'increment',
      changes: { [createValueKey(fieldId)]: delta },
    },
  ];
}

export function draftRestore(
  entityType: 'item' | 'container',
  entityId: string,
): EditDraft[] {
  return [{ entityType, entityId, operation: 'restore', changes: {} }];
}

export function draftPhotoMove(
  itemId: string,
  publicId: string,
  order: number,
): EditDraft[] {
  return [
    {
      entityType: 'photo',
      entityId: publicId,
      operation: 'update',
      changes: { order },
      itemId,
    },
  ];
}

export function draftPhotoDelete(
  itemId: string,
  publicId: string,
): EditDraft[] {
  return [
    {
      entityType: 'photo',
      entityId: publicId,
      operation: 'delete',
      changes: {},
      itemId,
    },
  ];
}
