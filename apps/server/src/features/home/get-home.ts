import type { Output } from '@runclub/contract';
import type { ScheduledPractice } from '@runclub/contract/features/practices';
import type { Workout } from '@runclub/contract/features/workouts';
import { addDays, getWeekStart } from '@runclub/domain/calendar';
import { getScheduleEnd } from '@runclub/domain/practice';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller, CallerContext } from '../../context';
import { selectUnreadChatCount } from '../chat/unread';
import { selectBookedAthleteIds, selectScheduledPractices } from '../practices/store';
import { isWorkoutForFamily, selectWorkouts } from '../workouts/store';

const MAX_BOOKED_PRACTICES = 4;

function isBookedByFamily(caller: Caller): RawBuilder<boolean> {
  return sql`cardinality(${selectBookedAthleteIds(caller.athleteIds)}) > 0`;
}

function selectBookedPractices({
  db,
  caller,
  now,
  today,
}: CallerContext): RawBuilder<ScheduledPractice[]> {
  return jsonArrayFrom(
    selectScheduledPractices(db, caller.athleteIds)
      // From yesterday, for a practice that runs past midnight.
      .where('date', '>=', addDays(today, -1))
      .where('date', '<=', getScheduleEnd(today))
      .where(sql`starts_at + make_interval(mins := duration_min)`, '>', now)
      .where('cancelled_at', 'is', null)
      .where(isBookedByFamily(caller))
      .limit(MAX_BOOKED_PRACTICES),
  );
}

/** The workout of today's booked practice, else the one dated today. */
function selectTodaysWorkout({ db, caller, today }: CallerContext): RawBuilder<Workout | null> {
  const ofBookedPractice = selectWorkouts(db)
    .innerJoin('practices', 'practices.workout_id', 'workouts.id')
    .where('practices.date', '=', today)
    .where(isBookedByFamily(caller))
    // The caller's own practice precedes a child's.
    .orderBy('practices.program')
    .orderBy('practices.starts_at')
    .limit(1);
  const datedToday = selectWorkouts(db)
    .where('week_start', '=', getWeekStart(today))
    .where('date', '=', today)
    .where(isWorkoutForFamily(caller))
    .orderBy('title')
    .limit(1);
  return sql`coalesce(${jsonObjectFrom(ofBookedPractice)}, ${jsonObjectFrom(datedToday)})`;
}

export async function getHome(context: CallerContext): Promise<Output<'home'>> {
  const home = await context.db
    .selectNoFrom([
      selectBookedPractices(context).as('bookedPractices'),
      selectTodaysWorkout(context).as('todaysWorkout'),
      selectUnreadChatCount(context).as('unreadChats'),
    ])
    .executeTakeFirstOrThrow();
  return { ...home, todaysWorkout: context.caller.permissions.train ? home.todaysWorkout : null };
}
