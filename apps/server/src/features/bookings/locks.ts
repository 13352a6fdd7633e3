/**
 * Lock order, everywhere: practices by id, then memberships by id, each set in one statement.
 * Read bookings in a later statement: a locking statement's snapshot predates its wait.
 */
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import { bindIds } from '../../db/expressions';
import { precompileQuery } from '../../db/precompile-query';
import { COVERING_MEMBER_IDS } from './candidates';

export async function lockPractices(db: Database, practiceIds: string[]): Promise<void> {
  await sql`
    select from practices where id = any(${practiceIds}) order by id for no key update`.execute(db);
}

const executeMembershipLock = precompileQuery((db, athleteIds: string[], memberId: string | null) =>
  sql`
    select from memberships
    where member_id = any(${memberId}::uuid || array(
      select unnest(${COVERING_MEMBER_IDS}) from athletes
      where id = any(${bindIds(athleteIds)})))
    order by id
    for no key update`.compile(db),
);

/**
 * Locks the memberships that cover the athletes, and that of `memberId`. This serializes the
 * bookings that share a trial, and orders them against changes to the membership.
 */
export async function lockCoveringMemberships(
  db: Database,
  athleteIds: string[],
  memberId?: string,
): Promise<void> {
  await executeMembershipLock(db, athleteIds, memberId ?? null);
}
