/** Decides which event the passing of time causes for a membership. */
import { addDays, type CalendarDate } from './calendar';
import { hasRenewalAhead, type MembershipEvent, type MembershipState } from './membership-state';
import type { Price } from './payment';
import { getTrialEnd, type TrialBooking } from './trial';

export const REMINDER_DAYS = 7;
export const PAST_DUE_DAYS = 30;
const UNSTARTED_TRIAL_DAYS = 60;

export interface ScheduledMembership extends MembershipState {
  /** Null until the member claims an account. */
  claimedOn: CalendarDate | null;
  trialBookings: TrialBooking[];
}

export interface RenewalTerms {
  /** Null while the membership's plan has no price. */
  price: Price | null;
  hasSavedMethod: boolean;
}

export type DueStep = MembershipEvent | { type: 'charge'; price: Price };

/** The first day on which a trial is expired. Null until it is claimed or started. */
export function getTrialExpiry(
  membership: Pick<ScheduledMembership, 'trialBookings' | 'claimedOn' | 'trialGrantedOn'>,
): CalendarDate | null {
  const { trialBookings, claimedOn, trialGrantedOn } = membership;
  const trialEnd = getTrialEnd(trialBookings);
  if (trialEnd) return addDays(trialEnd, 1);
  if (!claimedOn) return null;
  const availableSince = trialGrantedOn && trialGrantedOn > claimedOn ? trialGrantedOn : claimedOn;
  return addDays(availableSince, UNSTARTED_TRIAL_DAYS);
}

/** The first day on which a trial or a past-due membership is expired, if nobody pays. */
export function getExpiryDate(membership: ScheduledMembership): CalendarDate | null {
  if (membership.status === 'trial') return getTrialExpiry(membership);
  if (membership.status !== 'pastDue') return null;
  // Counted from the day the member was told, which can be long after an imported renewal date.
  const dueSince = membership.pastDueSince ?? membership.renewsOn;
  return dueSince && addDays(dueSince, PAST_DUE_DAYS);
}

/** Depends on dates having passed, not on being asked that day, so it catches up after downtime. */
export function getDueStep(
  membership: ScheduledMembership,
  { price, hasSavedMethod }: RenewalTerms,
  today: CalendarDate,
): DueStep | null {
  const { status, renewsOn, pendingChange, remindedFor } = membership;
  if (pendingChange) {
    return hasRenewalAhead(membership, today)
      ? null
      : { type: 'changeApplied', change: pendingChange };
  }

  const expiryDate = getExpiryDate(membership);
  if (expiryDate && expiryDate <= today) return { type: 'expired' };

  if (status !== 'active' || !renewsOn || !price) return null;
  if (renewsOn <= today) {
    return hasSavedMethod ? { type: 'charge', price } : { type: 'paymentMissed' };
  }
  const needsReminder = renewsOn <= addDays(today, REMINDER_DAYS) && remindedFor !== renewsOn;
  return needsReminder ? { type: 'reminded' } : null;
}
