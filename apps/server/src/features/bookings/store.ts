import type { BookablePractice, BookingCandidate, BookingStatus } from '@runclub/domain/booking';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import type { Database, Tables } from '../../db/database';
import { bindIds } from '../../db/expressions';
import { precompileQuery } from '../../db/precompile-query';
import { NotFound } from '../../http/refusal';
import { selectSpotsLeft } from '../practices/store';
import { selectCandidates } from './candidates';
import { lockCoveringMemberships, lockPractices } from './locks';

export interface BookingKey {
  practiceId: string;
  athleteId: string;
}

export interface BookingAttempt {
  athleteId: string;
  /** The user who books. */
  bookedBy: string;
}

export interface NewBooking extends BookingAttempt {
  trialId: string | null;
}

/** A practice, with the status of some athletes' bookings for it, by athlete id. */
interface BookingState extends BookablePractice {
  statuses: Record<string, BookingStatus | null>;
}

/** Null if the athlete never booked the practice. */
export function selectBookingStatus(
  practiceId: string | Expression<string>,
  athleteId: string | Expression<string>,
): RawBuilder<BookingStatus | null> {
  return sql`(
    select status from bookings where practice_id = ${practiceId} and athlete_id = ${athleteId})`;
}

/** For the `bookings` row in scope. A cancelled practice keeps its participants. */
export const IS_PARTICIPANT = sql<boolean>`(
  bookings.status <> 'cancelled' or bookings.reservation = 'practiceCancelled')`;

/** A count, because PostgreSQL may turn `exists` into a join over the athletes' whole history. */
export function hasParticipant(
  practiceId: Expression<string>,
  athleteIds: string[],
): RawBuilder<boolean> {
  return sql`(
    select count(*) from bookings
    where practice_id = ${practiceId} and athlete_id = any(${athleteIds}) and ${IS_PARTICIPANT}
  ) > 0`;
}

function selectBookingState(
  db: Database,
  practiceId: string,
  athleteIds: string[],
): SelectQueryBuilder<Tables, 'practices', BookingState> {
  return db
    .selectFrom('practices')
    .select([
      'program',
      'date',
      'starts_at as startsAt',
      sql<boolean>`cancelled_at is not null`.as('cancelled'),
      selectSpotsLeft().as('spotsLeft'),
      sql<BookingState['statuses']>`(
        select json_object_agg(athlete.id, ${selectBookingStatus(practiceId, sql.ref('athlete.id'))})
        from unnest(${bindIds(athleteIds)}) as athlete (id))`.as('statuses'),
    ])
    .where('id', '=', practiceId);
}

const queryBookingState = precompileQuery((db, practiceId: string, athleteIds: string[]) =>
  selectBookingState(db, practiceId, athleteIds).compile(),
);

export async function loadBookingState(
  db: Database,
  practiceId: string,
  athleteIds: string[],
): Promise<BookingState> {
  const [state] = await queryBookingState(db, practiceId, athleteIds);
  if (!state) throw new NotFound('practice');
  return state;
}

const queryBookingAttempts = precompileQuery(
  (db, practiceId: string, athleteIds: string[], userIds: string[]) => {
    const candidate = selectCandidates(
      db,
      sql`array[attempt.athlete]`,
      sql.ref('attempt.booked_by'),
    );
    const candidates = sql<(BookingCandidate | null)[]>`(
      select json_agg(${jsonObjectFrom(candidate)} order by attempt.ordinality)
      from unnest(${bindIds(athleteIds)}, ${bindIds(userIds)})
        with ordinality as attempt (athlete, booked_by))`;
    return selectBookingState(db, practiceId, athleteIds)
      .select(candidates.as('candidates'))
      .compile();
  },
);

/**
 * Takes the locks for booking the athletes, then loads all that the booking rule needs.
 * `candidates` is in the order of `attempts`, with null for an athlete who no longer exists.
 */
export async function lockBookingAttempts(
  db: Database,
  practiceId: string,
  attempts: BookingAttempt[],
): Promise<BookingState & { candidates: (BookingCandidate | null)[] }> {
  const athleteIds = attempts.map(({ athleteId }) => athleteId);
  const userIds = attempts.map(({ bookedBy }) => bookedBy);
  await lockPractices(db, [practiceId]);
  await lockCoveringMemberships(db, athleteIds);

  const [state] = await queryBookingAttempts(db, practiceId, athleteIds, userIds);
  if (!state) throw new NotFound('practice');
  return state;
}

/**
 * Creates the bookings or revives cancelled ones, and takes their athletes off the waitlist. Those
 * who still wait become due for a notice of the next open spot.
 */
export async function holdSpots(
  { db, now }: Context,
  practiceId: string,
  bookings: NewBooking[],
): Promise<void> {
  if (bookings.length === 0) return;
  await sql`
    with new_bookings as (
      select athlete_id, booked_by, trial_id from unnest(
        ${bindIds(bookings.map(({ athleteId }) => athleteId))},
        ${bindIds(bookings.map(({ bookedBy }) => bookedBy))},
        ${bindIds(bookings.map(({ trialId }) => trialId))}
      ) as booking (athlete_id, booked_by, trial_id)
    ),
    removed_entries as (
      delete from waitlist_entries
      where practice_id = ${practiceId} and athlete_id in (select athlete_id from new_bookings)
    ),
    reset_entries as (
      update waitlist_entries set is_notified = false
      where practice_id = ${practiceId} and is_notified
        and athlete_id not in (select athlete_id from new_bookings)
    )
    insert into bookings
      (practice_id, athlete_id, reservation, booked_by, trial_membership_id, created_at)
    select ${practiceId}, athlete_id, 'held', booked_by, trial_id, ${now} from new_bookings
    on conflict (practice_id, athlete_id) do update set
      reservation = excluded.reservation, booked_by = excluded.booked_by,
      trial_membership_id = excluded.trial_membership_id, created_at = excluded.created_at`.execute(
    db,
  );
}
