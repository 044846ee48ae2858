export type FileFormat = 'csv' | 'xlsx';

/** Text that the file marks as text, such as `="0140"`. Inference keeps it as text. */
export interface LiteralText {
  literal: string;
}

/** An XLSX number whose format has a unit or decimals, such as 15%. */
export interface FormattedNumber {
  /** With its unit and a decimal point. */
  numberText: string;
  /** The decimals that the format shows. `numberText` can have more. */
  decimalCount: number;
}

/** A number cell occurs only in XLSX. An empty cell is `''`. */
export type Cell = string | number | LiteralText | FormattedNumber;

export interface SheetRow {
  /** One-based, as a spreadsheet application shows it. */
  rowNumber: number;
  cells: Cell[];
  /** A CSV quoting fault: the cells are unreliable, or the last is incomplete. */
  fault?: 'malformedQuotes' | 'truncated';
}

export interface Sheet {
  /** Empty for delimited text. */
  name: string;
  /** `null` for XLSX. */
  delimiter: string | null;
  /** The rows that have at least one non-blank cell. */
  rows: SheetRow[];
}
