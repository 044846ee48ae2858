/** The server runs the same cases, so the two validations cannot drift apart. */
import { readFileSync } from 'node:fs';

import { isCalendarDate } from '@data/dates';
import { isStorableNumber } from '@data/numbers';
import { collectionSchema } from '@data/schemas/collection';
import { containerSchema } from '@data/schemas/container';
import { fieldLabelSchema, formatSchema } from '@data/schemas/field';
import {
  createValueSchema,
  itemDescriptionSchema,
  itemNameSchema,
  tagSchema,
} from '@data/schemas/item';
import { buildField } from '@dev/testing/rows';

const createCheck = schema => value => schema.safeParse(value).success;

const CHECKS = {
  collectionName: createCheck(collectionSchema.shape.name),
  collectionDescription: createCheck(collectionSchema.shape.description),
  containerName: createCheck(containerSchema.shape.name),
  containerNote: createCheck(containerSchema.shape.note),
  fieldLabel: createCheck(fieldLabelSchema),
  itemName: createCheck(itemNameSchema),
  itemDescription: createCheck(itemDescriptionSchema),
  textValue: createCheck(createValueSchema(buildField('text'), 'en-US')),
  numberValue: value => typeof value === 'number' && isStorableNumber(value),
  dateValue: value => typeof value === 'string' && isCalendarDate(value),
  tag: value => tagSchema.safeParse(value).data === value,
  affix: createCheck(formatSchema.shape.prefix),
  decimals: createCheck(formatSchema.shape.decimals),
};

const cases = JSON.parse(
  readFileSync('server/testdata/validation-cases.json', 'utf8'),
);

it.each(cases)('$rule: $name', ({ rule, value, valid }) => {
  const expandedValue =
    typeof value?.repeat === 'string'
      ? value.repeat.repeat(value.count)
      : value;
  expect(CHECKS[rule](expandedValue)).toBe(valid);
});
