import type { waitlistContract } from '@runclub/contract/features/waitlist';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { joinWaitlist } from './join-waitlist';
import { leaveWaitlist } from './leave-waitlist';
import { listWaitlist } from './list-waitlist';
import { purgeWaitlistsJob } from './purge-waitlists-job';

export const waitlistHandlers: Handlers<typeof waitlistContract> = {
  joinWaitlist,
  leaveWaitlist,
  listWaitlist,
};

export const waitlistJobs: Job<unknown>[] = [purgeWaitlistsJob];
