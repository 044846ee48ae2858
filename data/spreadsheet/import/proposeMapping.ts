import { listFields } from '@data/fields';
import type { CollectionContent, Field } from '@data/model';
import { hasRole } from '@data/roles';

import { getCellText } from '../cells';
import {
  type BuiltInRole,
  convertHeaderToLabel,
  EXPORT_HEADERS,
  hasNameWord,
  isIdentifierHeader,
  isKnownHeader,
  normalizeHeader,
  parseTypedHeader,
  ROLE_HEADERS,
} from '../headers';
import {
  detectPathSyntax,
  parseList,
  parseTags,
  SPACED_PATH_SEPARATOR,
  TYPED_TAG_SYNTAX,
} from '../values/lists';
import type { ColumnMapping, ColumnTarget, Table, TableColumn } from './types';
import { findPathError, findTagsError } from './validation';

const SAMPLE_CELL_COUNT = 500;
const YES_OR_NO = /^(?:yes|no|y|n|true|false|x)$/i;
const LETTER = /[a-z\u00c0-\uffff]/i;
/** A URL, or one word that mixes letters and digits, such as `A-102` or a UUID. */
const CODE_OR_URL = /^(?:\w+:\/\/\S*|[\w.-]*\d[\w.-]*)$/;

export function canCreateFields({ collection }: CollectionContent): boolean {
  return hasRole(collection.role, 'ADMIN');
}

function sampleTexts(column: TableColumn): string[] {
  return column.distinctCells.slice(0, SAMPLE_CELL_COUNT).map(getCellText);
}

function isTrueOfMost(
  texts: readonly string[],
  predicate: (text: string) => boolean,
): boolean {
  return texts.filter(predicate).length * 2 > texts.length;
}

/** Returns the columns whose header names `role`, best first. */
function findByHeader(
  columns: readonly TableColumn[],
  role: BuiltInRole,
): TableColumn[] {
  const headers = columns.map(column => normalizeHeader(column.header));
  return ROLE_HEADERS[role].flatMap(roleHeader =>
    columns.filter((_, index) => headers[index] === roleHeader),
  );
}

function containsWords(column: TableColumn): boolean {
  return (
    column.type === 'string' &&
    isTrueOfMost(
      sampleTexts(column),
      text => LETTER.test(text) && !CODE_OR_URL.test(text),
    )
  );
}

function containsPaths(column: TableColumn): boolean {
  const texts = sampleTexts(column);
  const paths = texts.filter(text => SPACED_PATH_SEPARATOR.test(text));
  return (
    paths.length * 2 >= texts.length &&
    !isKnownHeader(column.header) &&
    containsWords(column) &&
    // Dimensions such as "10 cm / 4 in" have the separator too.
    !isTrueOfMost(paths, text => /^\d/.test(text))
  );
}

function findNameColumn(
  columns: readonly TableColumn[],
  rowCount: number,
): TableColumn | undefined {
  const byHeader = findByHeader(columns, 'name').filter(
    column => column.filledCount > 0,
  );
  const isMostlyFilled = (column: TableColumn): boolean =>
    column.filledCount * 2 > rowCount;
  const candidates = columns.filter(
    column =>
      isMostlyFilled(column) &&
      containsWords(column) &&
      !isIdentifierHeader(column.header) &&
      !containsPaths(column) &&
      findByHeader([column], 'container').length === 0,
  );
  const mostDistinctCount = Math.max(
    ...candidates.map(column => column.distinctCells.length),
  );
  return [
    // "Item" is often a row number beside the real name.
    ...byHeader.filter(
      column => isMostlyFilled(column) && containsWords(column),
    ),
    ...byHeader.filter(
      column => column.type === 'string' || hasNameWord(column.header),
    ),
    ...candidates.filter(column => hasNameWord(column.header)),
    ...candidates.filter(
      column => normalizeHeader(column.header) === 'description',
    ),
    ...candidates.filter(
      column => column.distinctCells.length >= mostDistinctCount * 0.8,
    ),
    ...columns.filter(
      column => column.type === 'string' && isMostlyFilled(column),
    ),
    ...columns.filter(column => column.filledCount > 0),
  ][0];
}

