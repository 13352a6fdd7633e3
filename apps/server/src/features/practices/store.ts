import type { PracticeSummary, ScheduledPractice } from '@runclub/contract/features/practices';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../db/database';
import { formatInstant } from '../../db/expressions';

/** The columns of a `NoticePractice`. */
export const NOTICE_PRACTICE_COLUMNS = [
  'id',
  'title',
  'date',
  'time',
  'starts_at as startsAt',
  'duration_min as durationMin',
  'location_text as locationText',
] as const;

/** The spots left at the `practices` row in scope. */
export function selectSpotsLeft(): RawBuilder<number> {
  return sql`greatest(0, practices.capacity - practices.booked_count - practices.attended_count)`;
}

/** Those of `athleteIds` who hold a spot at the `practices` row in scope. */
export function selectBookedAthleteIds(athleteIds: string[]): RawBuilder<string[]> {
  // The first condition skips the lookups for most practices, and its array is built only once.
  return sql`array(
    select own.id from unnest(${athleteIds}::uuid[]) as own (id)
    where (practices.attended_count > 0 or practices.id = any(array(
        select practice_id from bookings where athlete_id = any(${athleteIds}) and status = 'booked')))
      and (select status from bookings where practice_id = practices.id and athlete_id = own.id)
        in ('booked', 'attended'))`;
}

export function selectPracticeSummaries(
  db: Database,
): SelectQueryBuilder<Tables, 'practices', PracticeSummary> {
  return db
    .selectFrom('practices')
    .select([
      'practices.id',
      'practices.title',
      'practices.program',
      formatInstant('practices.starts_at').as('startsAt'),
      'practices.date',
      'practices.time',
      'practices.duration_min as durationMin',
      'practices.location_text as locationText',
      'practices.capacity',
      selectSpotsLeft().as('spotsLeft'),
      sql<boolean>`practices.cancelled_at is not null`.as('cancelled'),
    ])
    .orderBy('practices.date')
    .orderBy('practices.starts_at')
    .orderBy('practices.id');
}

export function selectScheduledPractices(
  db: Database,
  athleteIds: string[],
): SelectQueryBuilder<Tables, 'practices', ScheduledPractice> {
  return selectPracticeSummaries(db).select([
    selectBookedAthleteIds(athleteIds).as('bookedAthleteIds'),
    sql<boolean>`practices.id = any(array(
      select practice_id from waitlist_entries where athlete_id = any(${athleteIds})
    ))`.as('isWaitlisted'),
  ]);
}
