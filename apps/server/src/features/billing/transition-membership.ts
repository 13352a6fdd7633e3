import { isDeepStrictEqual } from 'node:util';
import {
  applyEvent,
  type MembershipEvent,
  type MembershipState,
} from '@runclub/domain/membership-state';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { releaseUncoveredBookings } from '../bookings/release';
import { recordChange } from '../members/admin-log';
import { describeTransition } from './describe-transition';
import { notifyStatusChange } from './membership-notices';
import { type Membership, saveState } from './membership-store';
import { replaceSavedMethod } from './saved-method';

/** The trial week is derived from its bookings, so a new trial must not inherit the old ones. */
async function detachTrialBookings(db: Database, membershipId: string): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ trial_membership_id: null })
    .where('trial_membership_id', '=', membershipId)
    .execute();
}

/**
 * Applies an event to a locked membership, with all that follows from the new state.
 * `actorId` is null for a job or a payment.
 */
export async function transitionMembership(
  transaction: Context,
  before: Membership,
  event: MembershipEvent,
  actorId: string | null,
): Promise<MembershipState> {
  const { db, today } = transaction;
  const { id, memberId } = before;
  const after = applyEvent(before, event, today);
  if (isDeepStrictEqual(before, after)) return after;

  await saveState(db, id, after);
  const description = describeTransition(before, after).join('. ');
  if (description) await recordChange(transaction, { actorId, memberId, description });
  if (after.status === before.status && after.plan === before.plan) return after;

  const releasedCount = await releaseUncoveredBookings(transaction, memberId);
  if (after.status === before.status) return after;

  if (after.status === 'trial' && event.type === 'edited') await detachTrialBookings(db, id);
  if (after.status === 'cancelled' || after.status === 'expired') {
    // Otherwise an admin who reactivates the membership would restart the automatic charges.
    await replaceSavedMethod(transaction, before, null);
  }
  await notifyStatusChange(transaction, before, after.status, releasedCount);
  return after;
}
