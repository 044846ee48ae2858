import { z } from 'zod';

import type { Field, FieldValue } from '@data/model';
import { createValueSchema } from '@data/schemas/item';

/** The bounds as typed. */
export interface RangeForm {
  minimum?: string;
  maximum?: string;
}

export interface Range {
  minimum?: FieldValue;
  maximum?: FieldValue;
}

/** Reads the bounds of a number or date filter. Either may be blank, but not both. */
export function createRangeSchema(
  field: Field,
  locale: string,
): z.ZodType<Range, RangeForm> {
  const createBoundSchema = (
    label: string,
  ): ReturnType<typeof createValueSchema> =>
    createValueSchema({ ...field, label, mandatory: false }, locale);
  return z
    .object({
      minimum: createBoundSchema('From'),
      maximum: createBoundSchema('To'),
    })
    .refine(
      ({ minimum, maximum }) => minimum !== undefined || maximum !== undefined,
      { path: ['minimum'], error: 'Fill in From, To or both.' },
    )
    .refine(
      ({ minimum, maximum }) =>
        minimum === undefined || maximum === undefined || minimum <= maximum,
      {
        path: ['maximum'],
        error: `To can't be ${field.type === 'date' ? 'before' : 'less than'} From.`,
      },
    );
}

/** Reads one value of `field` that must not be blank, for a filter or a bulk change. */
export function createSingleValueSchema(
  field: Field,
  locale: string,
): z.ZodType<{ value?: FieldValue }, { value?: string }> {
  return z.object({
    value: createValueSchema({ ...field, mandatory: true }, locale),
  });
}
