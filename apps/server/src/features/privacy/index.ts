import type { privacyContract } from '@runclub/contract/features/privacy';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { deleteAccount } from './delete-account';
import { signOutEverywhere } from './sign-out-everywhere';

export const privacyHandlers: Handlers<typeof privacyContract> = {
  deleteAccount,
  signOutEverywhere,
};

export const privacyJobs: Job<unknown>[] = [];
