import type { Item } from '@data/model';
import { formatQuantity } from '@data/numbers';

/** Returns the quoted name of a single item, or the count of several. */
export function describeItems(items: readonly Item[], locale: string): string {
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? `“${firstItem.name}”`
    : formatQuantity(items.length, 'item', locale);
}
