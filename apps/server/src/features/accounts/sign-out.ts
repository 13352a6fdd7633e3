import type { CallerContext } from '../../context';

export async function signOut({ db, caller }: CallerContext): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}
