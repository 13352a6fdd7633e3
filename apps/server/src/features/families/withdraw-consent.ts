import type { Input } from '@runclub/contract';
import { type CallerContext, type Context, runInTransaction } from '../../context';
import { assertOwnAthlete } from '../athletes/ownership';
import { releaseFutureBookings } from '../bookings/release';
import { markConsentsWithdrawn } from './consents';
import { type GuardedChild, lockChildAndBookings, unlinkSecondGuardian } from './guardianships';
import { deleteChildInvitation } from './invitations';
import { queueFamilyNotice } from './queue-family-notice';

async function deactivateChild(transaction: Context, child: GuardedChild): Promise<void> {
  const { db } = transaction;
  await markConsentsWithdrawn(transaction, child.id, child.firstGuardianId);
  await db.updateTable('athletes').set({ active: false }).where('id', '=', child.id).execute();
  await deleteChildInvitation(db, child.id);
  await releaseFutureBookings(transaction, [child.id]);
  if (child.active && child.secondGuardianId) {
    await queueFamilyNotice(transaction, 'consentWithdrawn', [child.secondGuardianId]);
  }
}

/** The first guardian's withdrawal deactivates the child. The second's ends only their own link. */
export async function withdrawConsent(
  context: CallerContext,
  { athleteId }: Input<'withdrawConsent'>,
): Promise<void> {
  const { caller } = context;
  assertOwnAthlete(caller, athleteId);

  await runInTransaction(context, async (transaction) => {
    const child = await lockChildAndBookings(transaction, athleteId);
    if (child.firstGuardianId === caller.id) {
      await deactivateChild(transaction, child);
    } else {
      await unlinkSecondGuardian(transaction, child, caller.id);
      await queueFamilyNotice(transaction, 'secondGuardianLeft', [child.firstGuardianId]);
    }
  });
}
