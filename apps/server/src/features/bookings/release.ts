import { keepsBookings } from '@runclub/domain/booking';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { matchAny } from '../../db/expressions';
import { fillOpenSpots } from '../waitlist/fill-open-spots';
import { listWaitingAthleteIds } from '../waitlist/store';
import { listFamilyAthleteIds, selectCandidates } from './candidates';
import { lockCoveringMemberships, lockPractices } from './locks';

/** The future practices that any of the athletes has booked or is waiting for. */
async function listFuturePracticeIds(
  { db, now }: Context,
  athleteIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from practices
    where starts_at > ${now} and id = any(array(
      select practice_id from bookings where athlete_id = any(${athleteIds}) and status = 'booked'
      union all
      select practice_id from waitlist_entries where athlete_id = any(${athleteIds})
    ))`.execute(db);
  return rows.map((practice) => practice.id);
}

/**
 * Locks the athletes' future practices, and the memberships of the athletes and of everyone who
 * waits for those practices. Returns the practices' ids.
 */
async function lockFuturePractices(
  transaction: Context,
  athleteIds: string[],
  memberId?: string,
): Promise<string[]> {
  const { db } = transaction;
  let practiceIds = await listFuturePracticeIds(transaction, athleteIds);
  await sql`savepoint before_booking_locks`.execute(db);

  for (;;) {
    await lockPractices(db, practiceIds);
    const waitingIds = await listWaitingAthleteIds(db, practiceIds);
    await lockCoveringMemberships(db, [...athleteIds, ...waitingIds], memberId);

    const lockedIds = new Set(practiceIds);
    practiceIds = await listFuturePracticeIds(transaction, athleteIds);
    if (practiceIds.every((id) => lockedIds.has(id))) return practiceIds;
    // A booking committed before the membership lock was granted. Locking its practice now would
    // break the lock order, so the locks are released and taken again.
    await sql`rollback to savepoint before_booking_locks`.execute(db);
  }
}

/**
 * Takes, in the global lock order, every lock that releasing the bookings of a member and their
 * children needs, the member's membership included. Call it first in the transaction.
 */
export async function lockFamilyBookings(transaction: Context, memberId: string): Promise<void> {
  const athleteIds = await listFamilyAthleteIds(transaction.db, memberId);
  await lockFuturePractices(transaction, athleteIds, memberId);
}

/**
 * Frees the athletes' future bookings and waitlist entries, and passes the spots on.
 * Returns the number of bookings freed.
 */
export async function releaseFutureBookings(
  transaction: Context,
  athleteIds: string[],
): Promise<number> {
  const { db } = transaction;
  const practiceIds = await lockFuturePractices(transaction, athleteIds);
  if (practiceIds.length === 0) return 0;

  await db.deleteFrom('waitlist_entries').where('athlete_id', '=', matchAny(athleteIds)).execute();
  const { numUpdatedRows } = await db
    .updateTable('bookings')
    .set({ reservation: 'released' })
    .where('practice_id', '=', matchAny(practiceIds))
    .where('athlete_id', '=', matchAny(athleteIds))
    .where('status', '=', 'booked')
    .executeTakeFirstOrThrow();
  await fillOpenSpots(transaction, practiceIds);
  return Number(numUpdatedRows);
}

/**
 * Does the same for those of the member's athletes whom no trial, active or past-due membership
 * covers any more. Returns the number of bookings freed.
 */
export async function releaseUncoveredBookings(
  transaction: Context,
  memberId: string,
): Promise<number> {
  const { db } = transaction;
  const athleteIds = await listFamilyAthleteIds(db, memberId);
  const athletes = await selectCandidates(db, athleteIds, memberId).execute();
  return releaseFutureBookings(
    transaction,
    athletes.filter((athlete) => !keepsBookings(athlete)).map(({ athleteId }) => athleteId),
  );
}
