import { millisecondsInHour } from 'date-fns/constants';
import {
  type BookablePractice,
  BOOKING_REFUSAL_CODES,
  type BookingCandidate,
  checkUpcoming,
  decideEligibility,
} from './booking';
import type { RefusalReason } from './refusal-reason';

/** This close to the start, a member could miss the notice, so nobody is booked automatically. */
export const PROMOTION_CUTOFF_HOURS = 12;

export const WAITLIST_REFUSAL_CODES = [
  ...BOOKING_REFUSAL_CODES,
  'alreadyBooked',
  'spotAvailable',
] as const;
type WaitlistRefusal = RefusalReason<(typeof WAITLIST_REFUSAL_CODES)[number]>;

export interface WaitlistCandidate extends BookingCandidate {
  /** The user on whose behalf a promotion books. */
  bookedBy: string;
  /** Whether that user is suspended. */
  isSuspended: boolean;
}

export interface Promotion {
  athleteId: string;
  bookedBy: string;
  trialId: string | null;
}

export function isPromotionAutomatic(startsAt: Date, now: Date): boolean {
  return startsAt.getTime() - now.getTime() > PROMOTION_CUTOFF_HOURS * millisecondsInHour;
}

export function checkWaitlistJoin(
  practice: BookablePractice,
  candidate: BookingCandidate & { isBooked: boolean },
  now: Date,
): WaitlistRefusal | null {
  if (candidate.isBooked) return { code: 'alreadyBooked', message: 'You already have a spot' };
  const refusal = checkUpcoming(practice, now) ?? decideEligibility(practice, candidate).refusal;
  if (refusal) return refusal;
  return practice.spotsLeft > 0
    ? { code: 'spotAvailable', message: 'A spot is open, so you can book it now' }
    : null;
}

/** Null if the candidate is not eligible now. They are skipped, and keep their position. */
export function decidePromotion(
  practice: Pick<BookablePractice, 'program' | 'date'>,
  candidate: WaitlistCandidate,
): Promotion | null {
  const { athleteId, bookedBy, isSuspended } = candidate;
  const decision = decideEligibility(practice, candidate);
  if (decision.refusal || isSuspended) return null;
  return { athleteId, bookedBy, trialId: decision.trialId };
}

/** The first eligible candidates of `queue`, one for each open spot. */
export function selectPromotions(
  practice: BookablePractice,
  queue: WaitlistCandidate[],
): Promotion[] {
  return queue
    .map((candidate) => decidePromotion(practice, candidate))
    .filter((promotion) => promotion !== null)
    .slice(0, practice.spotsLeft);
}
