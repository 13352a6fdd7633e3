import type { Input } from '@runclub/contract';
import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import { type CallerContext, runInTransaction } from '../../context';

async function saveDisplayName({ db, caller }: CallerContext, name: string): Promise<void> {
  // Coaches see roster names, so a display name replaces one only where the roster had none.
  await db
    .updateTable('members')
    .set({ name })
    .where('id', '=', caller.id)
    .where('name', '=', UNKNOWN_NAME)
    .execute();
  await db
    .updateTable('athletes')
    .set({ name })
    .where('member_id', '=', caller.id)
    .where('name', '=', UNKNOWN_NAME)
    .execute();
  await db
    .updateTable('users')
    .set({ display_name: name, has_chosen_name: true })
    .where('id', '=', caller.id)
    .execute();
}

export async function updateProfile(
  context: CallerContext,
  { displayName, paceUnit }: Input<'updateProfile'>,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, caller } = transaction;
    if (displayName) await saveDisplayName(transaction, displayName);
    if (paceUnit) {
      await db
        .updateTable('users')
        .set({ pace_unit: paceUnit })
        .where('id', '=', caller.id)
        .execute();
    }
  });
}
