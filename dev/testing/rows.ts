/** Builders of rows and content for tests. A row's name is its ID unless given. */
import {
  createBlankCollection,
  createBlankContainer,
  createBlankField,
  createBlankItem,
  DEFAULT_FORMAT,
} from '@data/defaults';
import type {
  CollectionContent,
  Container,
  Field,
  FieldFormat,
  Item,
  RowsById,
} from '@data/model';
import { createShards } from '@data/shards';

export function buildItem(id: string, properties: Partial<Item> = {}): Item {
  return { ...createBlankItem(id), name: id, ...properties };
}

export function buildContainer(
  id: string,
  parentId: string | null = null,
  properties: Partial<Container> = {},
): Container {
  return { ...createBlankContainer(id), name: id, parentId, ...properties };
}

export function buildField(
  id: string,
  properties: Partial<Omit<Field, 'format'>> = {},
  format: Partial<FieldFormat> = {},
): Field {
  return {
    ...createBlankField(id),
    label: id,
    ...properties,
    format: { ...DEFAULT_FORMAT, ...format },
  };
}

/** Returns `depth` containers, each inside the one before, with the IDs level-1 to level-`depth`. */
export function buildContainerChain(depth: number): Container[] {
  return Array.from({ length: depth }, (_, index) =>
    buildContainer(`level-${index + 1}`, index === 0 ? null : `level-${index}`),
  );
}

export function indexById<Row extends { id: string }>(
  rows: readonly Row[],
): RowsById<Row> {
  return Object.fromEntries(rows.map(row => [row.id, row]));
}

export function buildContent({
  containers = [],
  fields = [],
  items = [],
}: {
  containers?: readonly Container[];
  fields?: readonly Field[];
  items?: readonly Item[];
}): CollectionContent {
  return {
    collection: {
      ...createBlankCollection('collection'),
      name: 'Coins',
      itemCount: items.length,
    },
    containers: indexById(containers),
    fields: indexById(fields),
    itemShards: createShards(items),
  };
}
