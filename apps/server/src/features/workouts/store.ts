import type { Workout } from '@runclub/contract/features/workouts';
import { type CalendarDate, getWeekStart } from '@runclub/domain/calendar';
import { coversAdult, PLANS } from '@runclub/domain/membership';
import type { Program } from '@runclub/domain/practice';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../context';
import type { Database, Tables } from '../../db/database';

const ADULT_PLANS = PLANS.filter(coversAdult);

/** Of the `workouts` row in scope. Null if it is for everyone. */
export const WORKOUT_PROGRAM = sql<Program | null>`(
  select case count(distinct assigned.program)
    when 0 then workouts.default_program
    when 1 then min(assigned.program)
  end
  from practices as assigned where assigned.workout_id = workouts.id)`;

type WorkoutQuery = SelectQueryBuilder<Tables, 'workouts', Workout>;

export function selectWorkouts(db: Database): WorkoutQuery {
  return db
    .selectFrom('workouts')
    .select([
      'workouts.id',
      'workouts.title',
      'workouts.week_start as weekStart',
      'workouts.date',
      'workouts.steps',
      WORKOUT_PROGRAM.as('program'),
    ]);
}

/** Take this lock before those of the workout's practices. Undefined if it does not exist. */
export function lockWorkout(
  db: Database,
  workoutId: string,
): Promise<{ revision: number } | undefined> {
  return db
    .selectFrom('workouts')
    .select('revision')
    .where('id', '=', workoutId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** The workouts of the week that contains `date`, with the undated ones last. */
export function selectWeekWorkouts(db: Database, date: CalendarDate): WorkoutQuery {
  return selectWorkouts(db)
    .where('week_start', '=', getWeekStart(date))
    .orderBy('date')
    .orderBy('title')
    .orderBy('id');
}

/** Whether the `workouts` row in scope is for everyone, or for a program that the family trains in. */
export function isWorkoutForFamily(caller: Caller): RawBuilder<boolean> {
  return sql`case ${WORKOUT_PROGRAM}
    when 'adult' then ${caller.permissions.coach} or exists (
      select from memberships
      where memberships.member_id = ${caller.id} and memberships.plan = any(${ADULT_PLANS}))
    when 'youth' then exists (
      select from athletes
      where athletes.id = any(${caller.athleteIds}) and athletes.kind = 'youth' and athletes.active)
    else true
  end`;
}
