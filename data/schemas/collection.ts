import { z } from 'zod';

import { LIMITS } from '@data/limits';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '@data/schemas/text';

export const collectionSchema = z.object({
  name: createRequiredTextSchema('Name', LIMITS.collectionNameLength),
  description: createOptionalTextSchema(
    'Description',
    LIMITS.collectionDescriptionLength,
  ),
  icon: z.string(),
  color: z.string(),
});

export type CollectionForm = z.infer<typeof collectionSchema>;
