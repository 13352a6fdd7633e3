import type { workoutsContract } from '@runclub/contract/features/workouts';
import type { Handlers } from '../../http/handler';
import { assignWorkout } from './assign-workout';
import { copyPreviousWeek } from './copy-previous-week';
import { deleteWorkout } from './delete-workout';
import { exportWorkout } from './export-workout';
import { getWeekPlan } from './get-week-plan';
import { getWorkout } from './get-workout';
import { listWeekWorkouts } from './list-week-workouts';
import { saveWorkout } from './save-workout';

export const workoutHandlers: Handlers<typeof workoutsContract> = {
  listWeekWorkouts,
  exportWorkout,
  getWeekPlan,
  getWorkout,
  saveWorkout,
  deleteWorkout,
  assignWorkout,
  copyPreviousWeek,
};
