import type { Input } from '@runclub/contract';
import type { Roster, RosterEntry } from '@runclub/contract/features/attendance';
import { sortByName } from '@runclub/domain/name-order';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { NotFound } from '../../http/refusal';
import { selectGroups } from '../groups/store';
import { selectPracticeSummaries } from '../practices/store';
import { selectWorkouts } from '../workouts/store';
import { convertToClubAthlete, selectClubAthletes } from './store';

export async function getRoster(
  { db, now }: Context,
  { practiceId }: Input<'roster'>,
): Promise<Roster> {
  const entriesQuery = selectClubAthletes(db, sql.ref('practices.starts_at'))
    .innerJoin('bookings', 'bookings.athlete_id', 'athletes.id')
    .select([
      'bookings.status',
      'bookings.checked_out as isCheckedOut',
      sql<boolean>`bookings.reservation in ('none', 'released')`.as('isWalkIn'),
    ])
    .where('bookings.practice_id', '=', practiceId)
    .where('bookings.status', '<>', 'cancelled')
    .$narrowType<Pick<RosterEntry, 'status'>>();
  const workoutQuery = selectWorkouts(db).where(
    'workouts.id',
    '=',
    sql.ref<string>('practices.workout_id'),
  );

  const row = await selectPracticeSummaries(db)
    .select([
      jsonArrayFrom(entriesQuery).as('entries'),
      jsonObjectFrom(workoutQuery).as('workout'),
      jsonArrayFrom(selectGroups(db, practiceId)).as('groups'),
    ])
    .where('practices.id', '=', practiceId)
    .executeTakeFirst();
  if (!row) throw new NotFound('practice');

  const { entries, workout, groups, ...practice } = row;
  return {
    asOf: now.toISOString(),
    practice,
    workout,
    entries: sortByName(entries.map(convertToClubAthlete)),
    groups,
  };
}
