import type { Input } from '@runclub/contract';
import { UNKNOWN_NAME } from '@runclub/contract/features/accounts';
import { type CallerContext, runInTransaction } from '../../context';
import { saveRosterName } from './roster-name';

async function saveDisplayName({ db, caller }: CallerContext, name: string): Promise<void> {
  const athlete = await db
    .selectFrom('athletes')
    .select('name')
    .where('id', '=', caller.selfAthleteId)
    .executeTakeFirstOrThrow();
  // Coaches see roster names, so a display name replaces only one that may not be the adult's.
  if (athlete.name === UNKNOWN_NAME) await saveRosterName(db, caller.id, name);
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
