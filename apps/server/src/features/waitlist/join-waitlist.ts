import type { Input, Output } from '@runclub/contract';
import { occupiesSpot } from '@runclub/domain/booking';
import { checkWaitlistJoin } from '@runclub/domain/waitlist';
import { type CallerContext, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { lockBookingAttempts } from '../bookings/store';
import { selectWaitlistPosition } from './store';

/** Joining again keeps the position, so that a retry after a lost reply is harmless. */
export async function joinWaitlist(
  context: CallerContext,
  { practiceId, athleteId }: Input<'joinWaitlist'>,
): Promise<Output<'joinWaitlist'>> {
  assertOwnAthlete(context.caller, athleteId);

  return runInTransaction(context, async (transaction) => {
    const { db, caller, now } = transaction;
    const attempts = [{ athleteId, bookedBy: caller.id }];
    const practice = await lockBookingAttempts(db, practiceId, attempts);
    const [candidate] = practice.candidates;
    if (!candidate) throw new NotFound('athlete');

    const isBooked = occupiesSpot(practice.statuses[athleteId]);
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
