import { countDaysBetween, formatDate, toCalendarDate } from '@data/dates';
import { memoizeByValue } from '@data/memoize';

const getTimeFormatter = memoizeByValue(
  (locale: string) =>
    new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }),
);

/** Returns the calendar date that the device shows at the ISO 8601 `time`. */
export function getLocalDate(time: string): string {
  return toCalendarDate(Date.parse(time));
}

export function formatTimeOfDay(time: string, locale: string): string {
  return getTimeFormatter(locale).format(Date.parse(time));
}

/** Returns "Today", "Yesterday", "Friday, 8 January", or a date with its year. */
export function describeDay(date: string, today: string): string {
  const dayCount = countDaysBetween(date, today);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isThisYear ? 'EEEE, d MMMM' : 'd MMMM yyyy');
}
