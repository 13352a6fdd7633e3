import type { libraryContract } from '@runclub/contract/features/library';
import type { Handlers } from '../../http/handler';
import type { Job } from '../../jobs/job';
import { addStarterSet } from './add-starter-set';
import { archiveLibraryItem } from './archive-library-item';
import { getVideoPath } from './get-video-path';
import { leavePlan } from './leave-plan';
import { listLibrary } from './list-library';
import { listPlanProgress } from './list-plan-progress';
import { markPlanSession } from './mark-plan-session';
import { purgeVideosJob } from './purge-videos-job';
import { saveRoutine } from './save-routine';
import { saveTrainingPlan } from './save-training-plan';
import { startPlan } from './start-plan';

export const libraryHandlers: Handlers<typeof libraryContract> = {
  listLibrary,
  getVideoPath,
  listPlanProgress,
  startPlan,
  leavePlan,
  markPlanSession,
  saveRoutine,
  saveTrainingPlan,
  archiveLibraryItem,
  addStarterSet,
};

export const libraryJobs: Job<unknown>[] = [purgeVideosJob];
