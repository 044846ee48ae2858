import {
  type Checkpoint,
  forEachInChunks,
  holdProgress,
  scaleCheckpoint,
} from '@data/checkpoint';
import { listFields } from '@data/fields';
import { memoizeByValue } from '@data/memoize';
import type { CollectionContent, Field, FieldValue, Item } from '@data/model';
import { getPath } from '@data/tree';

import { normalizeCellText } from '../cells';
import {
  convertHeaderToLabel,
  EXPORT_HEADERS,
  formatTypedHeader,
  parseTypedHeader,
} from '../headers';
import { collectCells, inferFieldType } from '../values/inference';
import { formatPath, formatTags } from '../values/lists';

export interface ExportRows {
  headers: string[];
  /** The indexes of the columns that hold calendar dates. */
  dateColumnIndexes: Set<number>;
  /** An empty cell is `''`. */
  rows: FieldValue[][];
}

const { name, description, container, tags, id } = EXPORT_HEADERS;
const LEADING_HEADERS = [name, description, container, tags];

/** Returns the label, with the type added where the label and values alone would be misread. */
async function getFieldHeader(
  field: Field,
  fields: readonly Field[],
  items: readonly Item[],
  checkpoint: Checkpoint,
): Promise<string> {
  const { label, type } = field;
  const { distinctCells } = await collectCells(
    items,
    item => {
      const value = item.values[field.id] ?? '';
      return typeof value === 'string' ? normalizeCellText(value) : value;
    },
    checkpoint,
  );
  const isMisread =
    Object.values(EXPORT_HEADERS).includes(label) ||
    fields.some(other => other !== field && other.label === label) ||
    parseTypedHeader(label) !== null ||
    convertHeaderToLabel(label) !== label ||
    (await inferFieldType(label, distinctCells, checkpoint)) !== type;
  return isMisread ? formatTypedHeader(label, type) : label;
}

export async function buildExportRows(
  content: CollectionContent,
  items: readonly Item[],
  checkpoint: Checkpoint,
): Promise<ExportRows> {
  const fields = listFields(content.fields);
  const fieldHeaders: string[] = [];
  const dateColumnIndexes = new Set<number>();
  for (const [index, field] of fields.entries()) {
    const fieldCheckpoint = holdProgress(checkpoint, index / fields.length / 2);
    fieldHeaders.push(
      await getFieldHeader(field, fields, items, fieldCheckpoint),
    );
    if (field.type === 'date') {
      dateColumnIndexes.add(LEADING_HEADERS.length + index);
    }
  }

  const formatContainerPath = memoizeByValue(containerId =>
    formatPath(
      getPath(content.containers, containerId).map(({ name }) => name),
    ),
  );
  const rows: FieldValue[][] = [];
  await forEachInChunks(items, scaleCheckpoint(checkpoint, 0.5, 1), item => {
    rows.push([
      item.name,
      item.description,
      formatContainerPath(item.containerId ?? ''),
      formatTags(item.tags),
      ...fields.map(field => item.values[field.id] ?? ''),
      item.id,
    ]);
  });
  return {
    headers: [...LEADING_HEADERS, ...fieldHeaders, id],
    dateColumnIndexes,
    rows,
  };
}
