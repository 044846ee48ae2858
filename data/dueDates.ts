import { addDays, countDaysBetween } from '@data/dates';
import { listFields } from '@data/fields';
import { memoizeByReference } from '@data/memoize';
import type { CollectionContent, Field, Item, RowsById } from '@data/model';
import { listItems } from '@data/shards';
import { compareKeys } from '@data/text';

/** An item is due soon from this many days before its date. */
export const DUE_SOON_DAY_COUNT = 7;

export interface DueState {
  status: 'overdue' | 'dueSoon';
  field: Field;
  date: string;
  /** Negative when overdue, and 0 on the date itself. */
  remainingDayCount: number;
}

export interface DueItem extends DueState {
  item: Item;
}

export const listDueDateFields = memoizeByReference(
  (fields: RowsById<Field>): readonly Field[] =>
    listFields(fields).filter(
      field => field.type === 'date' && field.isDueDate,
    ),
);

function findDueState(
  item: Item,
  dueDateFields: readonly Field[],
  today: string,
  lastDueDate: string,
): DueState | undefined {
  let earliest: DueState | undefined;
  dueDateFields.forEach(field => {
    const date = item.values[field.id];
    if (typeof date === 'string' && date <= (earliest?.date ?? lastDueDate)) {
      const status = date < today ? 'overdue' : 'dueSoon';
      earliest = {
        status,
        field,
        date,
        remainingDayCount: countDaysBetween(today, date),
      };
    }
  });
  return earliest;
}

/** Returns the state of the item's earliest due date, or `undefined` when none is near. */
export function getDueState(
  item: Item,
  fields: RowsById<Field>,
  today: string,
): DueState | undefined {
  return findDueState(
    item,
    listDueDateFields(fields),
    today,
    addDays(today, DUE_SOON_DAY_COUNT),
  );
}

/** Returns the overdue and due-soon items of all containers, earliest first. */
export function listDueItems(
  content: Pick<CollectionContent, 'fields' | 'itemShards'>,
  today: string,
): DueItem[] {
  const dueDateFields = listDueDateFields(content.fields);
  if (dueDateFields.length === 0) {
    return [];
  }
  const lastDueDate = addDays(today, DUE_SOON_DAY_COUNT);
  const dueItems: DueItem[] = [];
  listItems(content).forEach(item => {
    const state = findDueState(item, dueDateFields, today, lastDueDate);
    if (state) {
      dueItems.push({ ...state, item });
    }
  });
  return dueItems.sort(
    (left, right) =>
      compareKeys(left.date, right.date) ||
      compareKeys(left.item.name, right.item.name),
  );
}

/** Returns "3 days overdue", "Due today" or "Due in 5 days". */
export function describeDueState({ remainingDayCount }: DueState): string {
  if (remainingDayCount < 0) {
    return remainingDayCount === -1
      ? '1 day overdue'
      : `${-remainingDayCount} days overdue`;
  }
  return (
    ['Due today', 'Due tomorrow'][remainingDayCount] ??
    `Due in ${remainingDayCount} days`
  );
}
