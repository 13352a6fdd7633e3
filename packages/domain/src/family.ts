import { differenceInYears } from 'date-fns/differenceInYears';
import { type CalendarDate, parseCalendarDate } from './calendar';

const ADULT_AGE = 18;

/** One guardian's consent for one child. Only `current` allows that guardian to book. */
export type ConsentStatus = 'current' | 'outdated' | 'withdrawn';

export function getAge(birthDate: CalendarDate, today: CalendarDate): number {
  return differenceInYears(parseCalendarDate(today), parseCalendarDate(birthDate));
}

/** Returns the message for the user, or null if `birthDate` is a youth athlete's. */
export function checkYouthBirthDate(birthDate: CalendarDate, today: CalendarDate): string | null {
  if (birthDate > today) return 'A birth date can’t be in the future';
  return getAge(birthDate, today) < ADULT_AGE
    ? null
    : `A youth athlete must be under ${ADULT_AGE}. Adults claim their own account.`;
}

export function getConsentStatus(facts: {
  isAthleteActive: boolean;
  acceptedVersion: string;
  currentVersion: string;
}): ConsentStatus {
  if (!facts.isAthleteActive) return 'withdrawn';
  return facts.acceptedVersion === facts.currentVersion ? 'current' : 'outdated';
}
