/** Resolves the columns that are mapped to fields: the field itself, and how its cells convert. */
import {
  type Checkpoint,
  forEachInChunks,
  holdProgress,
} from '@data/checkpoint';
import { createBlankField } from '@data/defaults';
import { getNextFieldOrder } from '@data/fields';
import { generateId } from '@data/ids';
import type { CollectionContent, Field, FieldValue } from '@data/model';

import { isPrivateHeader } from '../headers';
import type { Cell } from '../types';
import { getUnit, inferNumberFormat } from '../values/inference';
import {
  DATE_NOTATIONS,
  DAY_NUMBER_NOTATION,
  NUMBER_NOTATIONS,
  type ParsedValue,
} from '../values/notations';
import type { ParsedNumber } from '../values/numbers';
import {
  createNotationQuestion,
  findBestReadings,
  type NotationQuestion,
  type Reading,
} from '../values/readings';
import { reserveLabel } from './columns';
import type { ColumnMapping, Table, TableColumn } from './types';

export interface ColumnQuestion extends NotationQuestion {
  column: TableColumn;
  /** The chosen option, if the user has answered. */
  notationId?: string;
}

export interface FieldColumn {
  column: TableColumn;
  field: Field;
  isNewField: boolean;
  question?: ColumnQuestion;
  /** The value of each valid cell of a number or date field. Absent for text. */
  parsedCells?: Map<Cell, FieldValue>;
  /** What the conversion drops, in the user's words. */
  warning?: string;
}

async function findReadings(
  table: Table,
  { distinctCells }: TableColumn,
  type: 'number' | 'date',
  checkpoint: Checkpoint,
): Promise<Reading[]> {
  if (type === 'date') {
    return findBestReadings(
      distinctCells,
      [...DATE_NOTATIONS, DAY_NUMBER_NOTATION],
      checkpoint,
    );
  }
  const readings = await findBestReadings(
    distinctCells,
    NUMBER_NOTATIONS,
    checkpoint,
  );
  const fileReading = readings.find(
    ({ notation }) => notation.id === table.numberNotationId,
  );
  return fileReading ? [fileReading] : readings;
}

function isParsedNumber(parsed: ParsedValue | null): parsed is ParsedNumber {
  return typeof parsed?.value === 'number';
}

function describeLoss({ results }: Reading, field: Field): string | undefined {
  if (results.some(parsed => parsed && 'hasTime' in parsed && parsed.hasTime)) {
    return 'A date has no time of day, so the times are left out.';
  }
  const otherUnit = results
    .filter(isParsedNumber)
    .map(getUnit)
    .find(unit => unit !== '' && unit !== getUnit(field.format));
  return otherUnit && `Only the numbers are kept, without “${otherUnit}”.`;
}

async function resolveFieldColumn(
  table: Table,
  { column, notationId }: ColumnMapping,
  field: Field,
  isNewField: boolean,
  checkpoint: Checkpoint,
): Promise<FieldColumn> {
  if (field.type === 'string') {
    return { column, field, isNewField };
  }
  const readings = await findReadings(table, column, field.type, checkpoint);
  const question =
    readings.length > 1
      ? {
          ...(await createNotationQuestion(
            column.distinctCells,
            readings,
            checkpoint,
          )),
          column,
          notationId,
        }
      : undefined;
  const reading = question
    ? readings.find(({ notation }) => notation.id === notationId)
    : readings[0];
  if (!reading) {
    // Until the question is answered, the cells stay as they were written.
    return {
      column,
      field: { ...field, type: 'string' },
      isNewField,
      question,
    };
  }

  const parsedCells = new Map<Cell, FieldValue>();
  await forEachInChunks(column.distinctCells, checkpoint, (cell, index) => {
    const parsed = reading.results[index];
    if (parsed) {
      parsedCells.set(cell, parsed.value);
    }
  });
  const format =
    isNewField && field.type === 'number'
      ? inferNumberFormat(column.header, reading.results.filter(isParsedNumber))
      : field.format;
  const formattedField = { ...field, format };
  const warning = describeLoss(reading, formattedField);
  return {
    column,
    field: formattedField,
    isNewField,
    question,
    parsedCells,
    warning,
  };
}

export async function resolveFieldColumns(
  table: Table,
  mappings: readonly ColumnMapping[],
  content: CollectionContent,
  checkpoint: Checkpoint,
): Promise<FieldColumn[]> {
  const fieldColumns: FieldColumn[] = [];
  const usedLabels = new Set(
    Object.values(content.fields).map(field => field.label.toLowerCase()),
  );
  let nextOrder = getNextFieldOrder(content.fields);
  for (const [index, mapping] of mappings.entries()) {
    const columnCheckpoint = holdProgress(checkpoint, index / mappings.length);
    const { column, target } = mapping;
    const existingField =
      target.kind === 'existingField' && content.fields[target.fieldId];
    if (existingField) {
      fieldColumns.push(
        await resolveFieldColumn(
          table,
          mapping,
          existingField,
          false,
          columnCheckpoint,
        ),
      );
    } else if (target.kind === 'newField') {
      const field = {
        ...createBlankField(generateId()),
        label: reserveLabel(column.label, usedLabels),
        type: target.type,
        membersOnly: isPrivateHeader(column.header),
        order: nextOrder++,
      };
      fieldColumns.push(
        await resolveFieldColumn(table, mapping, field, true, columnCheckpoint),
      );
    }
  }
  return fieldColumns;
}
