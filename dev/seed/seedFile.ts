import fs from 'node:fs/promises';

import { z } from 'zod';

import type { SeedCollection } from './seedFormat';
import { seedCollectionSchema } from './seedFormat';

export async function readSeedFile(filePath: string): Promise<SeedCollection> {
  const text = await fs.readFile(filePath, 'utf8');
  try {
    return seedCollectionSchema
      .required({ items: true })
      .parse(JSON.parse(text));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error;
    throw new Error(`${filePath} is not in the seed format:\n${reason}`, {
      cause: error,
    });
  }
}
