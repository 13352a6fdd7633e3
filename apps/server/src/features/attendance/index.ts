import type { attendanceContract } from '@runclub/contract/features/attendance';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { purgeAthleteChangesJob } from './athlete-changes';
import { checkIn } from './check-in';
import { checkOut } from './check-out';
import { getRoster } from './get-roster';
import { listClubAthletes } from './list-club-athletes';
import { listPastPractices } from './list-past-practices';
import { markNoShowsJob } from './mark-no-shows-job';

export const attendanceHandlers: Handlers<typeof attendanceContract> = {
  roster: getRoster,
  listClubAthletes,
  listPastPractices,
  checkIn,
  checkOut,
};

export const attendanceJobs: Job<unknown>[] = [markNoShowsJob, purgeAthleteChangesJob];
