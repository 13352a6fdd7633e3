import type { CallerContext } from '../../context';
import { revokeAccess } from '../accounts/revoke-access';

export async function signOutEverywhere({ db, caller }: CallerContext): Promise<void> {
  await revokeAccess(db, caller.id);
}
