import type { Input } from '@runclub/contract';
import { describeCancellation, hasEnded } from '@runclub/domain/practice-notices';
import { type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { queueSeriesNotice } from '../notices/practice-notices';
import { clearWaitlists } from '../waitlist/store';
import { lockSeries } from './series';

export async function cancelPractice(
  context: Context,
  { practiceId, scope }: Input<'cancelPractice'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now, today } = transaction;
    const { practices } = await lockSeries(db, practiceId, scope);
    const practiceIds = practices.map((practice) => practice.id);
    await db
      .updateTable('practices')
      .set((eb) => ({ cancelled_at: now, revision: eb('revision', '+', 1) }))
      .where('id', '=', matchAny(practiceIds))
      .execute();
    // Those already checked in stay attended, because the mark outranks the reservation.
    const bookings = await db
      .updateTable('bookings')
      .set({ reservation: 'practiceCancelled' })
      .where('practice_id', '=', matchAny(practiceIds))
      .where('reservation', '=', 'held')
      .returning(['practice_id as practiceId', 'athlete_id as athleteId'])
      .execute();
    const waitlistEntries = await clearWaitlists(db, practiceIds);

    await queueSeriesNotice(transaction, {
      kind: 'practiceChange',
      practices: practices.filter((practice) => !hasEnded(practice, now)),
      audience: [...bookings, ...waitlistEntries],
      describe: (first, laterCount) => describeCancellation(first, laterCount, today),
    });
  });
}
