import { sql } from 'kysely';
import type { Database } from '../../db/database';

/** The users who can act as a coach or as an admin: claimed, in that role and not suspended. */
export async function listStaffIds(db: Database, permission: 'coach' | 'admin'): Promise<string[]> {
  const staff = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.id')
    .select(['users.id', 'members.role'])
    .where('members.role', '<>', sql.lit('member'))
    .where('users.suspension_reason', 'is', null)
    .execute();
  return staff.filter(({ role }) => permission === 'coach' || role === 'admin').map(({ id }) => id);
}
