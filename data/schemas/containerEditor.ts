import { z } from 'zod';

import {
  containerSchema,
  containerSeriesSchema,
} from '@data/schemas/container';

/** The container editor describes either one container or a numbered series. */
export const containerEditorSchema = z.discriminatedUnion('isSeries', [
  containerSchema.extend({
    isSeries: z.literal(false),
    first: z.string(),
    last: z.string(),
  }),
  containerSeriesSchema.safeExtend({
    isSeries: z.literal(true),
    note: z.string(),
  }),
]);

export type ContainerEditorForm = z.input<typeof containerEditorSchema>;

export type ValidContainerEditorForm = z.output<typeof containerEditorSchema>;
