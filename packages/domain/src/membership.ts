export const PLANS = ['full', 'youth', 'trial'] as const;
export type Plan = (typeof PLANS)[number];

export const MEMBERSHIP_STATUSES = [
  'trial',
  'active',
  'pastDue',
  'paused',
  'cancelled',
  'expired',
] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const PLAN_LABELS: Record<Plan, string> = { full: 'Full', youth: 'Youth', trial: 'Trial' };

export const MEMBERSHIP_STATUS_LABELS: Record<MembershipStatus, string> = {
  trial: 'Trial',
  active: 'Active',
  pastDue: 'Past due',
  paused: 'Paused',
  cancelled: 'Cancelled',
  expired: 'Expired',
};

export function getInitialStatus(plan: Plan): MembershipStatus {
  return plan === 'trial' ? 'trial' : 'active';
}

/** Every plan covers the member's children; `youth` covers nobody else. */
export function coversAdult(plan: Plan): boolean {
  return plan !== 'youth';
}
