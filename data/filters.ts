import { isIncomplete } from '@data/fields';
import type { Field, FieldValue, Item, RowsById } from '@data/model';
import { foldText } from '@data/text';

export type ItemFilter =
  /** For a number or date field. The bounds are inclusive, and an absent one is open. */
  | {
      type: 'range';
      fieldId: string;
      minimum?: FieldValue;
      maximum?: FieldValue;
    }
  /** For a text field: the whole value, ignoring case and accents. */
  | { type: 'value'; fieldId: string; text: string }
  | { type: 'incomplete' };

function createPredicate(
  filter: ItemFilter,
  fields: RowsById<Field>,
): (item: Item) => boolean {
  if (filter.type === 'incomplete') {
    return item => isIncomplete(item, fields);
  }
  if (filter.type === 'value') {
    const expectedText = foldText(filter.text.trim());
    return item =>
      foldText(String(item.values[filter.fieldId] ?? '')) === expectedText;
  }
  const { fieldId, minimum, maximum } = filter;
  return item => {
    const value = item.values[fieldId];
    return (
      value !== undefined &&
      (minimum === undefined || value >= minimum) &&
      (maximum === undefined || value <= maximum)
    );
  };
}

/** Returns the items that pass all `filters`. A filter on a deleted field is ignored. */
export function filterItems(
  items: readonly Item[],
  filters: readonly ItemFilter[],
  fields: RowsById<Field>,
): readonly Item[] {
  return filters
    .filter(filter => filter.type === 'incomplete' || filter.fieldId in fields)
    .reduce(
      (remainingItems, filter) =>
        remainingItems.filter(createPredicate(filter, fields)),
      items,
    );
}
