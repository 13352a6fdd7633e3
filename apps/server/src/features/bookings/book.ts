import type { Input } from '@runclub/contract';
import {
  type BookingRefusal,
  checkAvailability,
  decideBooking,
  occupiesSpot,
} from '@runclub/domain/booking';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { queueAttempt } from './attempt-queue';
import { type BookingKey, holdSpot, loadBookingState, lockBookingAttempt } from './store';

async function bookUnderLock(
  transaction: CallerContext,
  key: BookingKey,
): Promise<BookingRefusal | null> {
  const { candidate, ...state } = await lockBookingAttempt(transaction, key);
  if (occupiesSpot(state.status)) return null;

  const decision = decideBooking(state, candidate, transaction.now);
  if (decision.refusal) return decision.refusal;
  const bookedBy = transaction.caller.id;
  await holdSpot(transaction, { ...key, bookedBy, trialId: decision.trialId });
  return null;
}

/** Resolves to null if the athlete holds a spot afterwards, whether or not they did before. */
export async function attemptBooking(
  context: CallerContext,
  key: BookingKey,
): Promise<BookingRefusal | null> {
  // Refusing without the lock keeps a rush on a full practice out of the lock's queue.
  const state = await loadBookingState(context.db, key);
  if (occupiesSpot(state.status)) return null;
  return (
    checkAvailability(state, context.now) ??
    runInTransaction(context, (transaction) => bookUnderLock(transaction, key))
  );
}

/** Idempotent, so that a retry after a lost reply is harmless. */
export async function bookPractice(context: CallerContext, key: Input<'book'>): Promise<void> {
  assertOwnAthlete(context.caller, key.athleteId);
  const refusal = await queueAttempt(key.practiceId, () => attemptBooking(context, key));
  if (refusal) throw new Refusal(refusal);
}
