import { formatDate } from '@data/dates';
import { listFields } from '@data/fields';
import type {
  CollectionContent,
  Field,
  FieldValue,
  Item,
  TextCase,
} from '@data/model';
import { formatNumber, formatNumberInput } from '@data/numbers';

type FormattedField = Pick<Field, 'type' | 'format'>;

/** What an item's row shows beside its name. */
export interface RowValues {
  /** The first list-visible number field, shown on the right. */
  trailingField: Field | undefined;
  trailingText: string;
  /** The other list-visible values, in field order. */
  subtitleTexts: string[];
}

function applyTextCase(text: string, textCase: TextCase): string {
  switch (textCase) {
    case 'upper':
      return text.toUpperCase();
    case 'lower':
      return text.toLowerCase();
    case 'title':
      return text
        .toLowerCase()
        .replace(
          /(^|[\s("“/-])([^\s("“/-])/gu,
          (_, boundary: string, letter: string) =>
            boundary + letter.toUpperCase(),
        );
    case 'none':
      return text;
  }
}

function formatBareValue(
  { type, format }: FormattedField,
  value: FieldValue,
  locale: string,
): string {
  if (typeof value === 'number') {
    return formatNumber(value, format.decimals, format.thousandsSep, locale);
  }
  return type === 'date'
    ? formatDate(value, format.datePattern)
    : applyTextCase(value, format.textCase);
}

/** Returns `value` as the field displays it, or '' when it is empty. */
export function formatValue(
  field: FormattedField,
  value: FieldValue | undefined,
  locale: string,
): string {
  if (value === undefined) {
    return '';
  }
  return (
    field.format.prefix +
    formatBareValue(field, value, locale) +
    field.format.suffix
  );
}

/** Like `formatValue`, but a number with no prefix or suffix follows its label: "Portions 4". */
export function formatListValue(
  field: Field,
  value: FieldValue | undefined,
  locale: string,
): string {
  const text = formatValue(field, value, locale);
  const hasUnit = field.format.prefix !== '' || field.format.suffix !== '';
  return typeof value === 'number' && !hasUnit
    ? `${field.label} ${text}`
    : text;
}

/** Returns `value` as the initial text of its input. */
export function formatValueInput(
  value: FieldValue | undefined,
  locale: string,
): string {
  return typeof value === 'number'
    ? formatNumberInput(value, locale)
    : (value ?? '');
}

export function formatRowValues(
  item: Pick<Item, 'values'>,
  fields: CollectionContent['fields'],
  locale: string,
): RowValues {
  const visibleFields = listFields(fields).filter(field => field.showInList);
  const trailingField = visibleFields.find(field => field.type === 'number');
  const formatField = (field: Field): string =>
    formatListValue(field, item.values[field.id], locale);
  return {
    trailingField,
    trailingText: trailingField ? formatField(trailingField) : '',
    subtitleTexts: visibleFields
      .filter(field => field !== trailingField)
      .map(formatField)
      .filter(Boolean),
  };
}