function findContainerColumn(
  columns: readonly TableColumn[],
): TableColumn | undefined {
  return findByHeader(columns, 'container')
    .concat(columns.filter(containsPaths))
    .find(column => {
      const texts = sampleTexts(column);
      const syntax = detectPathSyntax(texts);
      return isTrueOfMost(
        texts,
        text =>
          !YES_OR_NO.test(text) && !findPathError(parseList(text, syntax)),
      );
    });
}

function findTagsColumn(
  columns: readonly TableColumn[],
): TableColumn | undefined {
  // "Label" alone is a record label, except in Homebox's export.
  const homeboxColumns = columns.filter(({ header }) => header === 'HB.label');
  return findByHeader(columns, 'tags')
    .concat(homeboxColumns)
    .find(column =>
      isTrueOfMost(
        sampleTexts(column),
        text => !findTagsError(parseTags(text, TYPED_TAG_SYNTAX)),
      ),
    );
}

/** Removes from `unusedFields` and returns the field that `column` is named for. */
function extractMatchingField(
  column: TableColumn,
  unusedFields: Set<Field>,
): Field | undefined {
  const declared = parseTypedHeader(column.header);
  const label = convertHeaderToLabel(column.header) || column.label;
  const normalizedLabel = normalizeHeader(label);
  const fields = Array.from(unusedFields);
  const field =
    fields.find(
      other => other.label === declared?.label && other.type === declared.type,
    ) ??
    fields.find(other => other.label === label) ??
    fields.find(other => other.label === column.label) ??
    fields.find(
      other =>
        normalizedLabel !== '' &&
        normalizeHeader(other.label) === normalizedLabel,
    );
  if (field) {
    unusedFields.delete(field);
  }
  return field;
}

/** Proposes a target for each column of `table`, for an import into `content`. */
export function proposeMapping(
  table: Table,
  content: CollectionContent,
): ColumnMapping[] {
  const targets = new Map<TableColumn, ColumnTarget>();
  const listUnassigned = (): TableColumn[] =>
    table.columns.filter(column => !targets.has(column));
  const assignRole = (
    kind: BuiltInRole,
    findColumn: (columns: TableColumn[]) => TableColumn | undefined,
  ): void => {
    const isAssigned = Array.from(targets.values()).some(
      target => target.kind === kind,
    );
    const column = isAssigned ? undefined : findColumn(listUnassigned());
    if (column) {
      targets.set(column, { kind });
    }
  };

  if (table.isAppExport) {
    (Object.keys(EXPORT_HEADERS) as BuiltInRole[]).forEach(role =>
      assignRole(role, columns =>
        columns.find(({ header }) => header === EXPORT_HEADERS[role]),
      ),
    );
  }
  assignRole('name', columns => findNameColumn(columns, table.rows.length));

  const unusedFields = new Set(listFields(content.fields));
  listUnassigned().forEach(column => {
    const field = extractMatchingField(column, unusedFields);
    if (field) {
      targets.set(column, { kind: 'existingField', fieldId: field.id });
    }
  });

  if (!table.isAppExport) {
    assignRole('container', findContainerColumn);
    assignRole('tags', findTagsColumn);
    assignRole('description', columns =>
      findByHeader(columns, 'description').find(
        column => column.filledCount > 0,
      ),
    );
  }

  return table.columns.map(column => {
    const needsField = column.filledCount > 0 || table.isAppExport;
    const fallback: ColumnTarget =
      needsField && canCreateFields(content)
        ? { kind: 'newField', type: column.type }
        : { kind: 'skip' };
    return { column, target: targets.get(column) ?? fallback };
  });
}
