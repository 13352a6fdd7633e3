import type { Input, Output } from '@runclub/contract';
import { addDays, getWeekStart } from '@runclub/domain/calendar';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { selectWeekWorkouts } from './store';

export function getWeekPlan(
  { db }: Context,
  input: Input<'getWeekPlan'>,
): Promise<Output<'getWeekPlan'>> {
  const weekStart = getWeekStart(input.weekStart);
  const practices = db
    .selectFrom('practices')
    .select(['id', 'title', 'program', 'date', 'time', 'workout_id as workoutId'])
    .where('date', '>=', weekStart)
    .where('date', '<', addDays(weekStart, 7))
    .where('cancelled_at', 'is', null)
    .orderBy('starts_at')
    .orderBy('id');
  const previousWeekWorkoutCount = db
    .selectFrom('workouts')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('week_start', '=', addDays(weekStart, -7));

  return db
    .selectNoFrom([
      jsonArrayFrom(selectWeekWorkouts(db, weekStart)).as('workouts'),
      jsonArrayFrom(practices).as('practices'),
      previousWeekWorkoutCount.$asScalar().$notNull().as('previousWeekWorkoutCount'),
    ])
    .executeTakeFirstOrThrow();
}
