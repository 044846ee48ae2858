import { formatQuantity } from '@data/numbers';
import { getCellText } from '@data/spreadsheet/cells';
import type { ImportPlan } from '@data/spreadsheet/import/planImport';
import { shortenText } from '@data/spreadsheet/import/shortenText';
import type { Cell } from '@data/spreadsheet/types';

const UNDO_MESSAGE_PREFIX = 'Imported ';
const SAMPLE_CELL_COUNT = 3;
const SEARCHED_CELL_COUNT = 20;

/** Returns "5 items": those that `plan` adds or changes. */
export function describeChangedItems(plan: ImportPlan, locale: string): string {
  return formatQuantity(plan.createdCount + plan.updatedCount, 'item', locale);
}

/** Repeats the count of rejected rows beside the Import button, where it cannot be scrolled past. */
export function describeOmissions(
  plan: ImportPlan,
  locale: string,
): string | null {
  return plan.rejectedCount === 0
    ? null
    : `${formatQuantity(plan.rejectedCount, 'row', locale)} will be left out. See the summary.`;
}

export function buildUndoMessage(plan: ImportPlan, locale: string): string {
  return UNDO_MESSAGE_PREFIX + describeChangedItems(plan, locale);
}

export function isImportUndoMessage(message: string | null): message is string {
  return message?.startsWith(UNDO_MESSAGE_PREFIX) ?? false;
}

/** Joins the first non-empty `cells` into one line of at most `maximumLength` characters. */
export function describeCells(
  cells: readonly Cell[],
  maximumLength: number,
): string {
  const texts = cells
    .slice(0, SEARCHED_CELL_COUNT)
    .map(cell => getCellText(cell).replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return shortenText(
    Array.from(new Set(texts)).slice(0, SAMPLE_CELL_COUNT).join(' · '),
    maximumLength,
  );
}
