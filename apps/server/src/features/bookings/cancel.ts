import type { Input } from '@runclub/contract';
import { checkCancellation } from '@runclub/domain/booking';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { fillOpenSpots } from '../waitlist/fill-open-spots';
import { lockPractices } from './locks';
import { loadBookingState } from './store';

/** Idempotent, so that a retry after a lost reply is harmless. */
export async function cancelBooking(context: CallerContext, key: Input<'cancel'>): Promise<void> {
  assertOwnAthlete(context.caller, key.athleteId);

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockPractices(db, [key.practiceId]);
    const { statuses, startsAt } = await loadBookingState(db, key.practiceId, [key.athleteId]);
    const status = statuses[key.athleteId];
    if (!status || status === 'cancelled') return;

    const refusal = checkCancellation({ status, startsAt }, now);
    if (refusal) throw new Refusal(refusal);
    await db
      .updateTable('bookings')
      .set({ reservation: 'released' })
      .where('practice_id', '=', key.practiceId)
      .where('athlete_id', '=', key.athleteId)
      .execute();
    await fillOpenSpots(transaction, [key.practiceId]);
  });
}
