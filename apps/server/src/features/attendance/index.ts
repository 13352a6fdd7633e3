import type { attendanceContract } from '@runclub/contract/features/attendance';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';

export const attendanceHandlers: Handlers<typeof attendanceContract> = {};

export const attendanceJobs: Job<unknown>[] = [];
