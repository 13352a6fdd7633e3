import type { moderationContract } from '@runclub/contract/features/moderation';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const moderationHandlers: Handlers<typeof moderationContract> = {};

export const moderationJobs: Job<unknown>[] = [];
