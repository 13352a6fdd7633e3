import { addDays, type CalendarDate, countDaysBetween, getWeekStart } from './calendar';

const MAX_RANGE_YEARS = 10;

/** Both dates are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

/** Returns the message for the user, or null if a report can cover the range. */
export function checkReportRange({ from, to }: DateRange): string | null {
  if (to < from) return 'The end can’t be before the start';
  return countDaysBetween(from, to) > MAX_RANGE_YEARS * 366
    ? `Choose a range of at most ${MAX_RANGE_YEARS} years`
    : null;
}

/** Starts on a Monday, so that only the current week is partial. */
export function getRecentWeeks(today: CalendarDate, weekCount: number): DateRange {
  return { from: addDays(getWeekStart(today), -7 * (weekCount - 1)), to: today };
}
