import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import type { Context } from '../../context';

/** Creates the member's user and own athlete profile. Does nothing if they exist. */
export async function claimAccount({ db, now }: Context, memberId: string): Promise<void> {
  await db
    .insertInto('athletes')
    .values({ kind: 'self', member_id: memberId, name: UNKNOWN_NAME })
    .onConflict((conflict) => conflict.column('member_id').doNothing())
    .execute();
  await db
    .insertInto('users')
    .values({
      id: memberId,
      display_name: db.selectFrom('athletes').select('name').where('member_id', '=', memberId),
      created_at: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}
