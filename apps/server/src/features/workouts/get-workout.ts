import type { Input, Output } from '@runclub/contract';
import type { Context } from '../../context';
import { collectStrings } from '../../db/expressions';
import { NotFound } from '../../http/refusal';
import { selectWorkouts } from './store';

export async function getWorkout(
  { db }: Context,
  { workoutId }: Input<'getWorkout'>,
): Promise<Output<'getWorkout'>> {
  const practiceIds = db.selectFrom('practices').select('id').where('workout_id', '=', workoutId);
  const workout = await selectWorkouts(db)
    .select(['revision', collectStrings(practiceIds).as('practiceIds')])
    .where('id', '=', workoutId)
    .executeTakeFirst();
  if (!workout) throw new NotFound('workout');
  return workout;
}
