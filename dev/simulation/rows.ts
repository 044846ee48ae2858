import type { Schemas } from '@app/api/types';
import type { CollectionContent, Container, Field, Item } from '@data/model';
import { listItems } from '@data/shards';
import type { Account } from '@dev/seed/accounts';
import { getResponseData } from '@dev/seed/apiClient';

/** A collection's live rows, in a form that compares equal between a device and the server. */
export interface Rows {
  name: string;
  itemCount: number;
  containers: Record<string, Container>;
  fields: Record<string, Field>;
  items: Record<string, Item>;
}

export function toRows(content: CollectionContent): Rows {
  const { collection, containers, fields } = content;
  const items = Object.fromEntries(
    listItems(content).map(item => [item.id, item]),
  );
  return {
    name: collection.name,
    itemCount: collection.itemCount,
    containers,
    fields,
    items,
  };
}

function mergeRows<Row extends { id: string }>(
  rows: Record<string, Row>,
  pulledRows: (Row | Schemas['Tombstone'])[],
): void {
  for (const row of pulledRows) {
    if ('deleted' in row) {
      delete rows[row.id];
    } else {
      rows[row.id] = row;
    }
  }
}

/** Pulls from 0 with none of the app's sync code, which is what the result is compared with. */
export async function fetchServerRows(
  { api }: Account,
  id: string,
): Promise<Rows> {
  const containers: Rows['containers'] = {};
  const fields: Rows['fields'] = {};
  const items: Record<string, Schemas['Item']> = {};
  let page: Schemas['Changes'] | undefined;
  do {
    page = await getResponseData(
      api.GET('/collections/{id}/changes', {
        params: { path: { id }, query: { since: page?.version ?? 0 } },
      }),
    );
    mergeRows(containers, page.containers);
    mergeRows(fields, page.fields);
    mergeRows(items, page.items);
  } while (page.hasMore);

  for (const item of Object.values(items)) {
    delete item.createdBy;
    delete item.updatedAt;
  }
  const { name, itemCount } = page.collection;
  return { name, itemCount, containers, fields, items };
}
