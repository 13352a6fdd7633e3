import type { WaitlistCandidate } from '@runclub/domain/waitlist';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { hasCurrentConsent, selectCoveringMemberships } from '../bookings/candidates';
import { type BookingKey, selectBookingStatus } from '../bookings/store';

/** An athlete who was checked in as a walk-in keeps the entry, in case the mark is undone. */
const IS_WAITING = sql<boolean>`${selectBookingStatus(
  sql.ref('waitlist_entries.practice_id'),
  sql.ref('waitlist_entries.athlete_id'),
)} is distinct from 'attended'`;

function selectQueue(practiceId: string): RawBuilder<string[]> {
  return sql`array(
    select athlete_id from waitlist_entries
    where practice_id = ${practiceId} and ${IS_WAITING}
    order by sequence)`;
}

export function selectWaitlistCount(practiceId: string): RawBuilder<number> {
  return sql`cardinality(${selectQueue(practiceId)})`;
}

/** Counts from 1. Null if the athlete is not waiting. */
export function selectWaitlistPosition(
  practiceId: string,
  athleteId: string | Expression<string>,
): RawBuilder<number | null> {
  return sql`array_position(${selectQueue(practiceId)}, ${athleteId})`;
}

export async function listWaitingAthleteIds(
  db: Database,
  practiceIds: string[],
): Promise<string[]> {
  const entries = await db
    .selectFrom('waitlist_entries')
    .select('athlete_id')
    .where('practice_id', '=', matchAny(practiceIds))
    .execute();
  return entries.map((entry) => entry.athlete_id);
}

/** The adult, or the guardian who joined, or the child's other guardian once that one has left. */
const BOOKING_USER_ID = sql<string>`coalesce(athletes.member_id, (
  select guardian_id from guardianships where athlete_id = athletes.id
  order by guardian_id is distinct from waitlist_entries.joined_by, is_primary desc
  limit 1))`;

/** In the order of joining. */
export function listWaitlistCandidates(
  db: Database,
  practiceId: string,
): Promise<(WaitlistCandidate & { name: string })[]> {
  return db
    .selectFrom('waitlist_entries')
    .innerJoin('athletes', 'athletes.id', 'waitlist_entries.athlete_id')
    .innerJoin('users', (join) => join.on('users.id', '=', BOOKING_USER_ID))
    .select([
      'athletes.id as athleteId',
      'athletes.kind',
      'athletes.name',
      'users.id as bookedBy',
      hasCurrentConsent(sql.ref('users.id')).as('hasCurrentConsent'),
      selectCoveringMemberships().as('memberships'),
      sql<boolean>`users.suspension_reason is not null`.as('isSuspended'),
    ])
    .where('waitlist_entries.practice_id', '=', practiceId)
    .where(IS_WAITING)
    .orderBy('waitlist_entries.sequence')
    .execute();
}

/** Returns the athletes who had not been told of the open spot yet. */
export async function markWaitlistNotified(db: Database, practiceId: string): Promise<string[]> {
  const entries = await db
    .updateTable('waitlist_entries')
    .set({ is_notified: true })
    .where('practice_id', '=', practiceId)
    .where('is_notified', '=', false)
    .where(IS_WAITING)
    .returning('athlete_id')
    .execute();
  return entries.map((entry) => entry.athlete_id);
}

/** Returns the removed entries. */
export function clearWaitlists(db: Database, practiceIds: string[]): Promise<BookingKey[]> {
  return db
    .deleteFrom('waitlist_entries')
    .where('practice_id', '=', matchAny(practiceIds))
    .returning(['practice_id as practiceId', 'athlete_id as athleteId'])
    .execute();
}
