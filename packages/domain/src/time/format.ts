import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import type {Event} from '../model';
import {DAY_MS, getDisplayedTimeZone, getZonedFields} from './zonedTime';

type Schedule = Pick<Event, 'startAt' | 'endAt' | 'timeZone'>;

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Local noon on the calendar day that `time` has in `timeZone`, for date-fns. */
function getCalendarDay(time: number, timeZone: string): Date {
  const {year, month, day} = getZonedFields(time, timeZone);
  return new Date(year, month - 1, day, 12);
}

/** "18:05". */
export function formatTime(time: number, timeZone: string): string {
  const {hour, minute} = getZonedFields(time, timeZone);
  return [hour, minute].map(field => String(field).padStart(2, '0')).join(':');
}

/** `pattern` is a date-fns pattern with date fields only. The default gives "Saturday 12 June 2027". */
export function formatDate(
  time: number,
  timeZone: string,
  pattern = 'EEEE d MMMM yyyy',
): string {
  return format(getCalendarDay(time, timeZone), pattern);
}

/** "Sat 12 June, 17:00". */
export function formatDateTime(time: number, timeZone: string): string {
  return `${formatDate(time, timeZone, 'EEE d MMMM')}, ${formatTime(time, timeZone)}`;
}

/** "Today", "Yesterday", "Tomorrow", "Sat 12 June" or, in another year, "Sat 12 June 2027". */
export function formatRelativeDay(
  time: number,
  timeZone: string,
  now: number,
): string {
  const day = getCalendarDay(time, timeZone);
  const today = getCalendarDay(now, timeZone);
  const pattern =
    day.getFullYear() === today.getFullYear()
      ? 'EEE d MMMM'
      : 'EEE d MMMM yyyy';
  return (
    RELATIVE_DAY_LABELS[differenceInCalendarDays(day, today)] ??
    format(day, pattern)
  );
}

/** "Today, 17:00". */
export function formatRelativeDateTime(
  time: number,
  timeZone: string,
  now: number,
): string {
  return `${formatRelativeDay(time, timeZone, now)}, ${formatTime(time, timeZone)}`;
}

/** "17:00" on the day of `now`, otherwise "12 Jun". */
export function formatShortTimestamp(
  time: number,
  timeZone: string,
  now: number,
): string {
  const isToday = formatDate(time, timeZone) === formatDate(now, timeZone);
  return isToday
    ? formatTime(time, timeZone)
    : formatDate(time, timeZone, 'd MMM');
}

/** "New York time". */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone
    .slice(timeZone.lastIndexOf('/') + 1)
    .replaceAll('_', ' ');
  return city === 'UTC' ? city : `${city} time`;
}

/** "09:30 – 13:00, Berlin time". An event of a day or longer names its end date. */
export function formatTimeRange({startAt, endAt, timeZone}: Schedule): string {
  const end =
    endAt - startAt < DAY_MS
      ? formatTime(endAt, timeZone)
      : formatDateTime(endAt, timeZone);
  return `${formatTime(startAt, timeZone)} – ${end}, ${formatTimeZone(getDisplayedTimeZone(timeZone))}`;
}
