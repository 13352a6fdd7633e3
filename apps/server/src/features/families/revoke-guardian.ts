import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { lockChildAndBookings, unlinkSecondGuardian } from './guardianships';
import { deleteChildInvitation } from './invitations';
import { queueFamilyNotice } from './queue-family-notice';

export async function revokeGuardian(
  context: CallerContext,
  { athleteId }: Input<'revokeGuardian'>,
): Promise<void> {
  const { caller } = context;
  if (!caller.permissions.admin) assertOwnAthlete(caller, athleteId);

  await runInTransaction(context, async (transaction) => {
    const child = await lockChildAndBookings(transaction, athleteId);
    const isFirstGuardian = child.firstGuardianId === caller.id;
    if (!isFirstGuardian && !caller.permissions.admin) {
      const message = 'Only the first guardian or an admin can do this';
      throw new Refusal({ code: 'forbidden', message });
    }

    const hadInvitation = await deleteChildInvitation(transaction.db, athleteId);
    if (child.secondGuardianId) {
      await unlinkSecondGuardian(transaction, child, child.secondGuardianId);
      await queueFamilyNotice(transaction, 'revoked', [child.secondGuardianId]);
    }
    if (!isFirstGuardian && (hadInvitation || child.secondGuardianId)) {
      await queueFamilyNotice(transaction, 'revokedByAdmin', [child.firstGuardianId]);
    }
  });
}
