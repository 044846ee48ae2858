import {
  type Checkpoint,
  forEachInChunks,
  skipCheckpoint,
} from '@data/checkpoint';
import { createBlankCollection } from '@data/defaults';
import { generateId } from '@data/ids';
import type { Container, Field, FieldValue, Item, RowsById } from '@data/model';
import { createEmptyContent } from '@data/shards';
import { SpreadsheetFileError } from '@data/spreadsheet/files/limits';
import { readSheets } from '@data/spreadsheet/files/readSheets';
import { buildTable } from '@data/spreadsheet/import/buildTable';
import { proposeCollectionName } from '@data/spreadsheet/import/collectionName';
import { findHeaderRowNumber } from '@data/spreadsheet/import/findHeaderRow';
import { planImport } from '@data/spreadsheet/import/planImport';
import { proposeMapping } from '@data/spreadsheet/import/proposeMapping';
import { proposeSheet } from '@data/spreadsheet/import/proposeSheet';
import type { RowIssue } from '@data/spreadsheet/import/types';
import { getPath } from '@data/tree';

interface PreviewItem {
  name: string;
  description: string;
  containerPath: string[];
  /** Keyed by field label. */
  values: Record<string, FieldValue>;
  tags: readonly string[];
}

interface PreviewIssue {
  row: number;
  column: string | null;
  reason: string;
}

/** A collection in seed format, with what the import screen would list beside it. */
export interface ImportPreview {
  name: string;
  description: string;
  fields: Omit<Field, 'id' | 'order'>[];
  items: PreviewItem[];
  errors: PreviewIssue[];
  warnings: PreviewIssue[];
  questions: { column: string; example: string; options: string[] }[];
}

function formatIssue({
  rowNumber,
  columnLabel,
  reason,
}: RowIssue): PreviewIssue {
  return { row: rowNumber, column: columnLabel, reason };
}

function formatItem(
  item: Item,
  fields: readonly Field[],
  containers: RowsById<Container>,
): PreviewItem {
  return {
    name: item.name,
    description: item.description,
    containerPath: getPath(containers, item.containerId).map(
      ({ name }) => name,
    ),
    values: Object.fromEntries(
      fields.flatMap(({ id, label }) => {
        const value = item.values[id];
        return value === undefined ? [] : [[label, value]];
      }),
    ),
    tags: item.tags,
  };
}

/** Returns the default proposal for importing a file as a new collection. */
export async function previewImport(
  bytes: Uint8Array,
  fileName: string,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<ImportPreview> {
  const sheet = proposeSheet(await readSheets(bytes, checkpoint));
  const table = await buildTable(sheet, findHeaderRowNumber(sheet), checkpoint);
  if (table.rows.length + table.errors.length === 0) {
    throw new SpreadsheetFileError('empty');
  }
  const content = createEmptyContent(createBlankCollection(generateId()));
  const plan = await planImport(
    table,
    proposeMapping(table, content),
    content,
    checkpoint,
  );
  const containers = Object.fromEntries(
    plan.newContainers.map(container => [container.id, container]),
  );
  const items: PreviewItem[] = [];
  await forEachInChunks(plan.items, checkpoint, item =>
    items.push(formatItem(item, plan.newFields, containers)),
  );
  return {
    name: proposeCollectionName(fileName),
    description: '',
    fields: plan.newFields.map(({ id, order, ...field }) => field),
    items,
    errors: plan.errors.map(formatIssue),
    warnings: plan.warnings.map(formatIssue),
    questions: plan.questions.map(({ column, example, options }) => ({
      column: column.label,
      example,
      options: options.map(option => option.label),
    })),
  };
}
