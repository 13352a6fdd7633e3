import type { Input, Output } from '@runclub/contract';
import { getWeekStart } from '@runclub/domain/calendar';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { assertRevision } from '../../http/revision';
import { replaceAssignments } from './replace-assignments';
import { lockWorkout, WORKOUT_PROGRAM } from './store';

/** Returns the workout's id. */
async function writeWorkout(
  { db, caller }: CallerContext,
  { workoutId, revision, title, weekStart, date, steps, program = null }: Input<'saveWorkout'>,
): Promise<string> {
  const columns = {
    title,
    week_start: getWeekStart(date ?? weekStart),
    date,
    steps: JSON.stringify(steps),
    default_program: program,
  };
  if (!workoutId) {
    const { id } = await db
      .insertInto('workouts')
      .values({ ...columns, author_id: caller.id })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  const stored = await lockWorkout(db, workoutId);
  if (!stored) throw new NotFound('workout');
  assertRevision(stored.revision, revision);
  await db
    .updateTable('workouts')
    .set({ ...columns, revision: stored.revision + 1 })
    .where('id', '=', workoutId)
    .execute();
  return workoutId;
}

export function saveWorkout(
  context: CallerContext,
  input: Input<'saveWorkout'>,
): Promise<Output<'saveWorkout'>> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const id = await writeWorkout(transaction, input);
    await replaceAssignments(db, id, input.practiceIds);
    // Keeps the workout within its program if its practices are later given another one.
    await db
      .updateTable('workouts')
      .set({ default_program: WORKOUT_PROGRAM })
      .where('id', '=', id)
      .execute();
    return { id };
  });
}
