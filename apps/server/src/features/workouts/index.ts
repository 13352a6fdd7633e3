import type { workoutsContract } from '@runclub/contract/features/workouts';
import type { Handlers } from '../../http/handler';
import { listWeekWorkouts } from './list-week-workouts';

export const workoutHandlers: Handlers<typeof workoutsContract> = { listWeekWorkouts };
