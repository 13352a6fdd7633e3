import type { Input, Output } from '@runclub/contract';
import { type Context, runInTransaction } from '../../context';
import { queueInvitations } from './invitations';
import { selectIsClaimed } from './store';

export function inviteUnclaimedMembers(
  context: Context,
  { includeInvited }: Input<'inviteUnclaimedMembers'>,
): Promise<Output<'inviteUnclaimedMembers'>> {
  return runInTransaction(context, async (transaction) => {
    const members = await transaction.db
      .selectFrom('members')
      .select('id')
      .where((eb) => eb.not(selectIsClaimed()))
      .$if(!includeInvited, (query) => query.where('invited_on', 'is', null))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    const memberIds = members.map(({ id }) => id);
    return { invitedCount: await queueInvitations(transaction, memberIds) };
  });
}
