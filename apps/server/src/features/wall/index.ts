import type { wallContract } from '@runclub/contract/features/wall';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const wallHandlers: Handlers<typeof wallContract> = {};

export const wallJobs: Job<unknown>[] = [];
