import { z } from 'zod';

import { countCodePoints, isStorableText } from '@data/text';

/** Text as typed, without trimming. Each message names the input by `label`. */
export function createExactTextSchema(
  label: string,
  maximumLength: number,
): z.ZodString {
  return z
    .string()
    .refine(
      text => countCodePoints(text) <= maximumLength,
      `${label} can have up to ${maximumLength} characters.`,
    )
    .refine(isStorableText, `${label} has a character that can't be saved.`);
}

/** Trimmed text that may be empty. */
export function createOptionalTextSchema(
  label: string,
  maximumLength: number,
): z.ZodType<string, string> {
  return z.string().trim().pipe(createExactTextSchema(label, maximumLength));
}

/** Trimmed text that is not empty. */
export function createRequiredTextSchema(
  label: string,
  maximumLength: number,
): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, `${label} is required.`)
    .pipe(createExactTextSchema(label, maximumLength));
}
