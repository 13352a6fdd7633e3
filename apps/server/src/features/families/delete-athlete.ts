import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { Refusal } from '../../http/refusal';
import { assertOwnAthlete } from '../athletes/ownership';
import { eraseAthletes } from '../privacy/erase-athletes';
import { lockChildAndBookings } from './guardianships';
import { queueFamilyNotice } from './queue-family-notice';

export async function deleteAthlete(
  context: CallerContext,
  { athleteId }: Input<'deleteAthlete'>,
): Promise<void> {
  assertOwnAthlete(context.caller, athleteId);

  await runInTransaction(context, async (transaction) => {
    const child = await lockChildAndBookings(transaction, athleteId);
    if (child.firstGuardianId !== transaction.caller.id) {
      throw new Refusal({ code: 'forbidden', message: 'Only the first guardian can do this' });
    }
    await eraseAthletes(transaction, [athleteId]);
    if (child.secondGuardianId) {
      await queueFamilyNotice(transaction, 'revoked', [child.secondGuardianId]);
    }
  });
}
