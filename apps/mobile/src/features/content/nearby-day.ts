import { type CalendarDate, countDaysBetween } from '@runclub/domain/calendar';
import { formatDate, formatDay } from '@runclub/domain/date-format';

const LABELS_BY_OFFSET: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** `Yesterday`, `Sun 14 Mar`, or in another year `Sat 14 Mar 2026` */
export function formatNearbyDay(date: CalendarDate, today: CalendarDate): string {
  const label = LABELS_BY_OFFSET[countDaysBetween(today, date)];
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return label ?? (isThisYear ? formatDay(date) : formatDate(date));
}
