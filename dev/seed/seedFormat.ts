import { z } from 'zod';

const formatSchema = z
  .object({
    prefix: z.string(),
    suffix: z.string(),
    decimals: z.number(),
    thousandsSep: z.boolean(),
    datePattern: z.string(),
    textCase: z.enum(['none', 'upper', 'lower', 'title']),
  })
  .partial();

const fieldSchema = z.object({
  label: z.string(),
  type: z.enum(['string', 'number', 'date']),
  mandatory: z.boolean().optional(),
  showInList: z.boolean().optional(),
  searchable: z.boolean().optional(),
  membersOnly: z.boolean().optional(),
  isCount: z.boolean().optional(),
  showTotal: z.boolean().optional(),
  isDueDate: z.boolean().optional(),
  format: formatSchema.optional(),
});

const containerSchema = z.object({
  path: z.array(z.string()).min(1),
  note: z.string().optional(),
});

const itemSchema = z.object({
  name: z.string(),
  description: z.string().optional(),
  containerPath: z.array(z.string()).optional(),
  /** Keyed by field label. */
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  tags: z.array(z.string()).optional(),
});

/** Checks the shape only: the server validates the values. */
export const seedCollectionSchema = z.object({
  name: z.string(),
  description: z.string().optional(),
  icon: z.string().optional(),
  color: z.string().optional(),
  fields: z.array(fieldSchema).optional(),
  /** Needed only for a container that is empty or has a note. */
  containers: z.array(containerSchema).optional(),
  items: z.array(itemSchema).optional(),
});

export type SeedField = z.infer<typeof fieldSchema>;
export type SeedItem = z.infer<typeof itemSchema>;
export type SeedCollection = z.infer<typeof seedCollectionSchema>;
