import { CONTENT_TYPES, type ContentType } from '@runclub/domain/content';
import { REVIEW_DECISIONS } from '@runclub/domain/moderation';
import { object } from 'yup';
import { declareOutput, type FeatureContract, NO_OUTPUT } from '../define';
import { choice, id, singleLine, text } from '../fields';
import type { Post } from './wall';

export interface ContentTarget {
  targetType: ContentType;
  targetId: string;
}

/** Content as a coach reviews it. It never says who reported. */
export interface ModerationItem extends Post {
  type: ContentType;
  rosterName: string;
  isAuthorSuspended: boolean;
  /** For a message, the title of its practice. */
  practiceTitle: string | null;
  /** One for each open report. */
  reasons: string[];
  canReview: boolean;
  canSuspend: boolean;
}

export interface Suspension {
  userId: string;
  name: string;
  reason: string;
  canLift: boolean;
}

const targetFields = { targetType: choice(CONTENT_TYPES), targetId: id() };
const userKey = object({ userId: id() });

export const moderationContract = {
  /** Deletes the caller's own post, comment or message. Open reports on it stay in the queue. */
  deleteContent: {
    access: 'account',
    input: object(targetFields),
    output: NO_OUTPUT,
  },
  report: {
    access: 'readWall',
    input: object({
      ...targetFields,
      reason: singleLine(500, 'Choose a reason'),
      details: text(500).optional(),
    }),
    output: NO_OUTPUT,
    refusals: ['ownContent'],
  },
  block: { access: 'account', input: userKey, output: NO_OUTPUT, refusals: ['ownAccount'] },
  unblock: { access: 'account', input: userKey, output: NO_OUTPUT },
  listBlockedUsers: {
    access: 'account',
    input: object({}),
    output: declareOutput<{ users: { id: string; name: string }[] }>(),
  },
  /** `openCount` exceeds the length of `items` when the queue is longer than one page. */
  getModerationQueue: {
    access: 'coach',
    input: object({}),
    output: declareOutput<{ items: ModerationItem[]; openCount: number }>(),
  },
  listHiddenContent: {
    access: 'coach',
    input: object({}),
    output: declareOutput<{ items: ModerationItem[] }>(),
  },
  reviewContent: {
    access: 'coach',
    input: object({ ...targetFields, decision: choice(REVIEW_DECISIONS) }),
    output: NO_OUTPUT,
    refusals: ['ownContent'],
  },
  suspendUser: {
    access: 'coach',
    input: object({ userId: id(), reason: singleLine(300, 'Enter a reason') }),
    output: NO_OUTPUT,
    refusals: ['ownAccount', 'lastAdmin'],
  },
  liftSuspension: { access: 'coach', input: userKey, output: NO_OUTPUT, refusals: ['ownAccount'] },
  listSuspensions: {
    access: 'coach',
    input: object({}),
    output: declareOutput<{ suspensions: Suspension[] }>(),
  },
} as const satisfies FeatureContract;
