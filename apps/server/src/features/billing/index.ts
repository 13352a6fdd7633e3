import type { billingContract } from '@runclub/contract/features/billing';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const billingHandlers: Handlers<typeof billingContract> = {};

export const billingJobs: Job<unknown>[] = [];
