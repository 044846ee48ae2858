/** Resolves the columns that are mapped to fields: the field itself, and how its cells convert. */
import type { Checkpoint } from '@data/checkpoint';
import { createBlankField } from '@data/defaults';
import { getNextFieldOrder } from '@data/fields';
import { generateId } from '@data/ids';
import type { CollectionContent, Field, FieldValue } from '@data/model';

import { isPrivateHeader } from '../headers';
import type { Cell } from '../types';
import { getUnit, inferNumberFormat } from '../values/inference';
import {
  createNotationQuestion,
  DATE_NOTATIONS,
  DAY_NUMBER_NOTATION,
  findBestReadings,
  type NotationQuestion,
  NUMBER_NOTATIONS,
  type ParsedValue,
  type Reading,
} from '../values/notations';
import type { ParsedNumber } from '../values/numbers';
import { claimLabel } from './columns';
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

function findReadings(
  table: Table,
  { distinctCells }: TableColumn,
  type: 'number' | 'date',
): Reading[] {
  if (type === 'date') {
    return findBestReadings(distinctCells, [
      ...DATE_NOTATIONS,
      DAY_NUMBER_NOTATION,
    ]);
  }
  const readings = findBestReadings(distinctCells, NUMBER_NOTATIONS);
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

function resolveFieldColumn(
  table: Table,
  { column, notationId }: ColumnMapping,
  field: Field,
  isNewField: boolean,
): FieldColumn {
  if (field.type === 'string') {
    return { column, field, isNewField };
  }
  const readings = findReadings(table, column, field.type);
  const question =
    readings.length > 1
      ? {
          ...createNotationQuestion(column.distinctCells, readings),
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
  column.distinctCells.forEach((cell, index) => {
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
    await checkpoint(index / mappings.length);
    const { column, target } = mapping;
    const existingField =
      target.kind === 'existingField' && content.fields[target.fieldId];
    if (existingField) {
      fieldColumns.push(
        resolveFieldColumn(table, mapping, existingField, false),
      );
    } else if (target.kind === 'newField') {
      const field = {
        ...createBlankField(generateId()),
        label: claimLabel(column.label, usedLabels),
        type: target.type,
        membersOnly: isPrivateHeader(column.header),
        order: nextOrder++,
      };
      fieldColumns.push(resolveFieldColumn(table, mapping, field, true));
    }
  }
  return fieldColumns;
}
