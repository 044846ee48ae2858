/** The CSV export of the Inventory app, which has IDs for paths and timestamps for dates. */
import { toCalendarDate } from '@data/dates';

import { getCellText } from '../cells';
import type { Cell } from '../types';
import type { TableRow } from './types';

const IDENTIFYING_HEADERS = ['ID', 'Name', 'Item Type', 'Container ID'];
const TIMESTAMP = /^-?\d{9,14}$/;

export function isInventoryExport(headers: readonly string[]): boolean {
  return IDENTIFYING_HEADERS.every(header => headers.includes(header));
}

/** Returns the headers and rows with paths, calendar dates and plain reference numbers. */
export function convertInventoryExport(
  headers: readonly string[],
  rows: readonly TableRow[],
): { headers: string[]; rows: TableRow[] } {
  const readText = (row: TableRow, header: string): string =>
    getCellText(row.cells[headers.indexOf(header)] ?? '');
  const rowsById = new Map(rows.map(row => [readText(row, 'ID'), row]));
  rowsById.delete('');

  const findPath = (containerId: string): string => {
    const ancestors = new Set<TableRow>();
    let row = rowsById.get(containerId);
    while (row && !ancestors.has(row)) {
      ancestors.add(row);
      row = rowsById.get(readText(row, 'Container ID'));
    }
    const names = Array.from(ancestors, ancestor => readText(ancestor, 'Name'));
    return names.reverse().join(' › ');
  };

  const convertCell = (cell: Cell, index: number): Cell => {
    const text = getCellText(cell);
    switch (headers[index]) {
      case 'Container ID':
        return findPath(text) || cell;
      case 'Purchase Date':
      case 'Expiry Date':
        return TIMESTAMP.test(text) ? toCalendarDate(Number(text)) : cell;
      case 'Reference No.':
      case 'Collection Ref. No.':
        return text.replace(/^'/, '');
      default:
        return cell;
    }
  };

  return {
    headers: headers.map(header =>
      header === 'Container ID' ? 'Container' : header,
    ),
    rows: rows.map(row => ({ ...row, cells: row.cells.map(convertCell) })),
  };
}
