import { parseValueKey } from '@data/edits/changes';
import type { EditDraft } from '@data/edits/types';
import type { CollectionContent } from '@data/model';
import { getItem } from '@data/shards';

import type { EditLabels } from '../types';

function findEntityName(
  content: CollectionContent,
  { entityType, entityId, itemId }: EditDraft,
): string | undefined {
  switch (entityType) {
    case 'collection':
      return content.collection.name;
    case 'container':
      return content.containers[entityId]?.name;
    case 'field':
      return content.fields[entityId]?.label;
    case 'item':
    case 'photo':
      return getItem(content, itemId ?? entityId)?.name;
  }
}

function findName(content: CollectionContent, id: string): string | undefined {
  return content.fields[id]?.label ?? content.containers[id]?.name;
}

/** Looks up the names behind the IDs in `draft`. The first of `contents` that has a name wins. */
export function createEditLabels(
  contents: readonly CollectionContent[],
  draft: EditDraft,
): EditLabels {
  function findFirst(
    find: (content: CollectionContent) => string | undefined,
  ): string | undefined {
    return contents.map(find).find(name => name !== undefined);
  }

  const namesById: Record<string, string> = {};
  for (const [key, value] of Object.entries(draft.changes)) {
    const id = parseValueKey(key) ?? String(value);
    const name = findFirst(content => findName(content, id));
    if (name !== undefined) {
      namesById[id] = name;
    }
  }

  const typedName = draft.changes.name ?? draft.changes.label;
  return {
    collectionName: contents[0]?.collection.name ?? '',
    entityName:
      findFirst(content => findEntityName(content, draft)) ??
      draft.snapshot?.name ??
      (typeof typedName === 'string' ? typedName : ''),
    namesById,
  };
}
