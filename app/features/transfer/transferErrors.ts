import { getErrorText } from '@app/api/errors';
import { SpreadsheetFileError } from '@data/spreadsheet/files/limits';

export function getTransferErrorText(error: unknown): string {
  return error instanceof SpreadsheetFileError
    ? error.message
    : getErrorText(error);
}
