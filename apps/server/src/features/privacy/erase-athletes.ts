import { sql } from 'kysely';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { releaseFutureBookings } from '../bookings/release';

const ERASED_ATHLETE_NAME = 'Former member';

/** Removes all that is known about the athletes, except for anonymous attendance. */
export async function eraseAthletes(transaction: Context, athleteIds: string[]): Promise<void> {
  const { db } = transaction;
  await releaseFutureBookings(transaction, athleteIds);
  await db
    .deleteFrom('bookings')
    .where('athlete_id', '=', matchAny(athleteIds))
    .where('status', '=', 'cancelled')
    .execute();

  // Unlike an update, the delete cascades to every table that holds an athlete's data. Only
  // `bookings` does not cascade: its foreign key is checked after the insert has restored the id.
  await sql`
    with deleted as (delete from athletes where id = any(${athleteIds}) returning id, kind)
    insert into athletes (id, kind, name, active)
    select id, kind, ${ERASED_ATHLETE_NAME}, false from deleted
    where exists (select from bookings where athlete_id = deleted.id)`.execute(db);
}
