import { z } from 'zod';

import { LIMITS } from '@data/limits';
import { createRequiredTextSchema } from '@data/schemas/text';
import { countCodePoints } from '@data/text';

export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Email is required.')
  .regex(z.regexes.unicodeEmail, 'Email must look like name@example.com.');

export const displayNameSchema = createRequiredTextSchema(
  'Name',
  LIMITS.displayNameLength,
);

export const currentPasswordSchema = z.string().min(1, 'Password is required.');

export const newPasswordSchema = z
  .string()
  .refine(
    password => countCodePoints(password) >= LIMITS.minimumPasswordLength,
    `Password needs at least ${LIMITS.minimumPasswordLength} characters.`,
  )
  .refine(
    password =>
      new TextEncoder().encode(password).length <= LIMITS.passwordByteLength,
    `Password is too long. Use up to ${LIMITS.passwordByteLength} plain letters, or fewer with accents or emoji.`,
  );

export const codeSchema = z
  .string()
  .transform(text => text.replace(/\s/g, ''))
  .pipe(
    z
      .string()
      .regex(
        new RegExp(`^\\d{${CODE_LENGTH}}$`),
        `Code must be the ${CODE_LENGTH} digits from the email.`,
      ),
  );
