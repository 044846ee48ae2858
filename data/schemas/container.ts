import { z } from 'zod';

import { LIMITS } from '@data/limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@data/schemas/text';

const MAXIMUM_SERIES_LENGTH = 500;

/** Leaves room for a space and a number of five digits. */
const SERIES_NAME_LENGTH = LIMITS.containerNameLength - 6;

export const containerSchema = z.object({
  name: createRequiredTextSchema('Name', LIMITS.containerNameLength),
  note: createOptionalTextSchema('Note', LIMITS.containerNoteLength),
});

export type ContainerForm = z.infer<typeof containerSchema>;

function createSeriesNumberSchema(label: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d{1,5}$/, `${label} must be a whole number, such as 1.`)
    .transform(Number);
}

/** Numbered containers: "Box", 1 and 40 give the names "Box 1" to "Box 40". */
export const containerSeriesSchema = z
  .object({
    name: createRequiredTextSchema('Name', SERIES_NAME_LENGTH),
    first: createSeriesNumberSchema('From'),
    last: createSeriesNumberSchema('To'),
  })
  .refine(({ first, last }) => !(last < first), {
    path: ['last'],
    error: "To can't be less than From.",
  })
  .refine(({ first, last }) => !(last - first >= MAXIMUM_SERIES_LENGTH), {
    path: ['last'],
    error: `You can add up to ${MAXIMUM_SERIES_LENGTH} containers at once.`,
  });

export type ContainerSeries = z.output<typeof containerSeriesSchema>;

export function listSeriesNames({
  name,
  first,
  last,
}: ContainerSeries): string[] {
  return Array.from(
    { length: last - first + 1 },
    (_, index) => `${name} ${first + index}`,
  );
}
