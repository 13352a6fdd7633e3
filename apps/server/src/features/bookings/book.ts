import type { Input } from '@runclub/contract';
import {
  type BookingRefusal,
  checkAvailability,
  decideBooking,
  occupiesSpot,
} from '@runclub/domain/booking';
import { createBatchQueue } from '../../batch-queue';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import { NotFound, Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import {
  type BookingAttempt,
  type BookingKey,
  holdSpots,
  loadBookingState,
  lockBookingAttempts,
  type NewBooking,
} from './store';

/** Null if the athlete holds a spot afterwards, whether or not they did before. */
type Outcome = BookingRefusal | 'athleteMissing' | null;

async function bookUnderLock(
  transaction: Context,
  practiceId: string,
  attempts: BookingAttempt[],
): Promise<Outcome[]> {
  const { db, now } = transaction;
  const { statuses, candidates, ...practice } = await lockBookingAttempts(db, practiceId, attempts);
  const newBookings = new Map<string, NewBooking>();

  const outcomes = attempts.map(({ athleteId, bookedBy }, index): Outcome => {
    const candidate = candidates[index];
    if (!candidate) return 'athleteMissing';
    if (occupiesSpot(statuses[athleteId]) || newBookings.has(athleteId)) return null;

    const spotsLeft = practice.spotsLeft - newBookings.size;
    const decision = decideBooking({ ...practice, spotsLeft }, candidate, now);
    if (!decision.refusal)
      newBookings.set(athleteId, { athleteId, bookedBy, trialId: decision.trialId });
    return decision.refusal;
  });

  await holdSpots(transaction, practiceId, [...newBookings.values()]);
  return outcomes;
}

async function bookBatch(
  context: Context,
  practiceId: string,
  attempts: BookingAttempt[],
): Promise<Outcome[]> {
  // A practice that is full, cancelled or started is refused without its lock.
  const athleteIds = attempts.map(({ athleteId }) => athleteId);
  const state = await loadBookingState(context.db, practiceId, athleteIds);
  const refusal = checkAvailability(state, context.now);
  if (refusal) return athleteIds.map((id) => (occupiesSpot(state.statuses[id]) ? null : refusal));

  return runInTransaction(context, (transaction) =>
    bookUnderLock(transaction, practiceId, attempts),
  );
}

/**
 * Simultaneous attempts on one practice share a transaction, so a rush takes one connection and a
 * few commits. Only the practice's lock guarantees capacity, since servers share no queue.
 */
const enqueueAttempt = createBatchQueue<BookingAttempt & { context: Context }, Outcome>(
  (practiceId, attempts) => bookBatch(attempts[0].context, practiceId, attempts),
);

/** Call it outside any transaction. */
export async function attemptBooking(
  context: CallerContext,
  { practiceId, athleteId }: BookingKey,
): Promise<BookingRefusal | null> {
  const outcome = await enqueueAttempt(practiceId, {
    context,
    athleteId,
    bookedBy: context.caller.id,
  });
  if (outcome === 'athleteMissing') throw new NotFound('athlete');
  return outcome;
}

/** Idempotent, so that a retry after a lost reply is harmless. */
export async function bookPractice(context: CallerContext, key: Input<'book'>): Promise<void> {
  assertOwnAthlete(context.caller, key.athleteId);
  const refusal = await attemptBooking(context, key);
  if (refusal) throw new Refusal(refusal);
}
