import { type CalendarDate, countDaysBetween } from './calendar';

export const MEMBER_FILTERS = ['all', 'unclaimed', 'trialEnding', 'pastDue', 'coaches'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

/** A trial is ending during its last seven dates. */
const TRIAL_ENDING_DAYS = 7;

export function isTrialEnding(trialEndsOn: CalendarDate | null, today: CalendarDate): boolean {
  return trialEndsOn !== null && countDaysBetween(today, trialEndsOn) < TRIAL_ENDING_DAYS;
}
