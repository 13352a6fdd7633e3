import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { BookingCandidate, BookingMembership } from './booking';
import type { Instant } from './calendar';
import { coversAdult } from './membership';
import { ATHLETE_KIND_BY_PROGRAM, type AthleteKind, type Program } from './practice';
import type { RefusalReason } from './refusal-reason';

const NO_SHOW_DELAY_MS = 2 * millisecondsInHour;

/** The number of dates in one page of past practices. */
export const PAST_PRACTICES_DAY_COUNT = 28;

export const CHECK_IN_REFUSAL_CODES = [
  'wrongProgram',
  'consentRequired',
  'practiceCancelled',
] as const;
type CheckInRefusal = RefusalReason<(typeof CHECK_IN_REFUSAL_CODES)[number]>;

export const CONSENT_REQUIRED_MESSAGE = 'A guardian must first accept the current consent text';

/** In order of precedence. */
const COVERING_STATUSES = ['active', 'trial', 'pastDue'] as const;
export type Coverage = (typeof COVERING_STATUSES)[number] | 'none';

/** Unchecked bookings of a practice that ended at or before this instant are no-shows. */
export function getNoShowCutoff(now: Date): Date {
  return new Date(now.getTime() - NO_SHOW_DELAY_MS);
}

/** A tap time in the future counts as now, so that a fast clock cannot outrank later taps. */
export function clampTapTime(at: Instant, now: Date): Date {
  return new Date(Math.min(Date.parse(at), now.getTime()));
}

/**
 * A device's estimate of the server's time can lag or step back. A tap is therefore dated after
 * `knownTimes`, the times of the data and of the pending taps that the coach was looking at.
 */
export function getTapTime(estimatedNow: Date, knownTimes: Instant[]): Instant {
  const lowerBounds = knownTimes.map((knownTime) => Date.parse(knownTime) + 1);
  return new Date(Math.max(estimatedNow.getTime(), ...lowerBounds)).toISOString();
}

/** The best status among the memberships whose plan covers an athlete of this `kind`. */
export function getCoverage(
  kind: AthleteKind,
  memberships: Pick<BookingMembership, 'plan' | 'status'>[],
): Coverage {
  const statuses = memberships
    .filter(({ plan }) => kind === 'youth' || coversAdult(plan))
    .map(({ status }) => status);
  return COVERING_STATUSES.find((status) => statuses.includes(status)) ?? 'none';
}

/** The id of the trial that a walk-in counts against, if nothing but a trial covers the athlete. */
export function findWalkInTrialId({ kind, memberships }: BookingCandidate): string | null {
  if (getCoverage(kind, memberships) !== 'trial') return null;
  return memberships.find(({ status }) => status === 'trial')?.id ?? null;
}

/** A walk-in may exceed the capacity and lack a membership, so neither is checked. */
export function checkWalkIn(
  program: Program,
  athlete: Pick<BookingCandidate, 'kind' | 'hasCurrentConsent'>,
): CheckInRefusal | null {
  if (athlete.kind !== ATHLETE_KIND_BY_PROGRAM[program]) {
    return { code: 'wrongProgram', message: `This athlete isn’t in the ${program} program` };
  }
  return athlete.hasCurrentConsent
    ? null
    : { code: 'consentRequired', message: CONSENT_REQUIRED_MESSAGE };
}

/** A check-in that was tapped before the cancellation stands, even if it syncs afterwards. */
export function checkTappedBeforeCancellation(
  tappedAt: Date,
  cancelledAt: Date | null,
): CheckInRefusal | null {
  return cancelledAt && tappedAt > cancelledAt
    ? { code: 'practiceCancelled', message: 'This practice was cancelled' }
    : null;
}

interface TimedPractice {
  startsAt: Instant;
  durationMin: number;
  cancelled: boolean;
}

export function isBeforeNoShowDeadline(
  { startsAt, durationMin }: TimedPractice,
  now: Date,
): boolean {
  return Date.parse(startsAt) + durationMin * millisecondsInMinute > getNoShowCutoff(now).getTime();
}

/** The practice under way, else the one that starts or ended nearest to `now`. Cancelled ones rank last. */
export function findCurrentPractice<Practice extends TimedPractice>(
  practices: Practice[],
  now: Date,
): Practice | undefined {
  function getDistanceMs({ startsAt, durationMin }: Practice): number {
    const elapsedMs = now.getTime() - Date.parse(startsAt);
    return Math.max(0, -elapsedMs, elapsedMs - durationMin * millisecondsInMinute);
  }
  return [...practices].sort(
    (a, b) => Number(a.cancelled) - Number(b.cancelled) || getDistanceMs(a) - getDistanceMs(b),
  )[0];
}
