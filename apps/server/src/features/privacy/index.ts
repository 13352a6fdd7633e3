import type { privacyContract } from '@runclub/contract/features/privacy';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const privacyHandlers: Handlers<typeof privacyContract> = {};

export const privacyJobs: Job<unknown>[] = [];
