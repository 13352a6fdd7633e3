import type { Input } from '@runclub/contract';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';

export async function assignWorkout(
  { db }: Context,
  { practiceId, workoutId }: Input<'assignWorkout'>,
): Promise<void> {
  const practice = await db
    .updateTable('practices')
    .set({ workout_id: workoutId })
    .where('id', '=', practiceId)
    .returning('id')
    .executeTakeFirst();
  if (!practice) throw new NotFound('practice');
}
