import type { libraryContract } from '@runclub/contract/features/library';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const libraryHandlers: Handlers<typeof libraryContract> = {};

export const libraryJobs: Job<unknown>[] = [];
