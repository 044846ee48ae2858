import { formatDate } from '@data/dates';
import type { ItemFilter } from '@data/filters';
import { formatValue } from '@data/formatting';
import type { Field, FieldValue, Item, RowsById } from '@data/model';
import { formatNumberInput, formatQuantity } from '@data/numbers';
import { computeTotals } from '@data/totals';

/** Returns the quoted name of a single item, or the count of several. */
export function describeItems(items: readonly Item[], locale: string): string {
  const [firstItem] = items;
  return firstItem && items.length === 1
    ? `“${firstItem.name}”`
    : formatQuantity(items.length, 'item', locale);
}

/** Returns one text, such as "Value €1,336.90", for each field that shows a total. */
export function describeTotals(
  items: readonly Item[],
  fields: RowsById<Field>,
  locale: string,
): string[] {
  return computeTotals(items, fields).map(
    ({ field, sum }) => `${field.label} ${formatValue(field, sum, locale)}`,
  );
}

/** A field's own format could round a bound, or hide a date's day. */
function formatBound(field: Field, value: FieldValue, locale: string): string {
  return typeof value === 'number'
    ? field.format.prefix +
        formatNumberInput(value, locale) +
        field.format.suffix
    : formatDate(value);
}

/** Returns `undefined` for a filter whose field was deleted. */
export function describeFilter(
  filter: ItemFilter,
  fields: RowsById<Field>,
  locale: string,
): string | undefined {
  if (filter.type === 'incomplete') {
    return 'Incomplete';
  }
  const field = fields[filter.fieldId];
  if (!field) {
    return undefined;
  }
  if (filter.type === 'value') {
    return `${field.label}: ${filter.text}`;
  }
  const [minimum, maximum] = [filter.minimum, filter.maximum].map(bound =>
    bound === undefined ? undefined : formatBound(field, bound, locale),
  );
  if (minimum === undefined) {
    return `${field.label}: up to ${maximum}`;
  }
  if (maximum === undefined) {
    return `${field.label}: from ${minimum}`;
  }
  return minimum === maximum
    ? `${field.label}: ${minimum}`
    : `${field.label}: ${minimum} to ${maximum}`;
}
