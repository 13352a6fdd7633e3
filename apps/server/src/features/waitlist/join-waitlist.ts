import type { Input, Output } from '@runclub/contract';
import { occupiesSpot } from '@runclub/domain/booking';
import { checkWaitlistJoin } from '@runclub/domain/waitlist';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { lockBookingAttempt } from '../bookings/store';
import { selectWaitlistPosition } from './store';

/** Joining again keeps the position, so that a retry after a lost reply is harmless. */
export async function joinWaitlist(
  context: CallerContext,
  key: Input<'joinWaitlist'>,
): Promise<Output<'joinWaitlist'>> {
  const { practiceId, athleteId } = key;
  assertOwnAthlete(context.caller, athleteId);

  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const { candidate, status, ...practice } = await lockBookingAttempt(transaction, key);
    const isBooked = occupiesSpot(status);
    const refusal = checkWaitlistJoin(practice, { ...candidate, isBooked }, now);
    if (refusal) throw new Refusal(refusal);

    await db
      .insertInto('waitlist_entries')
      .values({ practice_id: practiceId, athlete_id: athleteId, joined_by: caller.id })
      .onConflict((conflict) =>
        conflict.columns(['practice_id', 'athlete_id']).doUpdateSet({ joined_by: caller.id }),
      )
      .execute();
    return db
      .selectNoFrom(selectWaitlistPosition(practiceId, athleteId).$notNull().as('position'))
      .executeTakeFirstOrThrow();
  });
}
