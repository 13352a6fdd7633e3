import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { replaceAssignments } from './replace-assignments';
import { lockWorkout } from './store';

export function deleteWorkout(
  context: Context,
  { workoutId }: Input<'deleteWorkout'>,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await lockWorkout(db, workoutId);
    // The foreign key alone would lock the practices in any order.
    await replaceAssignments(db, workoutId, []);
    await db.deleteFrom('workouts').where('id', '=', workoutId).execute();
  });
}
