import type { Input } from '@runclub/contract';
import {
  checkTappedBeforeCancellation,
  checkWalkIn,
  clampTapTime,
  findWalkInTrialId,
} from '@runclub/domain/attendance';
import type { Program } from '@runclub/domain/practice';
import { sql } from 'kysely';
import { type CallerContext, runInTransaction } from '../../context';
import type { Database } from '../../db/database';
import { NotFound, Refusal } from '../../http/refusal';
import { selectCoveringMemberships } from '../bookings/candidates';
import { lockCoveringMemberships, lockPractices } from '../bookings/locks';
import type { BookingKey } from '../bookings/store';
import { fillOpenSpots } from '../waitlist/fill-open-spots';
import { selectHasCurrentConsent, selectHasOwner, selectIsOverdue } from './store';

interface CheckInState {
  program: Program;
  cancelledAt: Date | null;
  isOverdue: boolean;
  /** Whether the athlete booked a spot or is already checked in. */
  isAdmitted: boolean;
  markedAt: Date | null;
  trialId: string | null;
}

async function loadCheckInState(
  { db, now }: CallerContext,
  { practiceId, athleteId }: BookingKey,
): Promise<CheckInState> {
  const state = await db
    .selectFrom('practices')
    .leftJoin('athletes', (join) => join.on('athletes.id', '=', athleteId))
    .leftJoin('bookings', (join) =>
      join.onRef('practice_id', '=', 'practices.id').onRef('athlete_id', '=', 'athletes.id'),
    )
    .select([
      'athletes.id as athleteId',
      'practices.program',
      'practices.cancelled_at as cancelledAt',
      selectIsOverdue(now).as('isOverdue'),
      sql<boolean>`(attended or reservation in ('held', 'practiceCancelled')) is true`.as(
        'isAdmitted',
      ),
      'bookings.marked_at as markedAt',
      'bookings.trial_membership_id as trialId',
    ])
    .where('practices.id', '=', practiceId)
    .executeTakeFirst();
  if (!state) throw new NotFound('practice');
  if (!state.athleteId) throw new NotFound('athlete');
  return state;
}

/** Throws unless the athlete may walk in. Returns the id of the trial that this counts against. */
async function admitWalkIn(
  db: Database,
  athleteId: string,
  program: Program,
): Promise<string | null> {
  await lockCoveringMemberships(db, [athleteId]);
  const candidate = await db
    .selectFrom('athletes')
    .select([
      'id as athleteId',
      'kind',
      selectHasCurrentConsent().as('hasCurrentConsent'),
      selectCoveringMemberships().as('memberships'),
    ])
    .where('id', '=', athleteId)
    .where(selectHasOwner())
    .executeTakeFirst();
  if (!candidate) throw new NotFound('athlete');

  const refusal = checkWalkIn(program, candidate);
  if (refusal) throw new Refusal(refusal);
  return findWalkInTrialId(candidate);
}

async function checkInUnderLock(transaction: CallerContext, mark: Input<'checkIn'>): Promise<void> {
  const { db, caller, now } = transaction;
  const { practiceId, athleteId, attended } = mark;
  const tappedAt = clampTapTime(mark.at, now);

  await lockPractices(db, [practiceId]);
  const state = await loadCheckInState(transaction, mark);
  if (state.markedAt && state.markedAt > tappedAt) return;

  // An existing mark can still be corrected after a cancellation.
  if (attended && !state.markedAt) {
    const refusal = checkTappedBeforeCancellation(tappedAt, state.cancelledAt);
    if (refusal) throw new Refusal(refusal);
  }
  const isWalkIn = attended && !state.isAdmitted;
  const trialId = isWalkIn ? await admitWalkIn(db, athleteId, state.program) : state.trialId;

  // An untick is stored even without a booking, so that an earlier tick that syncs late loses.
  const columns = {
    attended,
    marked_at: tappedAt,
    is_overdue: state.isOverdue,
    trial_membership_id: trialId,
  };
  await db
    .insertInto('bookings')
    .values({
      practice_id: practiceId,
      athlete_id: athleteId,
      reservation: 'none',
      booked_by: caller.id,
      created_at: now,
      ...columns,
    })
    .onConflict((conflict) => conflict.columns(['practice_id', 'athlete_id']).doUpdateSet(columns))
    .execute();
  if (!attended) await fillOpenSpots(transaction, [practiceId]);
}

/** Keeps the mark with the latest tap time, so marks may repeat and arrive in any order. */
export function checkIn(context: CallerContext, mark: Input<'checkIn'>): Promise<void> {
  return runInTransaction(context, (transaction) => checkInUnderLock(transaction, mark));
}
