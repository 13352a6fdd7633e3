import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from './support/fixtures';

const ATHLETE_COUNT = 3;

/** Null `columns` delete the booking. */
const bookingWrite = fc.record({
  athleteIndex: fc.nat(ATHLETE_COUNT - 1),
  columns: fc.option(
    fc.record({
      reservation: fc.constantFrom('held', 'released', 'practiceCancelled', 'none'),
      attended: fc.boolean(),
      is_overdue: fc.boolean(),
    }),
  ),
});

function writeBooking({ db, clock }, key, columns) {
  if (!columns)
    return db
      .deleteFrom('bookings')
      .where((eb) => eb.and(key))
      .execute();
  return db
    .insertInto('bookings')
    .values({ ...key, ...columns, created_at: clock.getNow() })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(columns))
    .execute();
}

test('a practice’s counts equal its bookings after any write', async ({ club }) => {
  const practiceId = await club.addPractice();
  const users = await Promise.all(Array.from({ length: ATHLETE_COUNT }, () => club.addUser()));

  for (const { athleteIndex, columns } of fc.sample(bookingWrite, { seed: 1, numRuns: 150 })) {
    const key = { practice_id: practiceId, athlete_id: users[athleteIndex].athleteId };
    await writeBooking(club, key, columns);

    const stored = await sql`select booked_count, attended_count from practices`.execute(club.db);
    const counted = await sql`
      select count(*) filter (where status = 'booked') as booked_count,
        count(*) filter (where status = 'attended') as attended_count
      from bookings`.execute(club.db);
    expect(stored.rows).toEqual(counted.rows);
  }
});
