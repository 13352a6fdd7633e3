import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { replaceAssignments } from './replace-assignments';

export function deleteWorkout(
  context: Context,
  { workoutId }: Input<'deleteWorkout'>,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    // Locks in the order of saveWorkout. The foreign key alone would lock practices in any order.
    await db
      .selectFrom('workouts')
      .select('id')
      .where('id', '=', workoutId)
      .forNoKeyUpdate()
      .execute();
    await replaceAssignments(db, workoutId, []);
    await db.deleteFrom('workouts').where('id', '=', workoutId).execute();
  });
}
