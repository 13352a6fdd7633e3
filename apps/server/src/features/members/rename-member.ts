import type { Input } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { saveRosterName } from '../accounts/roster-name';
import { lockMember } from './store';

/** Changes the name that coaches see. The display name is the member's own to choose. */
export async function renameMember(
  context: Context,
  { memberId, name }: Input<'renameMember'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    await lockMember(transaction, memberId);
    await saveRosterName(transaction.db, memberId, name);
  });
}
