import { z } from 'zod';

import { normalizeDatePattern } from '@data/dates';
import { LIMITS } from '@data/limits';
import {
  createExactTextSchema,
  createRequiredTextSchema,
} from '@data/schemas/text';

const DECIMALS_MESSAGE = `Decimals must be a whole number from 0 to ${LIMITS.decimals}.`;

export const formatSchema = z.object({
  prefix: createExactTextSchema('Prefix', LIMITS.affixLength),
  suffix: createExactTextSchema('Suffix', LIMITS.affixLength),
  decimals: z
    .int(DECIMALS_MESSAGE)
    .min(0, DECIMALS_MESSAGE)
    .max(LIMITS.decimals, DECIMALS_MESSAGE),
  thousandsSep: z.boolean(),
  datePattern: z
    .string()
    .transform(normalizeDatePattern)
    .pipe(z.string('Date pattern can use d, M and y, as in dd/MM/yyyy.')),
  textCase: z.enum(['none', 'upper', 'lower', 'title']),
});

export const fieldLabelSchema = createRequiredTextSchema(
  'Label',
  LIMITS.fieldLabelLength,
);

/** Clears the options that do not apply to the chosen type. */
export const fieldSchema = z
  .object({
    label: fieldLabelSchema,
    type: z.enum(['string', 'number', 'date']),
    mandatory: z.boolean(),
    showInList: z.boolean(),
    searchable: z.boolean(),
    membersOnly: z.boolean(),
    isCount: z.boolean(),
    showTotal: z.boolean(),
    isDueDate: z.boolean(),
    format: formatSchema,
  })
  .transform(field => ({
    ...field,
    isCount: field.isCount && field.type === 'number',
    showTotal: field.showTotal && field.type === 'number',
    isDueDate: field.isDueDate && field.type === 'date',
  }));

export type FieldForm = z.input<typeof fieldSchema>;
