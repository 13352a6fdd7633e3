import type { Job } from '../jobs/job';
import { sendMailJob } from '../jobs/send-mail-job';
import { accountJobs } from './accounts';

export const jobs: Job<unknown>[] = [sendMailJob, ...accountJobs];
