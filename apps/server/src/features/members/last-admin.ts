import type { Context } from '../../context';
import { acquireAdvisoryLock } from '../../db/advisory-lock';
import { Refusal } from '../../http/refusal';
import { listStaffIds } from '../accounts/staff';

const LAST_ADMIN = {
  code: 'lastAdmin',
  message: 'The club needs an admin. First give the role to someone who has claimed their account.',
};

/**
 * Refuses with code `lastAdmin` if the member is the only claimed, unsuspended admin. Call it before
 * taking any row lock: it holds a club-wide lock until the transaction ends, so that two admins who
 * step down at once cannot each count the other.
 */
export async function assertNotLastAdmin({ db }: Context, memberId: string): Promise<void> {
  await acquireAdvisoryLock(db, 'last-admin');
  const adminIds = await listStaffIds(db, 'admin');
  if (adminIds.length === 1 && adminIds[0] === memberId) throw new Refusal(LAST_ADMIN);
}
