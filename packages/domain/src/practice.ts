import { addDays, type CalendarDate } from './calendar';

export const PROGRAMS = ['adult', 'youth'] as const;
export type Program = (typeof PROGRAMS)[number];

export const PROGRAM_LABELS: Record<Program, string> = { adult: 'Adult', youth: 'Youth' };

/** `self` is an adult's own profile; `youth` is a child's, kept under a guardian. */
export type AthleteKind = 'self' | 'youth';

export const ATHLETE_KIND_BY_PROGRAM: Record<Program, AthleteKind> = {
  adult: 'self',
  youth: 'youth',
};

export const MAX_SERIES_WEEKS = 52;

const SCHEDULE_DAY_COUNT = 28;

export function getScheduleEnd(today: CalendarDate): CalendarDate {
  return addDays(today, SCHEDULE_DAY_COUNT - 1);
}

export function listSeriesDates(firstDate: CalendarDate, weekCount: number): CalendarDate[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => addDays(firstDate, weekIndex * 7));
}
