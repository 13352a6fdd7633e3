import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { releaseFutureBookings } from '../bookings/release';

/** Every table that references an athlete, except `bookings`, which holds the attendance. */
export const ATHLETE_DATA_TABLES = [
  'consents',
  'group_assignments',
  'guardian_invitations',
  'guardianships',
  'plan_progress',
  'results',
  'waitlist_entries',
] as const;

/** Leaves each athlete's row, inactive and anonymous, so that attendance totals do not change. */
export async function eraseAthletes(transaction: Context, athleteIds: string[]): Promise<void> {
  const { db } = transaction;
  await releaseFutureBookings(transaction, athleteIds);
  for (const table of ATHLETE_DATA_TABLES) {
    await db.deleteFrom(table).where('athlete_id', '=', matchAny(athleteIds)).execute();
  }
  await db
    .deleteFrom('bookings')
    .where('athlete_id', '=', matchAny(athleteIds))
    .where('status', '=', 'cancelled')
    .execute();
  await db
    .updateTable('athletes')
    .set({
      name: 'Former member',
      birth_date: null,
      emergency_phone: null,
      race_distance: null,
      race_time_sec: null,
      active: false,
    })
    .where('id', '=', matchAny(athleteIds))
    .execute();
}
