import type { BookablePractice, BookingCandidate, BookingStatus } from '@runclub/domain/booking';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { CallerContext, Context } from '../../context';
import type { Database, Tables } from '../../db/database';
import { precompileQuery } from '../../db/precompile-query';
import { NotFound } from '../../http/refusal';
import { selectSpotsLeft } from '../practices/store';
import { selectCandidates } from './candidates';
import { lockCoveringMemberships, lockPractices } from './locks';

export interface BookingKey {
  practiceId: string;
  athleteId: string;
}

/** A practice, with the status of one athlete's booking for it. */
interface BookingState extends BookablePractice {
  status: BookingStatus | null;
}

export function lockPractice(db: Database, practiceId: string): Promise<void> {
  return lockPractices(db, [practiceId]);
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
  { practiceId, athleteId }: BookingKey,
): SelectQueryBuilder<Tables, 'practices', BookingState> {
  return db
    .selectFrom('practices')
    .select([
      'program',
      'date',
      'starts_at as startsAt',
      sql<boolean>`cancelled_at is not null`.as('cancelled'),
      selectSpotsLeft().as('spotsLeft'),
      selectBookingStatus(practiceId, athleteId).as('status'),
    ])
    .where('id', '=', practiceId);
}

const queryBookingState = precompileQuery((db, practiceId: string, athleteId: string) =>
  selectBookingState(db, { practiceId, athleteId }).compile(),
);

export async function loadBookingState(db: Database, key: BookingKey): Promise<BookingState> {
  const [state] = await queryBookingState(db, key.practiceId, key.athleteId);
  if (!state) throw new NotFound('practice');
  return state;
}

const queryBookingAttempt = precompileQuery(
  (db, practiceId: string, athleteId: string, guardianId: string) => {
    const candidate = selectCandidates(db, sql`array[${athleteId}::uuid]`, guardianId);
    return selectBookingState(db, { practiceId, athleteId })
      .select(jsonObjectFrom(candidate).as('candidate'))
      .compile();
  },
);

/** Takes the locks for booking one athlete, then loads all that the booking rule needs. */
export async function lockBookingAttempt(
  { db, caller }: CallerContext,
  key: BookingKey,
): Promise<BookingState & { candidate: BookingCandidate }> {
  const { practiceId, athleteId } = key;
  await lockPractices(db, [practiceId]);
  await lockCoveringMemberships(db, [athleteId]);

  const [state] = await queryBookingAttempt(db, practiceId, athleteId, caller.id);
  if (!state) throw new NotFound('practice');
  if (!state.candidate) throw new NotFound('athlete');
  return { ...state, candidate: state.candidate };
}

/**
 * Creates the booking or revives a cancelled one, and takes the athlete off the waitlist. Those
 * who still wait become due for a notice of the next open spot.
 */
export async function holdSpot(
  { db, now }: Context,
  booking: BookingKey & { bookedBy: string | null; trialId: string | null },
): Promise<void> {
  const { practiceId, athleteId, bookedBy, trialId } = booking;
  await sql`
    with removed_entry as (
      delete from waitlist_entries where practice_id = ${practiceId} and athlete_id = ${athleteId}
    ),
    reset_entries as (
      update waitlist_entries set is_notified = false
      where practice_id = ${practiceId} and athlete_id <> ${athleteId} and is_notified
    )
    insert into bookings
      (practice_id, athlete_id, reservation, booked_by, trial_membership_id, created_at)
    values (${practiceId}, ${athleteId}, 'held', ${bookedBy}, ${trialId}, ${now})
    on conflict (practice_id, athlete_id) do update set
      reservation = excluded.reservation,
      booked_by = excluded.booked_by,
      trial_membership_id = excluded.trial_membership_id,
      created_at = excluded.created_at`.execute(db);
}
