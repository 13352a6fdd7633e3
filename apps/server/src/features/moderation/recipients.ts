import { getPermissions } from '@runclub/domain/permissions';
import { type Expression, sql } from 'kysely';
import type { CallerContext } from '../../context';
import { hasNoBlockWith } from './visibility';

/** Those of `candidateIds` who can see what the caller writes in an area that needs `permission`. */
export async function listRecipientIds(
  { db, caller }: CallerContext,
  candidateIds: Expression<string[]> | string[],
  permission: 'readWall' | 'readChat',
): Promise<string[]> {
  const users = await db
    .selectFrom('users')
    .innerJoin('members', 'members.id', 'users.id')
    .leftJoin('memberships', 'memberships.member_id', 'users.id')
    .select(['users.id', 'users.suspension_reason', 'members.role', 'memberships.status'])
    .where('users.id', '=', sql<string>`any(${candidateIds})`)
    .where('users.id', '<>', caller.id)
    .where(hasNoBlockWith('users.id', caller.id))
    .execute();
  return users
    .filter((user) => {
      const permissions = getPermissions({
        role: user.role,
        isSuspended: user.suspension_reason !== null,
        isGuardian: false,
        membershipStatus: user.status,
      });
      return permissions[permission];
    })
    .map((user) => user.id);
}
