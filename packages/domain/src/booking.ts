import type { CalendarDate } from './calendar';
import { coversAdult, type MembershipStatus, type Plan } from './membership';
import { ATHLETE_KIND_BY_PROGRAM, type AthleteKind, type Program } from './practice';
import type { RefusalReason } from './refusal-reason';
import { checkTrial, TRIAL_REFUSAL_CODES, type TrialBooking } from './trial';

export type BookingStatus = 'booked' | 'cancelled' | 'attended' | 'noShow';

export const BOOKING_REFUSAL_CODES = [
  'practiceCancelled',
  'practiceStarted',
  'practiceFull',
  'wrongProgram',
  'consentRequired',
  'planExcludesAdult',
  'paymentDue',
  'membershipInactive',
  ...TRIAL_REFUSAL_CODES,
] as const;
export type BookingRefusal = RefusalReason<(typeof BOOKING_REFUSAL_CODES)[number]>;

export interface BookingMembership {
  id: string;
  plan: Plan;
  status: MembershipStatus;
  trialBookings: TrialBooking[];
}

export interface BookingCandidate {
  athleteId: string;
  kind: AthleteKind;
  /** Always true for an adult. */
  hasCurrentConsent: boolean;
  /** An adult's own membership, or those of all of a child's guardians. */
  memberships: BookingMembership[];
}

export interface BookablePractice {
  program: Program;
  date: CalendarDate;
  startsAt: Date;
  cancelled: boolean;
  spotsLeft: number;
}

export type BookingDecision =
  | { refusal: BookingRefusal }
  | { refusal: null; /** The trial that the booking counts against. */ trialId: string | null };

export function occupiesSpot(status: BookingStatus | null | undefined): boolean {
  return status === 'booked' || status === 'attended';
}

function checkNotStarted(startsAt: Date, now: Date): BookingRefusal | null {
  return startsAt > now
    ? null
    : { code: 'practiceStarted', message: 'This practice has already started' };
}

export function checkUpcoming(practice: BookablePractice, now: Date): BookingRefusal | null {
  return practice.cancelled
    ? { code: 'practiceCancelled', message: 'This practice was cancelled' }
    : checkNotStarted(practice.startsAt, now);
}

function checkCapacity({ spotsLeft }: BookablePractice): BookingRefusal | null {
  return spotsLeft > 0 ? null : { code: 'practiceFull', message: 'Practice full' };
}

/** The part of the booking rule that is the same for every athlete. */
export function checkAvailability(practice: BookablePractice, now: Date): BookingRefusal | null {
  return checkUpcoming(practice, now) ?? checkCapacity(practice);
}

/** The part of the booking rule that depends on the athlete. Ignores capacity and the clock. */
export function decideEligibility(
  practice: Pick<BookablePractice, 'program' | 'date'>,
  candidate: BookingCandidate,
): BookingDecision {
  const { athleteId, kind, memberships } = candidate;
  if (kind !== ATHLETE_KIND_BY_PROGRAM[practice.program]) {
    const audience = practice.program === 'adult' ? 'adults' : 'youth athletes';
    return { refusal: { code: 'wrongProgram', message: `This practice is for ${audience}` } };
  }
  if (!candidate.hasCurrentConsent) {
    const message = 'Accept the club’s current consent text in Family before booking';
    return { refusal: { code: 'consentRequired', message } };
  }
  if (kind === 'self' && memberships.some(({ plan }) => !coversAdult(plan))) {
    const message = 'Your youth plan covers your children only';
    return { refusal: { code: 'planExcludesAdult', message } };
  }
  return decideCoverage(memberships, { athleteId, date: practice.date });
}

function decideCoverage(memberships: BookingMembership[], booking: TrialBooking): BookingDecision {
  if (memberships.some(({ status }) => status === 'active')) {
    return { refusal: null, trialId: null };
  }

  const trialDecisions = memberships
    .filter(({ status }) => status === 'trial')
    .map((trial): BookingDecision => {
      const refusal = checkTrial(trial.trialBookings, booking);
      return refusal ? { refusal } : { refusal: null, trialId: trial.id };
    });
  const trialDecision = trialDecisions.find(({ refusal }) => !refusal) ?? trialDecisions[0];
  if (trialDecision) return trialDecision;

  return memberships.some(({ status }) => status === 'pastDue')
    ? { refusal: { code: 'paymentDue', message: 'Your membership is past due. Pay to book.' } }
    : { refusal: { code: 'membershipInactive', message: 'You need an active membership to book' } };
}

export function decideBooking(
  practice: BookablePractice,
  candidate: BookingCandidate,
  now: Date,
): BookingDecision {
  const refusal = checkAvailability(practice, now);
  return refusal ? { refusal } : decideEligibility(practice, candidate);
}

/**
 * The verdict that is shown before an attempt. Capacity is checked last, so `practiceFull` means
 * that the athlete may join the waitlist.
 */
export function previewBooking(
  practice: BookablePractice,
  candidate: BookingCandidate,
  now: Date,
): { refusal: BookingRefusal | null; startsTrial: boolean } {
  const decision = decideEligibility(practice, candidate);
  const trial = candidate.memberships.find(
    ({ id }) => !decision.refusal && id === decision.trialId,
  );
  return {
    refusal: checkUpcoming(practice, now) ?? decision.refusal ?? checkCapacity(practice),
    startsTrial: trial?.trialBookings.every(({ date }) => date > practice.date) ?? false,
  };
}

/** A past-due membership blocks new bookings, but keeps the existing ones. */
export function keepsBookings({ kind, memberships }: BookingCandidate): boolean {
  return memberships
    .filter(({ plan }) => kind === 'youth' || coversAdult(plan))
    .some(({ status }) => status === 'trial' || status === 'active' || status === 'pastDue');
}

export function checkCancellation(
  booking: { status: BookingStatus; startsAt: Date },
  now: Date,
): RefusalReason | null {
  return booking.status === 'attended'
    ? { code: 'alreadyCheckedIn', message: 'A coach has already checked this booking in' }
    : checkNotStarted(booking.startsAt, now);
}
