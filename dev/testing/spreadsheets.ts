/** Runs the import pipeline on files that tests write inline. */
import writeXlsxFile, {
  type Row,
} from 'write-excel-file/universal-single-thread';

import type { CollectionContent, FieldValue } from '@data/model';
import { readSheets } from '@data/spreadsheet/files/readSheets';
import { buildTable } from '@data/spreadsheet/import/buildTable';
import { findHeaderRowNumber } from '@data/spreadsheet/import/findHeaderRow';
import {
  type ImportPlan,
  planImport,
} from '@data/spreadsheet/import/planImport';
import { proposeMapping } from '@data/spreadsheet/import/proposeMapping';
import type { ColumnMapping, Table } from '@data/spreadsheet/import/types';
import {
  type ImportPreview,
  previewImport,
} from '@dev/importPreview/previewImport';

import { buildContent } from './rows';

/** The lines of a UTF-8 file, or a file's bytes. */
type TestFile = readonly string[] | Uint8Array;

export function encodeFile(file: TestFile): Uint8Array {
  return 'byteLength' in file ? file : Buffer.from(`${file.join('\n')}\n`);
}

export async function buildWorkbook(
  sheets: Record<string, Row[]>,
): Promise<Uint8Array> {
  const file = writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  );
  return new Uint8Array(await file.toArrayBuffer());
}

export function previewFile(file: TestFile): Promise<ImportPreview> {
  return previewImport(encodeFile(file), 'test.csv');
}

/** Previews a file with a name column and one column of `cells`. */
export async function previewColumn(
  cells: readonly string[],
  header = 'Value',
): Promise<
  ImportPreview['fields'][number] &
    Pick<ImportPreview, 'questions'> & { values: (FieldValue | undefined)[] }
> {
  const { fields, items, questions } = await previewFile([
    `Name\t${header}`,
    ...cells.map((cell, index) => `Item ${index}\t${cell}`),
  ]);
  const [field] = fields;
  if (!field) {
    throw new Error(`Column "${header}" was not mapped to a field.`);
  }
  const values = items.map(item => item.values[field.label]);
  return { ...field, values, questions };
}

export async function proposeFile(
  file: TestFile,
  content: CollectionContent = buildContent({}),
): Promise<{ table: Table; mappings: ColumnMapping[] }> {
  const [sheet] = await readSheets(encodeFile(file));
  const table = await buildTable(sheet, findHeaderRowNumber(sheet));
  return { table, mappings: proposeMapping(table, content) };
}

/** Plans an import into `content` with the proposed mapping. */
export async function planFile(
  file: TestFile,
  content: CollectionContent = buildContent({}),
): Promise<ImportPlan> {
  const { table, mappings } = await proposeFile(file, content);
  return planImport(table, mappings, content);
}
