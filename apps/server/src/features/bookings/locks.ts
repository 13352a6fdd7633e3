/**
 * Lock order, everywhere: practices by id, then memberships by id, each set in one statement.
 * Count spots in a later statement: a locking statement's snapshot predates its wait.
 */
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../db/database';
import { precompileQuery } from '../../db/precompile-query';
import { COVERING_MEMBER_IDS } from './candidates';

function selectPracticesForUpdate(practiceIds: string[]): RawBuilder<unknown> {
  return sql`select from practices where id = any(${practiceIds}) order by id for no key update`;
}

export async function lockPractices(db: Database, practiceIds: string[]): Promise<void> {
  await selectPracticesForUpdate(practiceIds).execute(db);
}

interface BookingLocks {
  practiceIds: string[];
  /** The memberships that cover these athletes are locked. */
  athleteIds: string[];
  /** This member's membership is locked too. */
  memberId?: string;
}

// The count is uncorrelated, so PostgreSQL evaluates it before it reads any membership.
const executeLocks = precompileQuery(
  (db, practiceIds: string[], athleteIds: string[], memberId: string | null) =>
    sql`
      select from memberships
      where (select count(*) from (${selectPracticesForUpdate(practiceIds)}) as locked) >= 0
        and member_id = any(${memberId}::uuid || array(
          select unnest(${COVERING_MEMBER_IDS}) from athletes where id = any(${athleteIds})))
      order by id
      for no key update`.compile(db),
);

/** A membership's lock serializes the bookings that share a trial, and changes to the membership. */
export async function lockPracticesAndMemberships(
  db: Database,
  { practiceIds, athleteIds, memberId }: BookingLocks,
): Promise<void> {
  await executeLocks(db, practiceIds, athleteIds, memberId ?? null);
}
