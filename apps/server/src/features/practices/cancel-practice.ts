import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { matchAny } from '../../db/expressions';
import { lockSeries } from './series';

export async function cancelPractice(
  context: Context,
  { practiceId, scope }: Input<'cancelPractice'>,
): Promise<void> {
  await runInTransaction(context, async ({ db, now }) => {
    const { practices } = await lockSeries(db, practiceId, scope);
    const practiceIds = practices.map((practice) => practice.id);
    await db
      .updateTable('practices')
      .set((eb) => ({ cancelled_at: now, revision: eb('revision', '+', 1) }))
      .where('id', '=', matchAny(practiceIds))
      .execute();
    // Those already checked in stay attended, because the mark outranks the reservation.
    await db
      .updateTable('bookings')
      .set({ reservation: 'practiceCancelled' })
      .where('practice_id', '=', matchAny(practiceIds))
      .where('reservation', '=', 'held')
      .execute();
  });
}
