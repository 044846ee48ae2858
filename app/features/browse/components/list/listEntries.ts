import type { Container, Item } from '@data/model';

/**
 * One cell of the virtualised list: containers, then the items' header, then items
 * or grid rows. An item is its own entry, so that an edit allocates nothing per item.
 */
export type ListEntry =
  | { type: 'container'; id: string; container: Container }
  | { type: 'itemHeader'; id: string }
  | { type: 'gridRow'; id: string; items: readonly Item[] }
  | (Item & { type?: undefined });

const ITEM_HEADER: ListEntry = { type: 'itemHeader', id: 'itemHeader' };

function buildGridEntries(
  items: readonly Item[],
  columnCount: number,
): ListEntry[] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    type: 'gridRow',
    id: `gridRow-${index}`,
    items: items.slice(index * columnCount, (index + 1) * columnCount),
  }));
}

/** Without `columnCount`, each item is a row of its own. */
export function buildListEntries(
  containers: readonly Container[],
  items: readonly Item[],
  columnCount?: number,
): ListEntry[] {
  return containers
    .map((container): ListEntry => ({
      type: 'container',
      id: container.id,
      container,
    }))
    .concat(
      ITEM_HEADER,
      columnCount === undefined ? items : buildGridEntries(items, columnCount),
    );
}
