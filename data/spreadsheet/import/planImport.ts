import {
  type Checkpoint,
  forEachInChunks,
  scaleCheckpoint,
  skipCheckpoint,
} from '@data/checkpoint';
import { createBlankItem } from '@data/defaults';
import {
  draftContainerCreate,
  draftFieldCreate,
  draftItemCreate,
  draftItemUpdate,
} from '@data/edits/drafts';
import type { EditDraft } from '@data/edits/types';
import { generateId } from '@data/ids';
import { LIMITS } from '@data/limits';
import type { CollectionContent, Container, Field, Item } from '@data/model';
import { getItem } from '@data/shards';

import type { BuiltInRole } from '../headers';
import { chooseListFields } from './chooseListFields';
import { ContainerResolver } from './ContainerResolver';
import {
  type ColumnQuestion,
  type FieldColumn,
  resolveFieldColumns,
} from './fieldColumns';
import { mergeRow } from './mergeRow';
import { createRowReader } from './rowReader';
import type { ColumnMapping, RowIssue, Table } from './types';
import { findTextError } from './validation';

const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** What an import would do. Nothing is written until its `drafts` are saved. */
export interface ImportPlan {
  drafts: EditDraft[];
  /** The items as they would be, in the order of their rows. */
  items: Item[];
  fieldColumns: FieldColumn[];
  newFields: Field[];
  newContainers: Container[];
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** The reasons why rows are left out, by row number. A row can have several. */
  errors: RowIssue[];
  rejectedCount: number;
  warnings: RowIssue[];
  /** Answered questions too, so that the user can change an answer. */
  questions: ColumnQuestion[];
}

type ItemPlan = Pick<
  ImportPlan,
  'drafts' | 'items' | 'createdCount' | 'updatedCount' | 'errors' | 'warnings'
>;

async function planItems(
  table: Table,
  mappings: readonly ColumnMapping[],
  fieldColumns: readonly FieldColumn[],
  content: CollectionContent,
  containers: ContainerResolver,
  checkpoint: Checkpoint,
): Promise<ItemPlan> {
  const plan: ItemPlan = {
    drafts: [],
    items: [],
    createdCount: 0,
    updatedCount: 0,
    errors: [...table.errors],
    warnings: [...table.warnings],
  };
  const readRow = createRowReader(table, mappings, fieldColumns);
  const mappedFieldIds = new Set(fieldColumns.map(({ field }) => field.id));
  const rowNumbersByItem = new Map<Item, number>();
  const findLabel = (kind: BuiltInRole): string | null =>
    mappings.find(({ target }) => target.kind === kind)?.column.label ?? null;

  await forEachInChunks(table.rows, checkpoint, row => {
    const { rowNumber } = row;
    const { values, errors } = readRow(row);
    const storedItem = UUID.test(values.sourceId)
      ? getItem(content, values.sourceId)
      : undefined;
    const item = mergeRow(
      storedItem ?? createBlankItem(generateId()),
      values,
      mappedFieldIds,
    );

    const descriptionError = findTextError(
      values.fullName
        ? 'The description, with the full name,'
        : 'The description',
      item.description,
      LIMITS.itemDescriptionLength,
    );
    if (descriptionError !== null) {
      const columnLabel = findLabel('description') ?? findLabel('name');
      errors.push({ rowNumber, columnLabel, reason: descriptionError });
    }
    const earlierRowNumber = storedItem && rowNumbersByItem.get(storedItem);
    if (earlierRowNumber !== undefined) {
      const reason = `Row ${earlierRowNumber} has the same ID. Clear this cell to add the row as a new item.`;
      errors.push({ rowNumber, columnLabel: findLabel('id'), reason });
    }
    if (errors.length > 0) {
      plan.errors.push(...errors);
      return;
    }

    if (values.fullName) {
      const reason = `The name is shortened to ${LIMITS.itemNameLength} characters. The description has it in full.`;
      plan.warnings.push({ rowNumber, columnLabel: findLabel('name'), reason });
    }
    if (values.path) {
      item.containerId = containers.resolvePath(values.path, item.containerId);
    }
    const { id, photos, ...input } = item;
    plan.items.push(item);
    if (storedItem) {
      const updates = draftItemUpdate(storedItem, input);
      rowNumbersByItem.set(storedItem, rowNumber);
      plan.drafts.push(...updates);
      plan.updatedCount += updates.length;
    } else {
      plan.drafts.push(...draftItemCreate(id, input));
      plan.createdCount += 1;
    }
  });
  return plan;
}

function listNewFields(
  fieldColumns: readonly FieldColumn[],
  content: CollectionContent,
  rowCount: number,
): Field[] {
  const newColumns = fieldColumns.filter(({ isNewField }) => isNewField);
  const hasFields = Object.keys(content.fields).length > 0;
  const listFields = chooseListFields(hasFields ? [] : newColumns, rowCount);
  return newColumns.map(({ field }) => ({
    ...field,
    showInList: listFields.has(field),
  }));
}

function sortByRow(issues: RowIssue[]): RowIssue[] {
  return issues.sort((left, right) => left.rowNumber - right.rowNumber);
}

/** Plans the import of `table` into `content`, which is empty for a new collection. */
export async function planImport(
  table: Table,
  mappings: readonly ColumnMapping[],
  content: CollectionContent,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<ImportPlan> {
  const fieldColumns = await resolveFieldColumns(
    table,
    mappings,
    content,
    scaleCheckpoint(checkpoint, 0, 0.2),
  );
  const containers = new ContainerResolver(
    content.containers,
    table.isAppExport,
  );
  const itemPlan = await planItems(
    table,
    mappings,
    fieldColumns,
    content,
    containers,
    scaleCheckpoint(checkpoint, 0.2, 1),
  );
  const newFields = listNewFields(fieldColumns, content, table.rows.length);
  const newContainers = containers.createdContainers;
  const { items, createdCount, updatedCount, errors, warnings } = itemPlan;
  return {
    drafts: [
      newFields.flatMap(({ id, ...input }) => draftFieldCreate(id, input)),
      newContainers.flatMap(({ id, ...input }) =>
        draftContainerCreate(id, input),
      ),
      itemPlan.drafts,
    ].flat(),
    items,
    fieldColumns,
    newFields,
    newContainers,
    createdCount,
    updatedCount,
    unchangedCount: items.length - createdCount - updatedCount,
    errors: sortByRow(errors),
    rejectedCount: new Set(errors.map(error => error.rowNumber)).size,
    warnings: sortByRow(warnings),
    questions: fieldColumns.flatMap(({ question }) => question ?? []),
  };
}
