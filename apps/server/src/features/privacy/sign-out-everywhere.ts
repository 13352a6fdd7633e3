import type { CallerContext } from '../../context';

export async function signOutEverywhere({ db, caller }: CallerContext): Promise<void> {
  await db.deleteFrom('sessions').where('user_id', '=', caller.id).execute();
}
