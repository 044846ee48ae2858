import {
  type Checkpoint,
  scaleCheckpoint,
  skipCheckpoint,
} from '@data/checkpoint';
import type { CollectionContent, Item } from '@data/model';

import type { FileFormat } from '../types';
import { buildExportRows } from './buildExportRows';
import { writeCsv } from './writeCsv';
import { writeXlsx } from './writeXlsx';

export const MIME_TYPES: Record<FileFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Returns a file with one row for each of `items`, in that order. */
export async function exportItems(
  content: CollectionContent,
  items: readonly Item[],
  format: FileFormat,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<Uint8Array> {
  const rows = await buildExportRows(
    content,
    items,
    scaleCheckpoint(checkpoint, 0, 0.2),
  );
  const writeFile = format === 'csv' ? writeCsv : writeXlsx;
  return writeFile(rows, scaleCheckpoint(checkpoint, 0.2, 1));
}
