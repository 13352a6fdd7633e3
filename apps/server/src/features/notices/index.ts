import type { noticesContract } from '@runclub/contract/features/notices';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const noticeHandlers: Handlers<typeof noticesContract> = {};

export const noticeJobs: Job<unknown>[] = [];
