import type { Field } from '@data/model';

import { getCellText } from '../cells';
import { getListFieldRank, isIdentifierHeader } from '../headers';
import type { FieldColumn } from './fieldColumns';

const MAX_SUBTITLE_FIELD_COUNT = 2;
const MAX_LIST_VALUE_LENGTH = 40;

function isSuitableForLists(
  { column, field }: FieldColumn,
  rowCount: number,
): boolean {
  const [firstCell = ''] = column.distinctCells;
  return (
    column.filledCount * 2 > rowCount &&
    (column.distinctCells.length > 1 || rowCount === 1) &&
    getCellText(firstCell).length <= MAX_LIST_VALUE_LENGTH &&
    !isIdentifierHeader(column.header) &&
    !field.membersOnly
  );
}

/** Chooses the fields that a new collection shows in lists: one number, and up to two others. */
export function chooseListFields(
  fieldColumns: readonly FieldColumn[],
  rowCount: number,
): Set<Field> {
  const getRank = ({ column }: FieldColumn): number =>
    getListFieldRank(column.header);
  const suitable = fieldColumns.filter(column =>
    isSuitableForLists(column, rowCount),
  );
  const ranked = suitable
    .filter(column => getRank(column) !== Infinity)
    .sort((left, right) => getRank(left) - getRank(right));
  const fields = (ranked.length > 0 ? ranked : suitable).map(
    ({ field }) => field,
  );
  const numbers = fields.filter(field => field.type === 'number');
  const others = fields.filter(field => field.type !== 'number');
  return new Set([
    ...numbers.slice(0, 1),
    ...others.slice(0, MAX_SUBTITLE_FIELD_COUNT),
  ]);
}
