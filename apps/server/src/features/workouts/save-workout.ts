import type { Input, Output } from '@runclub/contract';
import { getWeekStart } from '@runclub/domain/calendar';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound } from '../../http/refusal';
import { replaceAssignments } from './replace-assignments';

export function saveWorkout(
  context: CallerContext,
  { workoutId, title, weekStart, date, steps, practiceIds }: Input<'saveWorkout'>,
): Promise<Output<'saveWorkout'>> {
  const columns = {
    title,
    week_start: getWeekStart(date ?? weekStart),
    date,
    steps: JSON.stringify(steps),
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
    return workout;
  });
}
