import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { consumeInvitation } from './invitations';
import { queueFamilyNotice } from './queue-family-notice';

export async function declineGuardianship(
  context: CallerContext,
  { invitationId }: Input<'declineGuardianship'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const child = await consumeInvitation(transaction, invitationId);
    await queueFamilyNotice(transaction, 'declined', [child.firstGuardianId]);
  });
}
