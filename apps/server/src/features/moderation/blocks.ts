import type { Input, Output } from '@runclub/contract';
import type { CallerContext } from '../../context';
import { Refusal } from '../../http/refusal';

export async function blockUser(
  { db, caller }: CallerContext,
  { userId }: Input<'block'>,
): Promise<void> {
  if (userId === caller.id) {
    throw new Refusal({ code: 'ownAccount', message: 'You can’t block yourself' });
  }
  await db
    .insertInto('blocks')
    .values({ blocker_id: caller.id, blocked_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockUser(
  { db, caller }: CallerContext,
  { userId }: Input<'unblock'>,
): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blocker_id', '=', caller.id)
    .where('blocked_id', '=', userId)
    .execute();
}

export async function listBlockedUsers({
  db,
  caller,
}: CallerContext): Promise<Output<'listBlockedUsers'>> {
  const users = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['users.id', 'users.display_name as name'])
    .where('blocker_id', '=', caller.id)
    .orderBy('users.display_name')
    .execute();
  return { users };
}
