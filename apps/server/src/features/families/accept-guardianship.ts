import type { Input } from '@runclub/contract';
import { type CallerContext, runInTransaction } from '../../context';
import { recordConsent } from './consents';
import { consumeInvitation } from './invitations';
import { queueFamilyNotice } from './queue-family-notice';

export async function acceptGuardianship(
  context: CallerContext,
  { invitationId, consentVersion, emergencyPhone }: Input<'acceptGuardianship'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    const child = await consumeInvitation(transaction, invitationId);
    await db
      .insertInto('guardianships')
      .values({
        athlete_id: child.id,
        guardian_id: caller.id,
        is_primary: false,
        given_phone: emergencyPhone,
      })
      .execute();
    await recordConsent(transaction, child.id, consentVersion);
    await queueFamilyNotice(transaction, 'accepted', [child.firstGuardianId]);
  });
}
