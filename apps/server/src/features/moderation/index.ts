import type { moderationContract } from '@runclub/contract/features/moderation';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { autoHideJob } from './auto-hide';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { deleteContent, purgeDeletedContentJob } from './delete-content';
import { getModerationQueue, listHiddenContent } from './queue';
import { reportContent } from './report-content';
import { reviewContent } from './review-content';
import { liftSuspension, listSuspensions, suspendUser } from './suspensions';

export const moderationHandlers: Handlers<typeof moderationContract> = {
  deleteContent,
  report: reportContent,
  block: blockUser,
  unblock: unblockUser,
  listBlockedUsers,
  getModerationQueue,
  listHiddenContent,
  reviewContent,
  suspendUser,
  liftSuspension,
  listSuspensions,
};

export const moderationJobs: Job<unknown>[] = [autoHideJob, purgeDeletedContentJob];
