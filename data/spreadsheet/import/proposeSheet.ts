import { isBlankCell } from '../cells';
import type { Sheet } from '../types';

function holdsTable({ rows }: Sheet): boolean {
  const wideRows = rows.filter(
    row => row.cells.filter(cell => !isBlankCell(cell)).length > 1,
  );
  return wideRows.length > 1;
}

/** Returns the first sheet that has several rows and columns, which a cover sheet lacks. */
export function proposeSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  return (sheets.length > 1 && sheets.find(holdsTable)) || sheets[0];
}
