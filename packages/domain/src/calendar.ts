import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A date with no time zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

/** A wall-clock time in the club's time zone, as `HH:mm`. */
export type WallTime = string;

/** A point in time, as ISO 8601. */
export type Instant = string;

/** Parses to midnight UTC, so that date-fns arithmetic ignores the runtime's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new UTCDateMini(`${date}T00:00:00Z`);
}

/** The inverse of `parseCalendarDate`. */
export function serializeCalendarDate(utcDate: Date | number): CalendarDate {
  return new Date(utcDate).toISOString().slice(0, 10);
}

export function isCalendarDate(value: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(value)) return false;
  return parseCalendarDate(value).getDate() === Number(value.slice(8));
}

export function isWallTime(value: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(value);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return serializeCalendarDate(addDaysToDate(parseCalendarDate(date), dayCount));
}

/** Negative when `to` precedes `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from));
}

/** A week is identified by its Monday. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return serializeCalendarDate(startOfISOWeek(parseCalendarDate(date)));
}
