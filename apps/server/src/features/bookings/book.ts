import type { Input } from '@runclub/contract';
import { checkAvailability, decideBooking, occupiesSpot } from '@runclub/domain/booking';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { lockCoveringMemberships, selectCandidates } from './candidates';
import { type BookingKey, holdSpot, loadBookingState, lockPractice } from './store';

async function bookUnderLock(transaction: CallerContext, key: BookingKey): Promise<void> {
  const { db, caller, now } = transaction;
  await lockPractice(db, key.practiceId);
  await lockCoveringMemberships(db, [key.athleteId]);

  const state = await loadBookingState(db, key);
  if (occupiesSpot(state.status)) return;
  const candidate = await selectCandidates(
    db,
    [key.athleteId],
    caller.id,
  ).executeTakeFirstOrThrow();

  const decision = decideBooking(state, candidate, now);
  if (decision.refusal) throw new Refusal(decision.refusal);
  await holdSpot(transaction, { ...key, bookedBy: caller.id, trialId: decision.trialId });
}

/** Idempotent, so that a retry after a lost reply is harmless. */
export async function bookPractice(context: CallerContext, key: Input<'book'>): Promise<void> {
  assertOwnAthlete(context.caller, key.athleteId);

  // Refusing without the lock keeps a rush on a full practice out of the lock's queue.
  const state = await loadBookingState(context.db, key);
  if (occupiesSpot(state.status)) return;
  const refusal = checkAvailability(state, context.now);
  if (refusal) throw new Refusal(refusal);

  await runInTransaction(context, (transaction) => bookUnderLock(transaction, key));
}
