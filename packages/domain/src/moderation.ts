import type { Visibility } from './content';
import type { Role } from './permissions';
import type { RefusalReason } from './refusal-reason';

/** Open reports, each from a different user, that hide content until a coach reviews it. */
export const AUTO_HIDE_REPORT_COUNT = 3;

export const REVIEW_DECISIONS = ['hide', 'dismiss', 'restore'] as const;
export type ReviewDecision = (typeof REVIEW_DECISIONS)[number];

interface User {
  id: string;
  role: Role;
}

export function getVisibilityAfterReview(
  current: Visibility,
  decision: ReviewDecision,
): 'visible' | 'hidden' {
  if (decision === 'hide') return 'hidden';
  // A dismissal sent from a stale queue must not undo another coach's decision to hide.
  return decision === 'dismiss' && current === 'hidden' ? 'hidden' : 'visible';
}

/** A review closes the reports, so only an admin may review their own content. */
export function canReviewContent(moderator: User, authorId: string): boolean {
  return moderator.id !== authorId || moderator.role === 'admin';
}

/** Applies both to suspending `target` and to lifting their suspension. */
export function checkSuspensionChange(moderator: User, target: User): RefusalReason | null {
  if (moderator.id === target.id) {
    return { code: 'ownAccount', message: 'You can’t suspend your own account' };
  }
  if (target.role !== 'member' && moderator.role !== 'admin') {
    return { code: 'forbidden', message: 'Only an admin can change a coach’s suspension' };
  }
  return null;
}
