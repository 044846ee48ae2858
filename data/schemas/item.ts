import { z } from 'zod';

import { parseDate } from '@data/dates';
import { listFields } from '@data/fields';
import { formatValueInput } from '@data/formatting';
import { LIMITS } from '@data/limits';
import type { Field, FieldValue, Item, RowsById } from '@data/model';
import { formatNumberInput, parseNumber } from '@data/numbers';
import {
  createExactTextSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@data/schemas/text';
import { normalizeTag, normalizeTags } from '@data/tags';

/** The Item Editor's inputs. Each value is the text as typed, by field ID. */
export interface ItemForm {
  name: string;
  description: string;
  containerId: string | null;
  values: Record<string, string | undefined>;
  tags: string[];
}

export type ValidItemForm = Omit<Item, 'id' | 'photos'>;

export const itemNameSchema = createRequiredTextSchema(
  'Name',
  LIMITS.itemNameLength,
);

export const itemDescriptionSchema = createOptionalTextSchema(
  'Description',
  LIMITS.itemDescriptionLength,
);

export const tagSchema = z
  .string()
  .transform(normalizeTag)
  .pipe(createRequiredTextSchema('A tag', LIMITS.tagLength));

export const tagsSchema = z
  .array(z.string())
  .transform(normalizeTags)
  .pipe(
    z
      .array(tagSchema)
      .max(
        LIMITS.tagsPerItem,
        `An item can have up to ${LIMITS.tagsPerItem} tags.`,
      ),
  );

function createFilledValueSchema(
  { type, label, isCount }: Field,
  locale: string,
): z.ZodType<FieldValue, string> {
  switch (type) {
    case 'string':
      return createExactTextSchema(label, LIMITS.textValueLength);
    case 'date':
      return z
        .string()
        .transform(text => parseDate(text, locale))
        .pipe(z.string(`${label} must be a real date, such as 2024-03-01.`));
    case 'number':
      return z
        .string()
        .transform(text => parseNumber(text, locale))
        .pipe(
          z
            .number(
              `${label} must be a number of up to 15 digits, such as ${formatNumberInput(12.5, locale)}.`,
            )
            .refine(
              value => !isCount || value >= 0,
              `${label} can't be less than 0.`,
            ),
        );
  }
}

/** Reads the typed text of one field. Blank text gives `undefined`, unless the field is mandatory. */
export function createValueSchema(
  field: Field,
  locale: string,
): z.ZodType<FieldValue | undefined, string | undefined> {
  return z
    .string()
    .optional()
    .transform(text => text?.trim() || undefined)
    .refine(
      text => !field.mandatory || text !== undefined,
      `${field.label} is required.`,
    )
    .pipe(createFilledValueSchema(field, locale).optional());
}

export function createItemSchema(
  fields: RowsById<Field>,
  locale: string,
): z.ZodType<ValidItemForm, ItemForm> {
  const fieldList = listFields(fields);
  const valueSchemas = Object.fromEntries(
    fieldList.map(field => [field.id, createValueSchema(field, locale)]),
  );
  return z.object({
    name: itemNameSchema,
    description: itemDescriptionSchema,
    containerId: z.string().nullable(),
    values: z
      .record(z.string(), z.string().optional())
      // A field that was added while the editor is open has no key yet, and may be mandatory.
      .transform(texts =>
        Object.fromEntries(
          fieldList.map(({ id }): [string, string | undefined] => [
            id,
            texts[id] ?? '',
          ]),
        ),
      )
      .pipe(z.object(valueSchemas))
      .transform(values =>
        Object.fromEntries(
          Object.entries(values).filter(
            (entry): entry is [string, FieldValue] => entry[1] !== undefined,
          ),
        ),
      ),
    tags: tagsSchema,
  });
}

/** Returns the editor's initial inputs for `item`. */
export function createItemForm(
  item: ValidItemForm,
  fields: RowsById<Field>,
  locale: string,
): ItemForm {
  return {
    name: item.name,
    description: item.description,
    containerId: item.containerId,
    values: Object.fromEntries(
      listFields(fields).map(({ id }) => [
        id,
        formatValueInput(item.values[id], locale),
      ]),
    ),
    tags: [...item.tags],
  };
}
