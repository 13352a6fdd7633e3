import type { Input } from '@runclub/contract';
import { ROLE_LABELS } from '@runclub/domain/permissions';
import { type CallerContext, runInTransaction } from '../../context';
import { recordChange } from './admin-log';
import { assertNotLastAdmin } from './last-admin';
import { lockMember } from './store';

export async function setMemberRole(
  context: CallerContext,
  { memberId, role }: Input<'setMemberRole'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    if (role !== 'admin') await assertNotLastAdmin(transaction, memberId);
    const member = await lockMember(transaction, memberId);
    if (member.role === role) return;

    await db.updateTable('members').set({ role }).where('id', '=', memberId).execute();
    await recordChange(transaction, {
      actorId: caller.id,
      memberId,
      description: `Role changed from ${ROLE_LABELS[member.role]} to ${ROLE_LABELS[role]}`,
    });
  });
}
