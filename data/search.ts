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
import { listItems, listShardItems } from '@data/shards';
import { getNameKey } from '@data/sorting';
import { foldText } from '@data/text';
import { compareContainers } from '@data/tree';

/** The folded texts of a shard's items in one string, which Hermes scans three times as fast as many. */
interface ShardText {
  text: string;
  /** Parallel to `listShardItems(shard)`. */
  endOffsets: number[];
}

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
function buildSearchText(item: Item, fieldIds: readonly string[]): string {
  const parts = fieldIds.map(fieldId => item.values[fieldId]);
  parts.push(item.name, item.description);
  return foldText(parts.join('\n'));
}

function buildShardText(
  shard: ItemShard,
  fieldIds: readonly string[],
): ShardText {
  const itemTexts = listShardItems(shard).map(item =>
    buildSearchText(item, fieldIds),
  );
  let offset = 0;
  return {
    // Folded text is already in NFD. On Hermes, `join` stores two bytes per
    // character, and `normalize` copies ASCII text into one.
    text: itemTexts.join('\n').normalize('NFD'),
    endOffsets: itemTexts.map(text => (offset += text.length + 1)),
  };
}

const getSearchTextCache = memoizeByReference((fields: RowsById<Field>) => {
  // Strings from `Object.keys` are interned, which makes them faster as keys than `field.id`.
  const fieldIds = Object.keys(fields).filter(id => fields[id]?.searchable);
  return memoizeByReference((shard: ItemShard) =>
    buildShardText(shard, fieldIds),
  );
});

/** Scans for `firstTerm`, and checks `otherTerms` only in the items that hold it. */
function searchShard(
  shard: ItemShard,
  { text, endOffsets }: ShardText,
  firstTerm: string,
  otherTerms: readonly string[],
): Item[] {
  let matchOffset = text.indexOf(firstTerm);
  if (matchOffset < 0) {
    return [];
  }
  return listShardItems(shard).filter((_, index) => {
    const endOffset = endOffsets[index] ?? 0;
    if (matchOffset < 0 || matchOffset >= endOffset) {
      return false;
    }
    matchOffset = text.indexOf(firstTerm, endOffset);
    return (
      otherTerms.length === 0 ||
      containsAll(text.slice(endOffsets[index - 1] ?? 0, endOffset), otherTerms)
    );
  });
}

/** Builds the search text and sort keys of one shard ahead of a query, so that a caller can yield between shards. */
export function prepareSearch(fields: RowsById<Field>, shard: ItemShard): void {
  getSearchTextCache(fields)(shard);
  listShardItems(shard).forEach(getNameKey);
}

/** Returns the items that contain every term of `query` and have all of `tags`, unsorted. */
export function searchItems(
  content: Pick<CollectionContent, 'fields' | 'itemShards'>,
  query: string,
  tags: readonly string[] = [],
): readonly Item[] {
  // The longest term has the fewest matches.
  const [longestTerm, ...otherTerms] = parseQuery(query).sort(
    (left, right) => right.length - left.length,
  );
  const getShardText = getSearchTextCache(content.fields);
  const matches =
    longestTerm === undefined
      ? listItems(content)
      : ([] as Item[]).concat(
          ...content.itemShards.map(shard =>
            searchShard(shard, getShardText(shard), longestTerm, otherTerms),
          ),
        );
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
