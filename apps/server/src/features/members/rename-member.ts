import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { lockMember } from './store';

/** Changes the name that coaches see. The display name is the member's own to choose. */
export async function renameMember(
  context: Context,
  { memberId, name }: Input<'renameMember'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockMember(transaction, memberId);
    await db.updateTable('members').set({ name }).where('id', '=', memberId).execute();
    await db.updateTable('athletes').set({ name }).where('member_id', '=', memberId).execute();
  });
}
