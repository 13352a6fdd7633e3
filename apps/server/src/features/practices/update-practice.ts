import type { Input } from '@runclub/contract';
import { addDays, countDaysBetween } from '@runclub/domain/calendar';
import { type CallerContext, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { matchAny } from '../../db/expressions';
import { InvalidInput, Refusal } from '../../http/refusal';
import { buildPracticeColumns } from './practice-columns';
import { type LockedPractice, lockSeries } from './series';

async function assertNoBookings(db: Database, practices: LockedPractice[]): Promise<void> {
  const booking = await db
    .selectFrom('bookings')
    .select('athlete_id')
    .where('practice_id', '=', matchAny(practices.map((practice) => practice.id)))
    .where('status', '<>', 'cancelled')
    .limit(1)
    .executeTakeFirst();
  if (booking) {
    throw new InvalidInput({ program: 'People have booked, so the program can’t change' });
  }
}

export async function updatePractice(
  context: CallerContext,
  { practiceId, scope, ...fields }: Input<'updatePractice'>,
): Promise<void> {
  await runInTransaction(context, async ({ db, settings }) => {
    const { selected, practices } = await lockSeries(db, practiceId, scope);
    if (selected.cancelled_at) {
      throw new Refusal({
        code: 'practiceCancelled',
        message: 'A cancelled practice can’t be edited',
      });
    }
    await assertNoBookings(
      db,
      practices.filter(({ program }) => program !== fields.program),
    );

    const shiftDays = countDaysBetween(selected.date, fields.date);
    for (const practice of practices) {
      const date = addDays(practice.date, shiftDays);
      await db
        .updateTable('practices')
        .set(buildPracticeColumns({ ...fields, date }, settings.timeZone))
        .set('revision', (eb) => eb('revision', '+', 1))
        .where('id', '=', practice.id)
        .execute();
    }
  });
}
