import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { millisecondsInMinute } from 'date-fns/constants';
import { addDays, type CalendarDate, parseCalendarDate } from './calendar';

/** `Sun 14 Mar 2027` */
export function formatDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEE d MMM yyyy');
}

/** `14 Mar 2027` */
export function formatShortDate(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMM yyyy');
}

/** `Sun 14 Mar` */
export function formatDay(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'EEE d MMM');
}

/** `14 Mar` */
export function formatDayAndMonth(date: CalendarDate): string {
  return format(parseCalendarDate(date), 'd MMM');
}

/** `Today`, `Tomorrow` or `Sunday 14 March` */
export function formatRelativeDay(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  if (date === addDays(today, 1)) return 'Tomorrow';
  return format(parseCalendarDate(date), 'EEEE d MMMM');
}

/** `8 Mar – 14 Mar` */
export function formatWeek(weekStart: CalendarDate): string {
  return `${formatDayAndMonth(weekStart)} – ${formatDayAndMonth(addDays(weekStart, 6))}`;
}

/** `just now` or `3 hours ago` */
export function formatTimeAgo(instant: Date, now: Date): string {
  if (now.getTime() - instant.getTime() < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}
