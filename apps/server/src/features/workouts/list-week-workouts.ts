import type { Input, Output } from '@runclub/contract';
import { getWeekStart } from '@runclub/domain/calendar';
import type { CallerContext } from '../../context';
import { selectWorkouts } from './store';

export async function listWeekWorkouts(
  { db }: CallerContext,
  input: Input<'listWeekWorkouts'>,
): Promise<Output<'listWeekWorkouts'>> {
  const workouts = await selectWorkouts(db)
    .where('week_start', '=', getWeekStart(input.weekStart))
    .orderBy('date')
    .orderBy('title')
    .execute();
  return { workouts };
}
