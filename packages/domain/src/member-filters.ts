import { type CalendarDate, countDaysBetween } from './calendar';
import type { MembershipStatus } from './membership';
import type { Role } from './permissions';

export const MEMBER_FILTERS = ['all', 'unclaimed', 'trialEnding', 'pastDue', 'coaches'] as const;
export type MemberFilter = (typeof MEMBER_FILTERS)[number];

/** A trial is ending during its last seven dates. */
const TRIAL_ENDING_DAYS = 7;

interface FilterFacts {
  role: Role;
  isClaimed: boolean;
  membership: { status: MembershipStatus } | null;
  trialEndsOn: CalendarDate | null;
}

export function matchesMemberFilter(
  { role, isClaimed, membership, trialEndsOn }: FilterFacts,
  filter: MemberFilter,
  today: CalendarDate,
): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unclaimed':
      return !isClaimed;
    case 'trialEnding':
      return trialEndsOn !== null && countDaysBetween(today, trialEndsOn) < TRIAL_ENDING_DAYS;
    case 'pastDue':
      return membership?.status === 'pastDue';
    case 'coaches':
      return role !== 'member';
  }
}
