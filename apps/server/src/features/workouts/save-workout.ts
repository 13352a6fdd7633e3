import type { Input, Output } from '@runclub/contract';
import { getWeekStart } from '@runclub/domain/calendar';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { replaceAssignments } from './replace-assignments';
import { WORKOUT_PROGRAM } from './store';

export function saveWorkout(
  context: CallerContext,
  { workoutId, title, weekStart, date, steps, practiceIds, program = null }: Input<'saveWorkout'>,
): Promise<Output<'saveWorkout'>> {
  const columns = {
    title,
    week_start: getWeekStart(date ?? weekStart),
    date,
    steps: JSON.stringify(steps),
    default_program: program,
  };
  return runInTransaction(context, async ({ db, caller }) => {
    const statement = workoutId
      ? db.updateTable('workouts').set(columns).where('id', '=', workoutId).returning('id')
      : db
          .insertInto('workouts')
          .values({ ...columns, author_id: caller.id })
          .returning('id');
    const workout = await statement.executeTakeFirst();
    if (!workout) throw new NotFound('workout');

    await replaceAssignments(db, workout.id, practiceIds);
    // Keeps the workout within its program if its practices are later given another one.
    await db
      .updateTable('workouts')
      .set({ default_program: WORKOUT_PROGRAM })
      .where('id', '=', workout.id)
      .execute();
    return workout;
  });
}
