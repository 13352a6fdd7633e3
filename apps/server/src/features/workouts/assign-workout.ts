import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';

/** Of the workouts that gain and lose the practice: saving an older edit of either would undo this. */
async function incrementRevisions(
  db: Database,
  { practiceId, workoutId }: Input<'assignWorkout'>,
): Promise<void> {
  const previousId = db.selectFrom('practices').select('workout_id').where('id', '=', practiceId);
  const lockedIds = db
    .selectFrom('workouts')
    .select('id')
    .where((eb) => eb('id', '=', workoutId).or('id', '=', previousId))
    .orderBy('id')
    .forNoKeyUpdate();
  await db
    .updateTable('workouts')
    .set('revision', (eb) => eb('revision', '+', 1))
    .where('id', 'in', lockedIds)
    .execute();
}

export function assignWorkout(context: Context, input: Input<'assignWorkout'>): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await incrementRevisions(db, input);
    const practice = await db
      .updateTable('practices')
      .set({ workout_id: input.workoutId })
      .where('id', '=', input.practiceId)
      .returning('id')
      .executeTakeFirst();
    if (!practice) throw new NotFound('practice');
  });
}
