import type { MemberSummary } from '@runclub/contract/features/members';
import { formatDate, formatDay } from '@runclub/domain/date-format';
import { PLAN_LABELS } from '@runclub/domain/membership';
import { ROLE_LABELS } from '@runclub/domain/permissions';

export function describeAccount({ isClaimed, invitedOn, suspensionReason }: MemberSummary): string {
  if (suspensionReason !== null) return 'Suspended';
  if (isClaimed) return 'Claimed';
  return invitedOn ? `Unclaimed, invited ${formatDay(invitedOn)}` : 'Unclaimed';
}

/** `Coach · Full plan`. The role `member` goes without saying. */
export function describeRoleAndPlan({ role, membership }: MemberSummary): string {
  const plan = membership ? `${PLAN_LABELS[membership.plan]} plan` : 'No membership';
  return role === 'member' ? plan : `${ROLE_LABELS[role]} · ${plan}`;
}

export function describeNextDate({ membership, trialEndsOn }: MemberSummary): string | null {
  if (trialEndsOn) return `Trial ends ${formatDay(trialEndsOn)}`;
  if (!membership?.renewsOn) return null;
  if (membership.status === 'pastDue') return `Due ${formatDate(membership.renewsOn)}`;
  return membership.status === 'active' ? `Renewal ${formatDate(membership.renewsOn)}` : null;
}
