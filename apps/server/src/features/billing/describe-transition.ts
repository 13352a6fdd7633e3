import { formatDate } from '@runclub/domain/date-format';
import {
  MEMBERSHIP_STATUS_LABELS,
  type MembershipChange,
  PLAN_LABELS,
} from '@runclub/domain/membership';
import type { MembershipState } from '@runclub/domain/membership-state';

const CHANGE_LABELS: Record<MembershipChange, string> = { pause: 'Pause', cancel: 'Cancellation' };

const FIELD_FORMATTERS: Record<string, (state: MembershipState) => string> = {
  Plan: ({ plan }) => PLAN_LABELS[plan],
  Status: ({ status }) => MEMBERSHIP_STATUS_LABELS[status],
  'Renewal date': ({ renewsOn }) => (renewsOn ? formatDate(renewsOn) : 'none'),
};

function describePendingChange(before: MembershipState, after: MembershipState): string[] {
  if (after.pendingChange === before.pendingChange) return [];
  if (after.pendingChange) return [`${CHANGE_LABELS[after.pendingChange]} requested`];
  const isUndone = after.status === before.status;
  return before.pendingChange && isUndone ? [`${CHANGE_LABELS[before.pendingChange]} undone`] : [];
}

/** A sentence for the admin log about each difference that admins can see. */
export function describeTransition(before: MembershipState, after: MembershipState): string[] {
  const fieldChanges = Object.entries(FIELD_FORMATTERS)
    .filter(([, format]) => format(before) !== format(after))
    .map(([label, format]) => `${label} changed from ${format(before)} to ${format(after)}`);
  return [...fieldChanges, ...describePendingChange(before, after)];
}
