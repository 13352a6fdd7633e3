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

export const PAID_PLANS = ['full', 'youth'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

export const MEMBERSHIP_CHANGES = ['pause', 'cancel'] as const;
export type MembershipChange = (typeof MEMBERSHIP_CHANGES)[number];

/** A trial can only run or end. Becoming active takes a paid plan. */
export function listPlanStatuses(plan: Plan): MembershipStatus[] {
  return plan === 'trial'
    ? ['trial', 'cancelled', 'expired']
    : MEMBERSHIP_STATUSES.filter((status) => status !== 'trial');
}
