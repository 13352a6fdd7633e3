import { type Expression, type RawBuilder, sql } from 'kysely';

/** Coaches, and users whose own membership or a fellow guardian's has not ended. */
export function isInClubAudience(userId: Expression<string>): RawBuilder<boolean> {
  return sql`(
    exists (select from members where members.id = ${userId} and role <> 'member')
    or exists (
      select from memberships
      where status not in ('cancelled', 'expired') and member_id = any(${userId}::uuid || array(
        select fellow.guardian_id
        from guardianships as own join guardianships as fellow using (athlete_id)
        where own.guardian_id = ${userId}))))`;
}
