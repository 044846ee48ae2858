export const MAX_FILE_BYTES = 50 * 1024 * 1024;
/** Bounds the memory that the XML inside an XLSX file takes. */
export const MAX_UNZIPPED_BYTES = 150 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
/** The header and any title lines are among this many leading rows. */
export const MAX_LEADING_ROW_COUNT = 20;

export type FileErrorCode =
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'empty'
  | 'legacyWorkbook'
  | 'unreadableWorkbook'
  | 'notSpreadsheet';

const MESSAGES: Record<FileErrorCode, string> = {
  fileTooLarge:
    'This file is too large. The limit is 50 MB, or 150 MB of data inside an Excel file. Split it and import each part.',
  tooManyRows:
    'This file has more than 100,000 rows. Split it and import each part.',
  tooManyColumns:
    "This file has more than 200 columns. Remove the ones you don't need and try again.",
  empty: 'This file has no rows to import.',
  legacyWorkbook:
    'This is an older Excel file, or one with a password. Save it as .xlsx without a password, or as CSV.',
  unreadableWorkbook:
    "This file is damaged or isn't an Excel workbook. Open it in your spreadsheet app and save it as .xlsx or CSV.",
  notSpreadsheet:
    "This file isn't a spreadsheet. Choose a CSV, TSV or Excel (.xlsx) file.",
};

/** Refuses a whole file. `message` is written for the user. */
export class SpreadsheetFileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode) {
    super(MESSAGES[code]);
    this.name = 'SpreadsheetFileError';
    this.code = code;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new SpreadsheetFileError('fileTooLarge');
  }
}
