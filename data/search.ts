import { listFields } from '@data/fields';
import { memoizeByReference } from '@data/memoize';
import type {
  CollectionContent,
  Container,
  Field,
  Item,
  ItemShard,
  RowsById,
} from '@data/model';
import { listShardItems } from '@data/shards';
import { foldText } from '@data/text';
import { compareContainers } from '@data/tree';

/** Splits `query` into folded terms, all of which must match. */
export function parseQuery(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

export function listSearchableFields(fields: RowsById<Field>): Field[] {
  return listFields(fields).filter(field => field.searchable);
}

function containsAll(foldedText: string, terms: readonly string[]): boolean {
  return terms.every(term => foldedText.includes(term));
}

/** A term holds no white space, so it cannot match across the line breaks between the parts. */
function buildSearchText(
  item: Item,
  searchableFields: readonly Field[],
): string {
  const parts = searchableFields.map(field => item.values[field.id]);
  parts.push(item.name, item.description);
  return foldText(parts.join('\n'));
}

/** The texts of a shard are parallel to `listShardItems(shard)`. */
const getSearchTextCache = memoizeByReference((fields: RowsById<Field>) => {
  const searchableFields = listSearchableFields(fields);
  return memoizeByReference((shard: ItemShard): string[] =>
    listShardItems(shard).map(item => buildSearchText(item, searchableFields)),
  );
});

/** Builds the search text of one shard ahead of a query, so that a caller can yield between shards. */
export function prepareSearch(fields: RowsById<Field>, shard: ItemShard): void {
  getSearchTextCache(fields)(shard);
}

/** Returns the items that contain every term of `query` and have all of `tags`, unsorted. */
export function searchItems(
  content: Pick<CollectionContent, 'fields' | 'itemShards'>,
  query: string,
  tags: readonly string[] = [],
): Item[] {
  const terms = parseQuery(query);
  const getSearchTexts = getSearchTextCache(content.fields);
  const matches = content.itemShards.flatMap(shard => {
    const items = listShardItems(shard);
    if (terms.length === 0) {
      return items;
    }
    const texts = getSearchTexts(shard);
    return items.filter((_, index) => containsAll(texts[index] ?? '', terms));
  });
  return tags.reduce(
    (items, tag) => items.filter(item => item.tags.includes(tag)),
    matches,
  );
}

const getContainerText = memoizeByReference((container: Container): string =>
  foldText(`${container.name}\n${container.note}`),
);

/** Returns the containers whose name or note contains every term of `query`, in display order. */
export function searchContainers(
  containers: RowsById<Container>,
  query: string,
): Container[] {
  const terms = parseQuery(query);
  if (terms.length === 0) {
    return [];
  }
  return Object.values(containers)
    .filter(container => containsAll(getContainerText(container), terms))
    .sort(compareContainers);
}
