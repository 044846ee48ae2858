import type { Schemas } from '@app/api/types';
import { countDaysBetween } from '@data/dates';
import { formatQuantity } from '@data/numbers';

import { getLocalDate } from './times';

type TrashEntry = Schemas['TrashEntry'];

/** Returns what a container holds and where the row was: "12 items · From Europe". */
export function describeOrigin(entry: TrashEntry, locale: string): string {
  const { type, itemCount, containerCount, parentName } = entry;
  const isEmptyContainer =
    type === 'container' && itemCount + containerCount === 0;
  return [
    isEmptyContainer && 'Empty',
    itemCount > 0 && formatQuantity(itemCount, 'item', locale),
    containerCount > 0 && formatQuantity(containerCount, 'container', locale),
    parentName !== null && `From ${parentName}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function countRemainingDays(entry: TrashEntry, today: string): number {
  return Math.max(countDaysBetween(today, getLocalDate(entry.expiresAt)), 0);
}

export function describeRemainingDays(
  dayCount: number,
  locale: string,
): string {
  return dayCount === 0
    ? 'Last day'
    : `${formatQuantity(dayCount, 'day', locale)} left`;
}
