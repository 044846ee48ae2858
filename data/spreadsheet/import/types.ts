import type { FieldType } from '@data/model';

import type { BuiltInRole } from '../headers';
import type { Cell } from '../types';

/** A row that cannot be imported, or a remark on one that can. `reason` is written for the user. */
export interface RowIssue {
  rowNumber: number;
  /** `null` when the issue concerns the whole row. */
  columnLabel: string | null;
  reason: string;
}

export interface TableColumn {
  /** The index into a row's `cells`. */
  index: number;
  /** As written. Empty when the column has none. */
  header: string;
  /** A valid field label that no other column has. */
  label: string;
  /** The non-empty cells, without repeats of a string or a number, in order of appearance. */
  distinctCells: Cell[];
  filledCount: number;
  /** Declared by an exported header, or else inferred. */
  type: FieldType;
}

export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

/** A sheet divided into a header and data rows, with its cells trimmed. */
export interface Table {
  /** `null` when the sheet has no header. */
  headerRowNumber: number | null;
  /** This app wrote the file, so its paths and tags have backslash escapes. */
  isAppExport: boolean;
  /** The notation that the file's unambiguous numbers use, which settles `1,234` too. */
  numberNotationId: string | null;
  columns: TableColumn[];
  rows: TableRow[];
  errors: RowIssue[];
  warnings: RowIssue[];
}

export type ColumnTarget =
  | { kind: BuiltInRole | 'skip' }
  | { kind: 'existingField'; fieldId: string }
  | { kind: 'newField'; type: FieldType };

export interface ColumnMapping {
  column: TableColumn;
  target: ColumnTarget;
  /** The user's answer when the column can be read in more than one way. */
  notationId?: string;
}
