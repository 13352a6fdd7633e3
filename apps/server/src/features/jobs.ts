import type { Job } from '../jobs/job';
import { sendMailJob } from '../jobs/send-mail-job';
import { accountJobs } from './accounts';
import { attendanceJobs } from './attendance';
import { billingJobs } from './billing';
import { libraryJobs } from './library';
import { moderationJobs } from './moderation';
import { noticeJobs } from './notices';
import { waitlistJobs } from './waitlist';
import { wallJobs } from './wall';

export const jobs: Job<unknown>[] = [
  sendMailJob,
  ...accountJobs,
  ...attendanceJobs,
  ...billingJobs,
  ...libraryJobs,
  ...moderationJobs,
  ...noticeJobs,
  ...waitlistJobs,
  ...wallJobs,
];
