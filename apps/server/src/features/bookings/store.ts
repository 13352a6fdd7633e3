/** Lock order, everywhere: practices by id, then memberships by id. */
import type { BookablePractice, BookingStatus } from '@runclub/domain/booking';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { NotFound } from '../../http/refusal';
import { selectSpotsLeft } from '../practices/store';

export interface BookingKey {
  practiceId: string;
  athleteId: string;
}

/** Count spots in a later statement: this one's snapshot predates the wait for the lock. */
export async function lockPractice(db: Database, practiceId: string): Promise<void> {
  await db
    .selectFrom('practices')
    .select('id')
    .where('id', '=', practiceId)
    .forNoKeyUpdate()
    .execute();
}

/** The practice, with the status of one athlete's booking for it. */
export async function loadBookingState(
  db: Database,
  { practiceId, athleteId }: BookingKey,
): Promise<BookablePractice & { status: BookingStatus | null }> {
  const state = await db
    .selectFrom('practices')
    .select((eb) => [
      'program',
      'date',
      'starts_at as startsAt',
      sql<boolean>`cancelled_at is not null`.as('cancelled'),
      selectSpotsLeft().as('spotsLeft'),
      eb
        .selectFrom('bookings')
        .select('status')
        .whereRef('practice_id', '=', 'practices.id')
        .where('athlete_id', '=', athleteId)
        .as('status'),
    ])
    .where('id', '=', practiceId)
    .executeTakeFirst();
  if (!state) throw new NotFound('practice');
  return state;
}

/** Creates the booking, or revives the athlete's cancelled one. */
export async function holdSpot(
  { db, now }: Context,
  booking: BookingKey & { bookedBy: string | null; trialId: string | null },
): Promise<void> {
  const columns = {
    reservation: 'held',
    booked_by: booking.bookedBy,
    trial_membership_id: booking.trialId,
    created_at: now,
  } as const;
  await db
    .insertInto('bookings')
    .values({ practice_id: booking.practiceId, athlete_id: booking.athleteId, ...columns })
    .onConflict((conflict) => conflict.columns(['practice_id', 'athlete_id']).doUpdateSet(columns))
    .execute();
}
