import type { Container, Item } from '@data/model';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One cell of the virtualised list: containers, then the items' header, then item rows or grid rows. */
export type ListEntry = { key: string } & (
  | ({ type: 'container'; container: Container } & CardPosition)
  | { type: 'itemHeader' }
  | ({ type: 'item'; item: Item } & CardPosition)
  | { type: 'gridRow'; items: readonly Item[] }
);

function buildItemEntries(items: readonly Item[]): ListEntry[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function buildGridEntries(
  items: readonly Item[],
  columnCount: number,
): ListEntry[] {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, index) => ({
    type: 'gridRow',
    key: `gridRow-${index}`,
    items: items.slice(index * columnCount, (index + 1) * columnCount),
  }));
}

/** Without `columnCount`, each item is a row of its own. */
export function buildListEntries(
  containers: readonly Container[],
  items: readonly Item[],
  columnCount?: number,
): ListEntry[] {
  const containerEntries = containers.map((container, index): ListEntry => ({
    type: 'container',
    key: container.id,
    container,
    isFirst: index === 0,
    isLast: index === containers.length - 1,
  }));
  return containerEntries.concat(
    { type: 'itemHeader', key: 'itemHeader' },
    columnCount === undefined
      ? buildItemEntries(items)
      : buildGridEntries(items, columnCount),
  );
}
