import { LIMITS } from '@data/limits';
import type { FieldValue } from '@data/model';

import { getCellText } from '../cells';
import type { BuiltInRole } from '../headers';
import {
  detectPathSyntax,
  EXPORTED_PATH_SYNTAX,
  EXPORTED_TAG_SYNTAX,
  parseList,
  parseTags,
  TYPED_TAG_SYNTAX,
} from '../values/lists';
import type { FieldColumn } from './fieldColumns';
import { shortenText } from './shortenText';
import type {
  ColumnMapping,
  RowIssue,
  Table,
  TableColumn,
  TableRow,
} from './types';
import { findPathError, findTagsError, findTextError } from './validation';

const MAX_QUOTED_LENGTH = 40;

/** One row's values. A property is `undefined` when no column supplies it. */
export interface RowValues {
  sourceId: string;
  name: string;
  /** The name as written, when it had to be shortened. */
  fullName?: string;
  description?: string;
  path?: string[];
  tags?: string[];
  /** By field ID, for the non-empty cells. */
  values: Record<string, FieldValue>;
}

export interface RowResult {
  values: RowValues;
  /** When there is one, `values` is incomplete. */
  errors: RowIssue[];
}

function readText(row: TableRow, column: TableColumn | undefined): string {
  return column ? getCellText(row.cells[column.index] ?? '') : '';
}

function findValueError(
  { field }: FieldColumn,
  text: string,
  value: FieldValue | undefined,
): string | null {
  if (field.type === 'string') {
    return findTextError('A value', text, LIMITS.textValueLength);
  }
  if (value === undefined) {
    const expected = field.type === 'number' ? 'a number' : 'a real date';
    return `“${shortenText(text, MAX_QUOTED_LENGTH)}” isn't ${expected}.`;
  }
  return field.isCount && Number(value) < 0
    ? "A count can't be less than 0."
    : null;
}

/** Returns a function that converts and validates one row of `table`. */
export function createRowReader(
  table: Table,
  mappings: readonly ColumnMapping[],
  fieldColumns: readonly FieldColumn[],
): (row: TableRow) => RowResult {
  const listColumns = (role: BuiltInRole): TableColumn[] =>
    mappings
      .filter(({ target }) => target.kind === role)
      .map(({ column }) => column);
  const [idColumn] = listColumns('id');
  const [nameColumn] = listColumns('name');
  const descriptionColumns = listColumns('description');
  const tagColumns = listColumns('tags');
  const tagSyntax = table.isAppExport ? EXPORTED_TAG_SYNTAX : TYPED_TAG_SYNTAX;
  const pathColumns = listColumns('container').map(column => ({
    column,
    syntax: table.isAppExport
      ? EXPORTED_PATH_SYNTAX
      : detectPathSyntax(column.distinctCells.map(getCellText)),
  }));

  return row => {
    const errors: RowIssue[] = [];
    const addError = (
      column: TableColumn | undefined,
      reason: string | null,
    ): void => {
      if (reason !== null) {
        const columnLabel = column?.label ?? null;
        errors.push({ rowNumber: row.rowNumber, columnLabel, reason });
      }
    };

    const fullName = readText(row, nameColumn);
    const name = shortenText(fullName, LIMITS.itemNameLength);
    const result: RowValues = {
      sourceId: readText(row, idColumn),
      name,
      values: {},
    };
    addError(
      nameColumn,
      name === ''
        ? 'The name is empty.'
        : findTextError('The name', name, LIMITS.itemNameLength),
    );
    if (name !== fullName) {
      result.fullName = fullName;
    }

    if (descriptionColumns.length > 0) {
      result.description = descriptionColumns
        .map(column => readText(row, column))
        .filter(Boolean)
        .join('\n\n');
    }
    if (pathColumns.length > 0) {
      result.path = pathColumns.flatMap(({ column, syntax }) => {
        const names = parseList(readText(row, column), syntax);
        addError(column, findPathError(names));
        return names;
      });
    }
    if (tagColumns.length > 0) {
      const text = tagColumns.map(column => readText(row, column)).join(' ,');
      result.tags = parseTags(text, tagSyntax);
      addError(tagColumns[0], findTagsError(result.tags));
    }

    fieldColumns.forEach(fieldColumn => {
      const { column, field, parsedCells } = fieldColumn;
      const cell = row.cells[column.index] ?? '';
      if (cell !== '') {
        const text = getCellText(cell);
        const value = parsedCells ? parsedCells.get(cell) : text;
        addError(column, findValueError(fieldColumn, text, value));
        result.values[field.id] = value ?? text;
      }
    });
    return { values: result, errors };
  };
}
