import type { accountsContract } from '@runclub/contract/features/accounts';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { purgeCompletedRequestsJob } from './completed-requests';
import { getAccount } from './get-account';
import { purgeSignInsJob } from './purge-sign-ins-job';
import { requestCode } from './request-code';
import { signOut } from './sign-out';
import { updateProfile } from './update-profile';
import { verifyCode } from './verify-code';

export const accountHandlers: Handlers<typeof accountsContract> = {
  requestCode,
  verifyCode,
  me: getAccount,
  updateProfile,
  signOut,
};

export const accountJobs: Job<unknown>[] = [purgeSignInsJob, purgeCompletedRequestsJob];
