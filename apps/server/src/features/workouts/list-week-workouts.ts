import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { isWorkoutForFamily, selectWeekWorkouts } from './store';

export async function listWeekWorkouts(
  { db, caller }: CallerContext,
  { weekStart }: Input<'listWeekWorkouts'>,
): Promise<Output<'listWeekWorkouts'>> {
  const workouts = await selectWeekWorkouts(db, weekStart)
    .where(isWorkoutForFamily(caller))
    .execute();
  return { workouts };
}
